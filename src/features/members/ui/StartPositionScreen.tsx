import {LabeledPositionEditor} from '@/entities/company/ui/LabeledPositionEditor';
import {useMembers} from '@/entities/member/model/useMembers';
import {useMembership} from '@/shared/auth/useSession';
import {useScreenParams} from '@/shared/navigation/useScreenParams';
import {useServices} from '@/shared/services/ServicesContext';
import {ItemScreen} from '@/shared/ui/ItemScreen';
import {Screen} from '@/shared/ui/Screen';
import type {LabeledPosition} from '@domain/model/company';
import {useTranslation} from 'react-i18next';

export function StartPositionScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {callApi, toasts} = useServices();
  const {company} = useMembership();
  const [{memberId}] = useScreenParams('StartPosition');
  const membersQuery = useMembers();
  const title = t('members.startPosition.title');

  async function saveStartPosition(
    startPosition: LabeledPosition | null,
  ): Promise<void> {
    await callApi('setStartPosition', {memberId, startPosition});
    toasts.showToast(
      t(`members.startPosition.${startPosition ? 'saved' : 'removed'}`),
    );
  }

  return (
    <ItemScreen title={title} query={membersQuery} itemId={memberId}>
      {member => (
        <Screen title={title} subtitle={member.name}>
          <LabeledPositionEditor
            savedPosition={member.startPosition}
            approximatePosition={company.depot}
            defaultLabel={title}
            hint={t('members.startPosition.hint')}
            onSave={saveStartPosition}
          />
        </Screen>
      )}
    </ItemScreen>
  );
}
