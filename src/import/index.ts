export type { Workbook } from '@/spreadsheet/read/cells';
export { LIMITS, Refusal, type RefusalCode } from '@/spreadsheet/read/refusal';
export { checkFileSize, openWorkbook } from '@/spreadsheet/read/workbook';

export * from './pricelist/choices';
export { previewImport } from './pricelist/preview';
export type * from './pricelist/preview-types';
export { MOST_ROWS } from './pricelist/read-rows';
