export * from './filter.ts';
export * from './listItems.ts';
