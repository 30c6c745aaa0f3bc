import {useFormatters} from '@/shared/i18n/useFormatters';
import {useDateParam} from '@/shared/navigation/useDateParam';
import {IconButton} from '@/shared/ui/IconButton';
import {QueryView} from '@/shared/ui/QueryView';
import {Screen} from '@/shared/ui/Screen';
import {Text} from '@/shared/ui/Text';
import {addDays} from '@domain/time/kst';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {useBoardData} from '../model/useBoardData';
import {Board} from './Board';
import {BoardSkeleton} from './BoardSkeleton';

export function DispatchScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const [serviceDate, selectDate] = useDateParam('Dispatch');
  const boardQuery = useBoardData(serviceDate);

  return (
    <Screen
      title={t('navigation.sections.dispatch')}
      actions={
        <>
          <IconButton
            icon={ChevronLeft}
            variant="navigation"
            label={t('common.previousDay')}
            onPress={() => selectDate(addDays(serviceDate, -1))}
          />
          <Text aria-live="polite" className="text-sm font-medium text-onSolid">
            {formatDate(serviceDate)}
          </Text>
          <IconButton
            icon={ChevronRight}
            variant="navigation"
            label={t('common.nextDay')}
            onPress={() => selectDate(addDays(serviceDate, 1))}
          />
        </>
      }>
      <QueryView query={boardQuery} skeleton={<BoardSkeleton />}>
        {data => <Board key={serviceDate} data={data} />}
      </QueryView>
    </Screen>
  );
}
