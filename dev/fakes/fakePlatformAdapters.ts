import type {
  FilePickerAdapter,
  PickedFile,
  PlatformAdapters,
  SharedFile,
  SharingAdapter,
} from '@/shared/platform/adapters';
import {generateId} from '@domain/model/generateId';
import type {Language} from '@domain/model/member';
import {
  createFakeConnectivity,
  type FakeConnectivity,
} from './fakeConnectivity';
import {createFakeStorage, type FakeStorage} from './fakeStorage';

/** Records what the app passed to other apps. */
interface FakeSharing extends SharingAdapter {
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  copiedTexts: string[];
  openedUrls: string[];
}

interface FakeFilePicker extends FilePickerAdapter {
  /** Each pick takes the first of these files, or is cancelled if there is none. */
  queuedFiles: PickedFile[];
}

interface FakePlatformAdapters extends PlatformAdapters {
  storage: FakeStorage;
  connectivity: FakeConnectivity;
  sharing: FakeSharing;
  filePicker: FakeFilePicker;
}

function createRecorder<TValue>(
  values: TValue[],
): (value: TValue) => Promise<void> {
  return async value => {
    values.push(value);
  };
}

function createFakeSharing(): FakeSharing {
  const records = {
    sharedFiles: [],
    sharedTexts: [],
    copiedTexts: [],
    openedUrls: [],
  };
  return {
    ...records,
    shareFile: createRecorder<SharedFile>(records.sharedFiles),
    shareText: createRecorder<string>(records.sharedTexts),
    copyText: createRecorder<string>(records.copiedTexts),
    openUrl: createRecorder<string>(records.openedUrls),
  };
}

export function createFakePlatformAdapters(
  language: Language = 'en',
): FakePlatformAdapters {
  const deviceId = generateId();
  const queuedFiles: PickedFile[] = [];
  return {
    storage: createFakeStorage(),
    connectivity: createFakeConnectivity(),
    device: {getDeviceId: () => deviceId, getLanguage: () => language},
    sharing: createFakeSharing(),
    filePicker: {
      queuedFiles,
      pickSpreadsheet: async () => queuedFiles.shift() ?? null,
    },
  };
}
