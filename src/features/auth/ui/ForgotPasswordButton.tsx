import {useRootNavigation} from '@/shared/navigation/rootNavigation';
import {Button} from '@/shared/ui/Button';
import {useTranslation} from 'react-i18next';

export function ForgotPasswordButton(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Button
      title={t('auth.forgotPassword')}
      variant="link"
      size="small"
      onPress={() => navigation.navigate('PasswordReset')}
    />
  );
}
