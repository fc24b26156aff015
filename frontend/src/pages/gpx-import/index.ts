export { GpxImportPage } from './ui/GpxImportPage';
