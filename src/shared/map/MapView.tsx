import type {Disclosure} from '@/shared/lib/useDisclosure';
import {usePlatformComponents} from '@/shared/platform/components';
import {useTheme} from '@/shared/theme/ThemeProvider';
import type {Position} from '@domain/geo/position';
import {cn} from '@gluestack-ui/utils/nativewind-utils';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {computeBounds} from './bounds';
import {MapControls} from './MapControls';
import {MapFailureOverlay, MapLoadingOverlay} from './MapOverlays';
import type {MapMode, MapPadding} from './protocol';
import {getScenePositions, type MapScene} from './scene';
import {
  useMapPage,
  useSyncedCommand,
  type MapEventHandlers,
} from './useMapPage';

interface MapViewProps extends Partial<MapScene>, MapEventHandlers {
  /**
   * The camera keeps the content in view until the user pans or zooms. After that, only a new
   * `fitKey` or the fit button moves it.
   */
  fitKey?: string;
  /** What the camera fits. It defaults to everything on the map. */
  fitPositions?: readonly Position[];
  /** The content, controls and attribution stay clear of these edges. */
  padding?: Partial<MapPadding>;
  /** Use `static` inside a scroll view, so that a swipe scrolls the screen. */
  mode?: MapMode;
  /** Adds a button that toggles this state. The screen gives the map its space while it is open. */
  fullScreen?: Disclosure;
  /** More floating `IconButton`s, shown below the map's own. */
  controls?: ReactNode;
  /** Sets the size, such as `flex-1` or `h-60`. */
  className: string;
}

/** Props are compared by content, so they need no memoisation. */
export function MapView({
  polylines = [],
  stops = [],
  markers = [],
  drivers = [],
  fitKey = '',
  fitPositions = getScenePositions({polylines, stops, markers, drivers}),
  padding: {top = 0, right = 0, bottom = 0, left = 0} = {},
  mode = 'browse',
  fullScreen,
  controls,
  className,
  ...handlers
}: MapViewProps): React.JSX.Element {
  const {t, i18n} = useTranslation();
  const {colorScheme} = useTheme();
  const {MapFrame} = usePlatformComponents();
  const page = useMapPage(handlers);
  const title = t('map.title');
  const padding = {top, right, bottom, left};

  useSyncedCommand(page, {
    type: 'setOptions',
    options: {colorScheme, language: i18n.language, title, mode, padding},
  });
  // One command per part, so that a moving driver does not resend every stop.
  useSyncedCommand(page, {type: 'updateScene', scene: {polylines}});
  useSyncedCommand(page, {type: 'updateScene', scene: {stops}});
  useSyncedCommand(page, {type: 'updateScene', scene: {markers}});
  useSyncedCommand(page, {type: 'updateScene', scene: {drivers}});
  useSyncedCommand(page, {
    type: 'setFitTarget',
    target: {bounds: computeBounds(fitPositions), key: fitKey},
  });

  return (
    <View className={cn('overflow-hidden bg-control', className)}>
      <View
        className="flex-1"
        style={{pointerEvents: mode === 'static' ? 'none' : 'auto'}}>
        <MapFrame
          key={page.frameKey}
          ref={page.frameRef}
          title={title}
          onMessage={page.handleMessage}
        />
      </View>
      {page.failure ? (
        <MapFailureOverlay
          failure={page.failure}
          padding={padding}
          onRetry={page.reload}
        />
      ) : (
        page.drawnColorScheme !== colorScheme && (
          <MapLoadingOverlay padding={padding} />
        )
      )}
      <MapControls
        page={page}
        mode={mode}
        padding={padding}
        fullScreen={fullScreen}>
        {controls}
      </MapControls>
    </View>
  );
}
