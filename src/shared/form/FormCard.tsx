import {Button, type ButtonProps} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import type {FormSubmission} from './useFormSubmission';

interface FormCardProps extends PropsWithChildren {
  submission: FormSubmission;
  submitTitle: string;
  submitVariant?: ButtonProps['variant'];
  /** A button below the submit button. */
  secondaryAction?: ReactNode;
}

/** The form of a CenteredScreen. Saving replaces the screen, so the button stays busy until then. */
export function FormCard({
  submission,
  submitTitle,
  submitVariant,
  secondaryAction,
  children,
}: FormCardProps): React.JSX.Element {
  return (
    <Card className="gap-4 rounded-3xl p-5">
      {children}
      {submission.errorMessage !== null && (
        <Notice message={submission.errorMessage} />
      )}
      <Button
        title={submitTitle}
        variant={submitVariant}
        isLoading={submission.isSubmitting || submission.isSaved}
        onPress={submission.submit}
      />
      {secondaryAction && <View className="-my-2">{secondaryAction}</View>}
    </Card>
  );
}
