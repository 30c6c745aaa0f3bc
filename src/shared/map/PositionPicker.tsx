import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {BottomBar} from '@/shared/ui/BottomBar';
import {Button} from '@/shared/ui/Button';
import {Notice} from '@/shared/ui/Notice';
import {TextField} from '@/shared/ui/TextField';
import type {Position} from '@domain/geo/position';
import {compact} from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Crosshair from 'lucide-react-native/icons/crosshair';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MapView} from './MapView';
import {formatCoordinates} from './parseCoordinates';
import {usePositionPicker} from './usePositionPicker';

interface PositionPickerProps {
  /** The saved position. It is read once, so give the picker a `key` per subject. */
  initialPosition: Position | null;
  /** Centres the map if there is no `initialPosition`. The user still has to place the pin. */
  approximatePosition?: Position | null;
  confirmTitle?: string;
  /** The button is busy until the result settles, and a rejection is shown as a toast. */
  onConfirm(position: Position): unknown;
  /** A button beside the confirm button. */
  secondaryAction?: ReactNode;
}

/** The content of a `Screen` on which the user moves the map under a pin or pastes coordinates. */
export function PositionPicker({
  initialPosition,
  approximatePosition,
  confirmTitle,
  onConfirm,
  secondaryAction,
}: PositionPickerProps): React.JSX.Element {
  const {t} = useTranslation();
  const picker = usePositionPicker(initialPosition);
  const {coordinates, typedTarget} = picker;
  const confirmation = useAsyncAction(async () => {
    picker.markSubmitted();
    if (coordinates.status === 'valid') {
      await onConfirm(coordinates.position);
    }
  });
  const errorMessage =
    picker.isSubmitted &&
    coordinates.status !== 'valid' &&
    coordinates.status !== 'swapped'
      ? t(`map.picker.errors.${coordinates.status}`)
      : undefined;

  return (
    <View className="flex-1">
      <MapView
        className="flex-1"
        mode="pick"
        fitPositions={compact([typedTarget.position ?? approximatePosition])}
        fitKey={String(typedTarget.revision)}
        onCenterChange={picker.changeCenter}
      />
      <BottomBar>
        <TextField
          icon={Crosshair}
          label={t('map.picker.coordinates')}
          hint={t('map.picker.hint')}
          placeholder={t('map.picker.placeholder')}
          errorMessage={errorMessage}
          value={picker.text}
          onChangeText={picker.changeText}
          onSubmitEditing={picker.markSubmitted}
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
        />
        {coordinates.status === 'swapped' && (
          <Notice
            icon={ArrowLeftRight}
            message={t('map.picker.errors.swapped')}
            action={{
              title: t('map.picker.swap'),
              onPress: () =>
                picker.changeText(
                  formatCoordinates(coordinates.correctedPosition),
                ),
            }}
          />
        )}
        <View className="mt-1 flex-row gap-2">
          {secondaryAction}
          <Button
            className="flex-1"
            title={confirmTitle ?? t('map.picker.confirm')}
            isLoading={confirmation.isRunning}
            onPress={confirmation.run}
          />
        </View>
      </BottomBar>
    </View>
  );
}
