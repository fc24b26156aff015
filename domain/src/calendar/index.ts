export * from './writeCalendar.ts';
