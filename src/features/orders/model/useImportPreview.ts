import {getErrorMessage} from '@/shared/i18n/getErrorMessage';
import {useAsyncAction} from '@/shared/lib/useAsyncAction';
import {useServices} from '@/shared/services/ServicesContext';
import {generateId} from '@domain/model/generateId';
import {assertImportSize} from '@domain/orders/import/importLimits';
import type {ParseOptions} from '@domain/orders/import/parseSheets';
import type {ImportPreview} from '@domain/orders/import/types';
import type {KstDate} from '@domain/time/kst';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

type ImportSource = {text: string} | {fileName: string; base64: string};

export interface ImportDraft {
  /** Identifies the preview's rows on the server, so that a repeated request adds nothing. */
  importId: string;
  serviceDate: KstDate;
  source: ImportSource;
  preview: ImportPreview;
}

export interface ImportPreviewModel {
  draft: ImportDraft | null;
  /** Why the last source could not be read. */
  errorMessage: string | null;
  isReadingFile: boolean;
  isParsing: boolean;
  previewText(text: string): Promise<void>;
  previewFile(): Promise<void>;
  /** Parses the draft's source again, with another sheet or column mapping. */
  changeOptions(draft: ImportDraft, options: ParseOptions): Promise<void>;
  discardDraft(): void;
}

export function useImportPreview(serviceDate: KstDate): ImportPreviewModel {
  const {t} = useTranslation();
  const {callApi, platform} = useServices();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: unknown): void =>
    setErrorMessage(getErrorMessage(t, error));

  async function loadDraft(
    source: ImportSource,
    options: ParseOptions = {},
  ): Promise<void> {
    setErrorMessage(null);
    if ('text' in source) {
      assertImportSize(source.text.length);
    }
    const preview = await ('text' in source
      ? callApi('previewPastedOrders', {...source, ...options, serviceDate})
      : callApi('previewOrderFile', {...source, ...options, serviceDate}));
    setDraft({importId: generateId(), serviceDate, source, preview});
  }

  async function loadFile(): Promise<void> {
    const file = await platform.filePicker.pickSpreadsheet();
    if (file) {
      assertImportSize(file.sizeBytes);
      await loadDraft({
        fileName: file.fileName,
        base64: await file.readBase64(),
      });
    }
  }

  const parsing = useAsyncAction(
    (source: ImportSource, options?: ParseOptions) =>
      loadDraft(source, options).catch(showError),
  );
  const fileReading = useAsyncAction(() => loadFile().catch(showError));

  return {
    draft,
    errorMessage,
    isReadingFile: fileReading.isRunning,
    isParsing: parsing.isRunning,
    previewText: text => parsing.run({text}),
    previewFile: fileReading.run,
    changeOptions: ({source}, options) => parsing.run(source, options),
    discardDraft() {
      setDraft(null);
      setErrorMessage(null);
    },
  };
}
