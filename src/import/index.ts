export type { Workbook } from '@/spreadsheet/read/cells';
export { createPace } from '@/spreadsheet/read/pace';
export { LIMITS, Refusal, type RefusalCode } from '@/spreadsheet/read/refusal';
export { checkFileSize, openWorkbook } from '@/spreadsheet/read/workbook';

export * from './choices';
export { previewImport } from './preview';
export type * from './preview-types';
export { MOST_ROWS } from './read-rows';
