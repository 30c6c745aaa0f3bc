import {MemberAvatar} from '@/entities/member/ui/MemberAvatar';
import {useFormatters} from '@/shared/i18n/useFormatters';
import {useToday} from '@/shared/lib/useNow';
import {DateTimeField} from '@/shared/ui/DateTimeField';
import {ListGroup} from '@/shared/ui/ListRow';
import {SectionHeading} from '@/shared/ui/SectionHeading';
import {Switch} from '@/shared/ui/Switch';
import {Text} from '@/shared/ui/Text';
import {isWorking} from '@domain/dispatch/board/daySettings';
import {ROLES, type Member} from '@domain/model/member';
import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {BoardProps} from '../model/useBoard';

function WorkingRow({
  board,
  member,
}: BoardProps & {member: Member}): React.JSX.Element {
  const {t} = useTranslation();
  const value = isWorking(member, board.day);
  return (
    <View className="min-h-14 flex-row items-center gap-3 border-t border-outline px-4">
      <MemberAvatar member={member} size={32} isMuted={!value} />
      <View className="flex-1 flex-row items-baseline gap-2">
        <Text numberOfLines={1} className="shrink font-medium">
          {member.name}
        </Text>
        {member.role !== 'driver' && (
          <Text className="text-xs text-foregroundMuted">
            {t(`common.roles.${member.role}`)}
          </Text>
        )}
      </View>
      <Switch
        label={t('dispatch.settings.switchLabel', {name: member.name})}
        value={value}
        isDisabled={board.isDisabled}
        onChange={newValue => board.setDriverWorking(member.id, newValue)}
      />
    </View>
  );
}

/** Each change is saved at once. */
export function DaySettingsForm({board}: BoardProps): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {serviceDate, departureTime, lastPublication} = board.day;
  const members = sortBy(board.activeMembers, [
    ({role}) => ROLES.indexOf(role),
  ]);
  const title =
    serviceDate === useToday()
      ? t('dispatch.settings.workingToday')
      : t('dispatch.settings.workingOn', {date: formatDate(serviceDate)});

  return (
    <View className="gap-2">
      <DateTimeField
        mode="time"
        label={t('dispatch.settings.departureTime')}
        hint={t(
          lastPublication
            ? 'dispatch.settings.publishedDepartureHint'
            : 'dispatch.settings.departureHint',
        )}
        value={departureTime}
        onChange={board.setDepartureTime}
      />
      <SectionHeading
        title={title}
        detail={`${board.workingCount} / ${members.length}`}
      />
      <ListGroup>
        {members.map(member => (
          <WorkingRow key={member.id} board={board} member={member} />
        ))}
      </ListGroup>
    </View>
  );
}
