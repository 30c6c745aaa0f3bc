import {ListGroup, ListRow} from '@/shared/ui/ListRow';
import {Switch} from '@/shared/ui/Switch';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Copy from 'lucide-react-native/icons/copy';
import {useTranslation} from 'react-i18next';
import type {ImportSubmission} from '../../model/useImportSubmission';

/** One switch for each kind of row that is skipped by default. */
export function SkipSwitches({
  submission,
}: {
  submission: ImportSubmission;
}): React.JSX.Element | null {
  const {t} = useTranslation();
  const {otherDateCount, duplicateCount} = submission;
  const switches = [
    {
      rowCount: otherDateCount,
      icon: CalendarX,
      title: t('orders.import.skipOtherDates', {count: otherDateCount}),
      description: t('orders.import.otherDatesHint'),
      value: submission.skipsOtherDates,
      onChange: submission.setSkipsOtherDates,
    },
    {
      rowCount: duplicateCount,
      icon: Copy,
      title: t('orders.import.skipDuplicates', {count: duplicateCount}),
      description: t('orders.import.duplicatesHint'),
      value: submission.skipsDuplicates,
      onChange: submission.setSkipsDuplicates,
    },
  ].filter(({rowCount}) => rowCount > 0);
  if (switches.length === 0) {
    return null;
  }

  return (
    <ListGroup>
      {switches.map(({icon, title, description, value, onChange}) => (
        <ListRow
          key={description}
          icon={icon}
          title={title}
          description={description}
          trailing={
            <Switch
              label={title}
              value={value}
              isDisabled={submission.isSubmitting}
              onChange={onChange}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
