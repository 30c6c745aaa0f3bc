import type {Position} from '@domain/geo/position';
import {isEqual} from 'es-toolkit';
import {Marker, type MapLibreMap} from 'maplibre-gl';
import {createElement} from '../createElement';
import './markers.css';

const MOVE_DURATION_MS = 1500;

interface MarkerRenderer<TItem> {
  getId(item: TItem): string;
  getPosition(item: TItem): Position;
  /** Whether the marker glides to a new position instead of jumping. */
  isAnimated(item: TItem): boolean;
  /** `element` has no size and is at the item's position. It is reused between renders. */
  renderContent(element: HTMLElement, item: TItem): void;
}

/** Adds, updates and removes markers so that they match `items`, and returns their elements. */
export type RenderMarkers<TItem> = (items: readonly TItem[]) => HTMLElement[];

interface MarkerEntry {
  marker: Marker;
  /** Where the marker is, or where its animation ends. */
  position: Position;
  animationFrameId: number;
}

function addMarker(map: MapLibreMap, position: Position): MarkerEntry {
  const element = createElement('div', 'marker');
  const marker = new Marker({element}).setLngLat(position).addTo(map);
  // MapLibre makes every marker a button named "Map marker". The content has its own semantics.
  element.removeAttribute('role');
  element.removeAttribute('aria-label');
  return {marker, position, animationFrameId: 0};
}

function animateMarker(entry: MarkerEntry): void {
  const from = entry.marker.getLngLat();
  const to = entry.position;
  const startTimeMs = performance.now();

  function drawFrame(): void {
    const progress = Math.min(
      1,
      (performance.now() - startTimeMs) / MOVE_DURATION_MS,
    );
    const remainingShare = (1 + Math.cos(Math.PI * progress)) / 2;
    entry.marker.setLngLat({
      lat: to.lat + (from.lat - to.lat) * remainingShare,
      lng: to.lng + (from.lng - to.lng) * remainingShare,
    });
    if (progress < 1) {
      entry.animationFrameId = requestAnimationFrame(drawFrame);
    }
  }

  cancelAnimationFrame(entry.animationFrameId);
  drawFrame();
}

/** HTML markers suit a few dozen items. Stops are too many, so they are layers. */
export function createMarkerCollection<TItem>(
  map: MapLibreMap,
  renderer: MarkerRenderer<TItem>,
): RenderMarkers<TItem> {
  const entries = new Map<string, MarkerEntry>();
  const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

  function renderItem(item: TItem): HTMLElement {
    const id = renderer.getId(item);
    const position = renderer.getPosition(item);
    const entry = entries.get(id) ?? addMarker(map, position);
    entries.set(id, entry);
    if (!isEqual(position, entry.position)) {
      entry.position = position;
      if (renderer.isAnimated(item) && !reducedMotionQuery.matches) {
        animateMarker(entry);
      } else {
        entry.marker.setLngLat(position);
      }
    }
    const element = entry.marker.getElement();
    renderer.renderContent(element, item);
    return element;
  }

  return items => {
    const ids = new Set(items.map(renderer.getId));
    for (const [id, entry] of entries) {
      if (!ids.has(id)) {
        entry.marker.remove();
        entries.delete(id);
      }
    }
    return items.map(renderItem);
  };
}
