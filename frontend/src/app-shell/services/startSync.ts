export { startSync } from '@/logbook/sync';
