import type {MapDriver} from '@/shared/map/scene';
import {sortBy} from 'es-toolkit';
import type {MapLibreMap} from 'maplibre-gl';
import {sendEvent} from '../bridge';
import {createElement} from '../createElement';
import {chooseLabelSides} from './chooseLabelSides';
import {createMarkerCollection} from './markerCollection';

function createDriverButton(driverId: string): HTMLButtonElement {
  const button = createElement('button', 'driver-button');
  button.addEventListener('click', event => {
    // The map would also report a press on what is under the marker.
    event.stopPropagation();
    sendEvent({type: 'driverPress', driverId});
  });
  return button;
}

function renderDriver(element: HTMLElement, driver: MapDriver): void {
  element.dataset.kind = 'driver';
  element.classList.toggle('selected', driver.isSelected ?? false);
  element.style.setProperty(
    '--marker-color',
    driver.isStale ? 'var(--color-neutralSolid)' : driver.color,
  );

  const label = createElement('span', 'driver-label');
  label.append(
    createElement('span', 'driver-name', driver.name),
    createElement('span', 'driver-progress', driver.progress),
  );
  // The button is reused, so that it keeps the keyboard focus.
  const button =
    element.querySelector('button') ??
    element.appendChild(createDriverButton(driver.id));
  button.replaceChildren(label, createElement('span', 'symbol'));
}

function arrangeLabels(
  map: MapLibreMap,
  drivers: readonly MapDriver[],
  elements: HTMLElement[],
): void {
  const dots = sortBy(
    elements.map((element, index) => {
      const {position, isSelected} = drivers[index];
      const {x, y} = map.project(position);
      return {
        element,
        isSelected,
        x,
        y,
        widthPx: element.children[0].clientWidth,
      };
    }),
    [dot => (dot.isSelected ? 0 : 1), 'y'],
  );
  chooseLabelSides(dots).forEach((side, index) => {
    dots[index].element.dataset.labelSide = side;
  });
}

export function createDriverMarkers(
  map: MapLibreMap,
): (drivers: readonly MapDriver[]) => void {
  const renderMarkers = createMarkerCollection<MapDriver>(map, {
    getId: driver => driver.id,
    getPosition: driver => driver.position,
    isAnimated: () => true,
    renderContent: renderDriver,
  });
  let drivers: readonly MapDriver[] = [];
  let elements: HTMLElement[] = [];
  map.on('zoomend', () => arrangeLabels(map, drivers, elements));

  return newDrivers => {
    drivers = newDrivers;
    elements = renderMarkers(drivers);
    arrangeLabels(map, drivers, elements);
  };
}
