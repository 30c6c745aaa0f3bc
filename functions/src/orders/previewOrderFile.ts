import type {Handler} from '../callable/handler';
import {buildImportPreview} from './buildImportPreview';
import {readOrderFile} from './files/readOrderFile';

export const previewOrderFile: Handler<'previewOrderFile'> = async (
  {fileName, base64, ...options},
  {member},
) => {
  const sheets = await readOrderFile(fileName, Buffer.from(base64, 'base64'));
  return buildImportPreview(member.companyId, sheets, options);
};
