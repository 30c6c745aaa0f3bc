import {BottomBar} from '@/shared/ui/BottomBar';
import {Button} from '@/shared/ui/Button';
import {FieldError} from '@/shared/ui/Field';
import {Notice} from '@/shared/ui/Notice';
import {Screen} from '@/shared/ui/Screen';
import type {ScreenHeaderProps} from '@/shared/ui/ScreenHeader';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardGuard} from './DiscardGuard';
import type {FormSubmission} from './useFormSubmission';

interface FormScreenProps extends ScreenHeaderProps, PropsWithChildren {
  submission: FormSubmission;
  submitTitle?: string;
  isSubmitDisabled?: boolean;
  /** Runs once the form is saved and no longer guarded. It defaults to going back. */
  onSaved?(): void;
}

/** A screen of fields whose submit button and error stay above the keyboard. */
export function FormScreen({
  submission,
  submitTitle,
  isSubmitDisabled,
  onSaved,
  children,
  ...headerProps
}: FormScreenProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const handleSaved = useEffectEvent(onSaved ?? navigation.goBack);

  // The user can open another screen during a slow save, and going back would close that one.
  useEffect(() => {
    if (submission.isSaved && isFocused) {
      handleSaved();
    }
  }, [submission.isSaved, isFocused]);

  return (
    <Screen {...headerProps}>
      <ScrollContent>{children}</ScrollContent>
      <BottomBar>
        {/* A date or a time cannot take the focus, so its own error may be scrolled out of view. */}
        {submission.hasInvalidFields && (
          <FieldError message={t('common.invalidFields')} />
        )}
        {submission.errorMessage !== null && (
          <Notice message={submission.errorMessage} />
        )}
        <Button
          title={submitTitle ?? t('common.save')}
          isLoading={submission.isSubmitting}
          isDisabled={isSubmitDisabled}
          onPress={submission.submit}
        />
      </BottomBar>
      <DiscardGuard hasUnsavedChanges={submission.hasUnsavedChanges} />
    </Screen>
  );
}
