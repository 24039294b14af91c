// Everything that needs SheetJS is reached through this file, which the browser loads as one chunk.
export { openOds } from './ods';
export { openXls } from './xls';
