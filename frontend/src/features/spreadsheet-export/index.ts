export { useSpreadsheetExport } from './model/useSpreadsheetExport';
