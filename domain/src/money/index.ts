export * from './currencies.ts';
export * from './hundredths.ts';
export * from './typedNumber.ts';
