import {SegmentedControl} from '@/shared/ui/SegmentedControl';
import {TRIP_PURPOSES, type TripPurpose} from '@domain/model/trip';
import {useTranslation} from 'react-i18next';

interface PurposeControlProps {
  value: TripPurpose;
  onChange(purpose: TripPurpose): unknown;
}

export function PurposeControl(props: PurposeControlProps): React.JSX.Element {
  const {t} = useTranslation();
  const options = TRIP_PURPOSES.map(value => ({
    value,
    label: t(`common.purposes.${value}`),
  }));
  return (
    <SegmentedControl
      {...props}
      label={t('tripLog.fields.purpose')}
      options={options}
    />
  );
}
