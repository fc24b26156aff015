export * from './yearTotals.ts';
