export type { Workbook } from '@/spreadsheet/read/cells';
export { LIMITS, Refusal } from '@/spreadsheet/read/refusal';
export { checkFileSize } from '@/spreadsheet/read/workbook';

export { openSpreadsheet as openWorkbook } from './formats/file-kind';
export * from './pricelist/choices';
export { previewImport } from './pricelist/preview';
export type * from './pricelist/preview-types';
export { recall, remember } from './pricelist/remembered';
export { MILLILITRE } from './pricelist/unit-resolver';
