import {FormTextField} from '@/shared/form/FormFields';
import {useFormSubmission} from '@/shared/form/useFormSubmission';
import {useSchemaForm} from '@/shared/form/useSchemaForm';
import {Button} from '@/shared/ui/Button';
import {Chip} from '@/shared/ui/Chip';
import {Notice} from '@/shared/ui/Notice';
import {Sheet} from '@/shared/ui/Sheet';
import {failureSchema} from '@domain/api/deliveries';
import type {RouteStop} from '@domain/model/route';
import PackageX from 'lucide-react-native/icons/package-x';
import {useController, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

const PRESETS = [
  'absent',
  'refused',
  'wrongAddress',
  'noAccess',
  'damaged',
] as const;

interface PresetChipsProps {
  control: Control<{failReason: string}>;
}

function PresetChips({control}: PresetChipsProps): React.JSX.Element {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'failReason'});
  return (
    <View
      role="radiogroup"
      aria-label={t('today.failure.presetsLabel')}
      className="-my-1 flex-row flex-wrap gap-x-2">
      {PRESETS.map(preset => t(`today.failure.presets.${preset}`)).map(text => (
        <Chip
          key={text}
          text={text}
          isSelected={field.value === text}
          onPress={() => field.onChange(text)}
        />
      ))}
    </View>
  );
}

interface FailureSheetProps {
  stop: RouteStop;
  initialReason: string;
  onSubmit(failReason: string): Promise<void>;
  onCancel(typedReason: string): void;
}

export function FailureSheet({
  stop,
  initialReason,
  onSubmit,
  onCancel,
}: FailureSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const form = useSchemaForm(failureSchema, {failReason: initialReason});
  const submission = useFormSubmission(form, ({failReason}) =>
    onSubmit(failReason),
  );
  const cancel = (): void => onCancel(form.getValues('failReason'));

  return (
    <Sheet
      title={t('today.failure.title')}
      message={`${stop.seq}. ${stop.label}`}
      icon={PackageX}
      tone="error"
      onClose={cancel}>
      <PresetChips control={form.control} />
      <FormTextField
        control={form.control}
        name="failReason"
        label={t('today.failure.reason')}
        placeholder={t('today.failure.placeholder')}
        returnKeyType="done"
        onSubmitEditing={submission.submit}
      />
      {submission.errorMessage !== null && (
        <Notice message={submission.errorMessage} />
      )}
      <View className="flex-row gap-2">
        <Button
          title={t('common.cancel')}
          variant="neutral"
          className="flex-1"
          onPress={cancel}
        />
        <Button
          title={t('today.failure.confirm')}
          variant="danger"
          className="flex-1"
          isLoading={submission.isSubmitting}
          onPress={submission.submit}
        />
      </View>
    </Sheet>
  );
}
