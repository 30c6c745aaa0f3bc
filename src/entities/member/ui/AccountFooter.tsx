import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useRootNavigation} from '@/shared/navigation/rootNavigation';
import {useServices} from '@/shared/services/ServicesContext';
import {Button} from '@/shared/ui/Button';
import {Text} from '@/shared/ui/Text';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

/** The account actions for a signed-in user who cannot open Settings. */
export function AccountFooter({email}: {email: string}): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useRootNavigation();
  const signOut = useAsyncAction(useServices().session.signOut);
  return (
    <View className="items-center pt-2">
      <Text className="text-center text-sm text-foregroundMuted">
        {t('auth.signedInAs', {email})}
      </Text>
      <View className="flex-row flex-wrap justify-center">
        <Button
          title={t('auth.signOut')}
          variant="link"
          size="small"
          isLoading={signOut.isRunning}
          onPress={signOut.run}
        />
        <Button
          title={t('auth.deletion.title')}
          variant="link"
          size="small"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </View>
    </View>
  );
}
