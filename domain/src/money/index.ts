export * from './hundredths.ts';
