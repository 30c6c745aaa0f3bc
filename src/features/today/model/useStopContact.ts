import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';
import {findDialableNumber} from '@domain/orders/phoneNumber';
import {useTranslation} from 'react-i18next';

interface StopContact {
  callRecipient(phoneNumber: string): Promise<void>;
  copyAddress(address: string): Promise<void>;
}

export function useStopContact(): StopContact {
  const {t} = useTranslation();
  const {platform, toasts} = useServices();

  async function callRecipient(phoneNumber: string): Promise<void> {
    const digits = findDialableNumber(phoneNumber);
    const showFailure = (): void =>
      toasts.showToast(t('today.stop.callUnavailable', {phoneNumber}), 'error');
    if (digits === null) {
      return showFailure();
    }
    await platform.sharing.openUrl(`tel:${digits}`).catch(showFailure);
  }

  const {run: copyAddress} = useAsyncAction(async (address: string) => {
    await platform.sharing.copyText(address);
    toasts.showToast(t('today.stop.addressCopied'));
  });

  return {callRecipient, copyAddress};
}
