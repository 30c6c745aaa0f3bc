import {SetupChecklist} from '@/entities/company/ui/SetupChecklist';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {EmptyState} from '@/shared/ui/EmptyState';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import type {BoardProps} from '../model/useBoard';
import {DaySettingsForm} from './DaySettingsForm';

/** Takes the space of the routes until the date has some. */
export function SetupPanel({board}: BoardProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <ScrollContent>
      <SetupChecklist />
      {board.readyCount + board.geocodingCount === 0 && (
        <Card className="p-0">
          <EmptyState
            icon={PackageOpen}
            title={t('dispatch.noOrders.title')}
            message={t('dispatch.noOrders.message')}>
            <Button
              title={t('dispatch.noOrders.action')}
              icon={Plus}
              onPress={board.openOrderImport}
            />
          </EmptyState>
        </Card>
      )}
      <DaySettingsForm board={board} />
    </ScrollContent>
  );
}
