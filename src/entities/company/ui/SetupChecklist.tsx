import {useTheme} from '@/shared/theme/ThemeProvider';
import {Card} from '@/shared/ui/Card';
import {IconButton} from '@/shared/ui/IconButton';
import {ListRow} from '@/shared/ui/ListRow';
import {ProgressBar} from '@/shared/ui/ProgressBar';
import {Tag} from '@/shared/ui/Tag';
import {Text} from '@/shared/ui/Text';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import Warehouse from 'lucide-react-native/icons/warehouse';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useChecklistVisibility} from '../model/useChecklistVisibility';
import {useSetupSteps, type SetupStep} from '../model/useSetupSteps';

const STEP_ICONS = {
  vehicle: Car,
  drivers: Users,
  depot: Warehouse,
  orders: Package,
};

function StepRow({step}: {step: SetupStep}): React.JSX.Element {
  const {t} = useTranslation();
  const icon = STEP_ICONS[step.id];
  const title = t(`company.checklist.steps.${step.id}`);
  if (step.isDone) {
    return (
      <ListRow
        icon={icon}
        title={title}
        trailing={
          <Tag
            text={t('company.checklist.complete')}
            tone="success"
            icon={Check}
          />
        }
      />
    );
  }
  return <ListRow icon={icon} title={title} onPress={step.open} />;
}

function ChecklistCard({
  onDismiss,
}: {
  onDismiss(): void;
}): React.JSX.Element | null {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const steps = useSetupSteps();
  if (!steps || steps.every(step => step.isDone)) {
    return null;
  }
  const doneCount = steps.filter(step => step.isDone).length;

  return (
    <Card className="overflow-hidden p-0">
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text role="heading" aria-level={2} className="text-lg font-bold">
              {t('company.checklist.title')}
            </Text>
            <Text className="text-sm text-foregroundMuted">
              {t('company.checklist.progress', {
                doneCount,
                stepCount: steps.length,
              })}
            </Text>
          </View>
          <IconButton
            icon={X}
            label={t('company.checklist.dismiss')}
            className="-mr-2"
            onPress={onDismiss}
          />
        </View>
        <ProgressBar
          segments={[{fraction: doneCount / steps.length, color: colors.brand}]}
        />
      </View>
      {steps.map(step => (
        <StepRow key={step.id} step={step} />
      ))}
    </Card>
  );
}

/** A card of first steps for the admin of a new company. It renders nothing for anyone else. */
export function SetupChecklist(): React.JSX.Element | null {
  const {isVisible, dismiss} = useChecklistVisibility();
  return isVisible ? <ChecklistCard onDismiss={dismiss} /> : null;
}
