import {useToday} from '@/shared/lib/useNow';
import {BottomBar} from '@/shared/ui/BottomBar';
import {Button} from '@/shared/ui/Button';
import {Card} from '@/shared/ui/Card';
import {Notice} from '@/shared/ui/Notice';
import {ScrollContent} from '@/shared/ui/ScrollContent';
import {DateStepper} from '@/shared/ui/Stepper';
import {Text} from '@/shared/ui/Text';
import {TextField} from '@/shared/ui/TextField';
import {MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_MB} from '@domain/orders/limits';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useTranslation} from 'react-i18next';
import type {OrderImportScreenModel} from '../../model/useOrderImportScreen';

export function ImportInputStep({
  model,
}: {
  model: OrderImportScreenModel;
}): React.JSX.Element {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <>
      <ScrollContent>
        <DateStepper
          value={model.serviceDate}
          min={today}
          onChange={model.setServiceDate}
        />
        <Card>
          <TextField
            label={t('orders.import.paste')}
            hint={t('orders.import.pasteHint')}
            placeholder={t('orders.import.pastePlaceholder')}
            value={model.text}
            onChangeText={model.setText}
            multiline
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            inputClassName="h-60"
          />
        </Card>
        <Card className="gap-2">
          <Button
            title={t('orders.import.chooseFile')}
            icon={FileSpreadsheet}
            variant="secondary"
            isLoading={model.isReadingFile}
            onPress={model.previewFile}
          />
          <Text className="text-xs text-foregroundMuted">
            {t('orders.import.fileHint', {
              maxRowCount: MAX_IMPORT_ROW_COUNT,
              maxSizeMb: MAX_IMPORT_SIZE_MB,
            })}
          </Text>
        </Card>
      </ScrollContent>
      <BottomBar>
        {model.errorMessage !== null && <Notice message={model.errorMessage} />}
        <Button
          title={t('orders.import.preview')}
          isDisabled={model.text.trim() === ''}
          isLoading={model.isParsing}
          onPress={() => model.previewText(model.text)}
        />
      </BottomBar>
    </>
  );
}
