import type {Tone} from '@/shared/theme/tones';
import {Tag} from '@/shared/ui/Tag';
import type {TripPurpose} from '@domain/model/trip';
import {useTranslation} from 'react-i18next';

const PURPOSE_TONES: Record<TripPurpose, Tone> = {
  business: 'brand',
  commute: 'success',
  personal: 'neutral',
};

export function PurposeTag({
  purpose,
}: {
  purpose: TripPurpose;
}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Tag text={t(`common.purposes.${purpose}`)} tone={PURPOSE_TONES[purpose]} />
  );
}
