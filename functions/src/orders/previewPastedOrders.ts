import {assertImportSize} from '@domain/orders/import/importLimits';
import {splitText} from '@domain/orders/import/splitText';
import type {Handler} from '../callable/handler';
import {buildImportPreview} from './buildImportPreview';

export const previewPastedOrders: Handler<'previewPastedOrders'> = async (
  {text, ...options},
  {member},
) => {
  assertImportSize(Buffer.byteLength(text));
  return buildImportPreview(
    member.companyId,
    [{...splitText(text), name: ''}],
    options,
  );
};
