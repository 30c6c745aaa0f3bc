import type {SubmitWarning} from '@/shared/form/useWarnedSubmission';
import {hasValidChecksum} from '@domain/company/bizRegNo';
import type {TFunction} from 'i18next';

export function findChecksumWarning(
  t: TFunction,
  bizRegNo: string,
): SubmitWarning | null {
  if (hasValidChecksum(bizRegNo)) {
    return null;
  }
  return {
    title: t('company.checksumWarning.title'),
    message: t('company.checksumWarning.message'),
  };
}
