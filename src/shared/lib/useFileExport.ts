import type {ApiClient} from '@/shared/api/apiClient';
import {useServices} from '@/shared/services/ServicesContext';
import type {ExportedFile} from '@domain/api/reports';
import {useTranslation} from 'react-i18next';
import {useAsyncAction, type AsyncAction} from './useAsyncAction';

/** Requests a workbook and passes it to the share sheet, or to the browser's downloads. */
export function useFileExport(
  requestFile: (callApi: ApiClient) => Promise<ExportedFile>,
): AsyncAction {
  const {t} = useTranslation();
  const {callApi, platform, toasts} = useServices();
  return useAsyncAction(async () => {
    const file = await requestFile(callApi);
    await platform.sharing.shareFile(file);
    toasts.showToast(t('reports.exported', {fileName: file.fileName}));
  });
}
