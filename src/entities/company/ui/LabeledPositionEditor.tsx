import {FormTextField} from '@/shared/form/FormFields';
import {useSchemaForm} from '@/shared/form/useSchemaForm';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {PositionPicker} from '@/shared/map/PositionPicker';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {Text} from '@/shared/ui/Text';
import {nameField} from '@domain/api/accountFields';
import type {Position} from '@domain/geo/position';
import type {LabeledPosition} from '@domain/model/company';
import {useNavigation} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {object} from 'yup';
import {AddressSearchSheet} from './AddressSearchSheet';

const labelSchema = object({label: nameField});

interface LabeledPositionEditorProps {
  savedPosition: LabeledPosition | null;
  /** Centres the map while no position is saved. */
  approximatePosition?: Position | null;
  defaultLabel: string;
  hint: string;
  /** `null` removes the saved position. */
  onSave(position: LabeledPosition | null): Promise<void>;
}

/** The content of a `Screen` that sets the depot or a driver's start position. */
export function LabeledPositionEditor({
  savedPosition,
  approximatePosition,
  defaultLabel,
  hint,
  onSave,
}: LabeledPositionEditorProps): React.JSX.Element {
  const {t} = useTranslation();
  const form = useSchemaForm(labelSchema, {
    label: savedPosition?.label ?? defaultLabel,
  });
  const removeSheet = useDisclosure();
  const searchSheet = useDisclosure();
  // The picker reads its position once, so each search gives it a new key.
  const [pin, setPin] = useState<{
    position: Position | null;
    searchCount: number;
  }>({position: savedPosition, searchCount: 0});
  const navigation = useNavigation();

  async function saveAndClose(position: LabeledPosition | null): Promise<void> {
    await onSave(position);
    // The user may have left during a slow request.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <View className="border-b border-outline bg-card">
        <View className="w-full max-w-2xl gap-1.5 self-center px-4 py-3">
          <View className="flex-row items-end gap-2">
            <FormTextField
              control={form.control}
              name="label"
              label={t('company.position.label')}
              returnKeyType="done"
              className="flex-1"
            />
            <Button
              title={t('company.position.findAddress')}
              icon={Search}
              variant="secondary"
              onPress={searchSheet.open}
            />
          </View>
          <Text className="text-xs text-foregroundMuted">{hint}</Text>
        </View>
      </View>
      <PositionPicker
        key={pin.searchCount}
        initialPosition={pin.position}
        approximatePosition={approximatePosition}
        onConfirm={position =>
          form.handleSubmit(({label}) => saveAndClose({...position, label}))()
        }
        secondaryAction={
          savedPosition && (
            <Button
              title={t('company.position.remove')}
              variant="dangerSubtle"
              onPress={removeSheet.open}
            />
          )
        }
      />
      {searchSheet.isOpen && (
        <AddressSearchSheet
          onFound={position =>
            setPin({position, searchCount: pin.searchCount + 1})
          }
          onClose={searchSheet.close}
        />
      )}
      {removeSheet.isOpen && (
        <ConfirmSheet
          icon={MapPinOff}
          tone="error"
          title={t('company.position.removeTitle')}
          message={t('company.position.removeMessage')}
          confirmTitle={t('company.position.remove')}
          onConfirm={() => saveAndClose(null)}
          onClose={removeSheet.close}
        />
      )}
    </>
  );
}
