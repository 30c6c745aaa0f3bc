import {FormTextField} from '@/shared/form/FormFields';
import {useSchemaForm} from '@/shared/form/useSchemaForm';
import {useDisclosure} from '@/shared/lib/useDisclosure';
import {PositionPicker} from '@/shared/map/PositionPicker';
import {Button} from '@/shared/ui/Button';
import {ConfirmSheet} from '@/shared/ui/ConfirmSheet';
import {nameField} from '@domain/api/accountFields';
import type {Position} from '@domain/geo/position';
import type {LabeledPosition} from '@domain/model/company';
import {useNavigation} from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {object} from 'yup';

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
        <FormTextField
          control={form.control}
          name="label"
          label={t('company.position.label')}
          hint={hint}
          returnKeyType="done"
          className="w-full max-w-2xl self-center px-4 py-3"
        />
      </View>
      <PositionPicker
        initialPosition={savedPosition}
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
