import type {MapCommand, MapEvent} from '@/shared/map/protocol';
import {EMPTY_SCENE} from '@/shared/map/scene';
import type {MapFrameProps} from '@/shared/platform/components';
import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {Pressable, TextInput, View} from 'react-native';
import {groupStops} from '../../map/stops/groupStops';

interface SceneElementProps {
  testID: string;
  label: string;
  value: object;
  onPress?(): void;
}

/** It has no text and no button role, so that queries for the screen's own content do not match it. */
function SceneElement({
  testID,
  label,
  value,
  onPress,
}: SceneElementProps): React.JSX.Element {
  return (
    <Pressable
      role="img"
      testID={testID}
      aria-label={label}
      accessibilityValue={{text: JSON.stringify(value)}}
      onPress={onPress}
    />
  );
}

/** Speaks the map page's protocol and renders the scene as accessible elements, for `__tests__/support/map.ts`. */
export function FakeMapFrame({
  ref,
  title,
  onMessage,
}: MapFrameProps): React.JSX.Element {
  const [scene, setScene] = useState(EMPTY_SCENE);

  function sendEvent(event: MapEvent): void {
    onMessage(JSON.stringify(event));
  }

  function handleCommand(command: MapCommand): void {
    if (command.type === 'setOptions') {
      sendEvent({type: 'idle', colorScheme: command.options.colorScheme});
    } else if (command.type === 'updateScene') {
      setScene(previousScene => ({...previousScene, ...command.scene}));
    }
  }

  useImperativeHandle(ref, () => ({
    postMessage: message => handleCommand(JSON.parse(message)),
  }));
  const sendReadyEvent = useEffectEvent(() => sendEvent({type: 'ready'}));
  useEffect(() => sendReadyEvent(), []);

  return (
    <View testID="map" aria-label={title}>
      {scene.polylines.map(polyline => (
        <SceneElement
          key={polyline.id}
          testID="map-polyline"
          label="Map polyline"
          value={polyline}
        />
      ))}
      {groupStops(scene.stops).map(group => (
        <SceneElement
          key={group[0].id}
          testID="map-stop"
          label={`Map stop ${group[0].label}`}
          value={group}
          onPress={() =>
            sendEvent({type: 'stopPress', stopIds: group.map(stop => stop.id)})
          }
        />
      ))}
      {scene.markers.map(marker => (
        <SceneElement
          key={marker.id}
          testID="map-marker"
          label={`Map marker ${marker.kind}`}
          value={marker}
        />
      ))}
      {scene.drivers.map(driver => (
        <SceneElement
          key={driver.id}
          testID="map-driver"
          label={`Map driver ${driver.name}`}
          value={driver}
          onPress={() => sendEvent({type: 'driverPress', driverId: driver.id})}
        />
      ))}
      <TextInput
        aria-label="Map center"
        onChangeText={text =>
          sendEvent({type: 'centerChange', center: JSON.parse(text)})
        }
      />
    </View>
  );
}
