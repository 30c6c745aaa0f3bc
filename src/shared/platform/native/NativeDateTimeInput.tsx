import {useFormatters} from '@/shared/i18n/useFormatters';
import {useTheme} from '@/shared/theme/ThemeProvider';
import {Button} from '@/shared/ui/Button';
import {SelectButton} from '@/shared/ui/SelectButton';
import {Sheet} from '@/shared/ui/Sheet';
import {toEpochMs, toKstDate, toKstTime} from '@domain/time/kst';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import type {DateTimeInputProps} from '../components';

const TIME_ZONE = 'Asia/Seoul';

function toPickerDate({mode, value}: DateTimeInputProps): Date {
  if (value === null) {
    return new Date();
  }
  return new Date(
    mode === 'date'
      ? toEpochMs(value)
      : toEpochMs(toKstDate(Date.now()), value),
  );
}

export function NativeDateTimeInput(
  props: DateTimeInputProps,
): React.JSX.Element {
  const {mode, label, value, isInvalid, onChange} = props;
  const {t, i18n} = useTranslation();
  const {formatFullDate} = useFormatters();
  const {colorScheme} = useTheme();
  const [draftDate, setDraftDate] = useState<Date | null>(null);

  function commitDate(date: Date): void {
    setDraftDate(null);
    onChange(
      mode === 'date' ? toKstDate(date.getTime()) : toKstTime(date.getTime()),
    );
  }

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: toPickerDate(props),
        timeZoneName: TIME_ZONE,
        is24Hour: true,
        onValueChange: (_event, date) => commitDate(date),
      });
    } else {
      setDraftDate(toPickerDate(props));
    }
  }

  return (
    <>
      <SelectButton
        label={label}
        text={value !== null && mode === 'date' ? formatFullDate(value) : value}
        icon={mode === 'date' ? Calendar : Clock}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {draftDate && (
        <Sheet title={label} onClose={() => setDraftDate(null)}>
          <View className="items-center">
            <DateTimePicker
              mode={mode}
              display={mode === 'date' ? 'inline' : 'spinner'}
              value={draftDate}
              timeZoneName={TIME_ZONE}
              locale={i18n.language}
              themeVariant={colorScheme}
              onValueChange={(_event, date) => setDraftDate(date)}
            />
          </View>
          <Button
            title={t('common.done')}
            onPress={() => commitDate(draftDate)}
          />
        </Sheet>
      )}
    </>
  );
}
