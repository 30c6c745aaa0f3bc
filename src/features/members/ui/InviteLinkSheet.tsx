import {Button} from '@/shared/ui/Button';
import {Sheet} from '@/shared/ui/Sheet';
import {Text} from '@/shared/ui/Text';
import {INVITE_VALIDITY_DAYS} from '@domain/model/invite';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Share2 from 'lucide-react-native/icons/share-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useInviteSharing, type IssuedInvite} from '../model/useInviteSharing';

interface InviteLinkSheetProps {
  invite: IssuedInvite;
  onClose(): void;
}

export function InviteLinkSheet({
  invite,
  onClose,
}: InviteLinkSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  const {url, shareLink, emailLink, copyLink} = useInviteSharing(invite);
  return (
    <Sheet
      icon={Link}
      tone="success"
      title={t('members.invite.linkTitle', {name: invite.name})}
      message={t('members.invite.linkMessage', {
        dayCount: INVITE_VALIDITY_DAYS,
      })}
      onClose={onClose}>
      <View className="rounded-xl bg-control px-3.5 py-3">
        <Text selectable className="text-sm font-medium">
          {url}
        </Text>
      </View>
      <View className="gap-2">
        <View className="flex-row gap-2">
          <Button
            title={t('members.invite.sendEmail')}
            icon={Mail}
            variant="secondary"
            className="flex-1"
            onPress={emailLink}
          />
          <Button
            title={t('members.invite.copy')}
            icon={Copy}
            variant={shareLink ? 'secondary' : 'primary'}
            className="flex-1"
            onPress={copyLink}
          />
        </View>
        {shareLink && (
          <Button
            title={t('members.invite.share')}
            icon={Share2}
            onPress={shareLink}
          />
        )}
      </View>
    </Sheet>
  );
}
