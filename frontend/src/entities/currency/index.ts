export { lastCurrency } from './model/recentCurrencies';
export { CurrencyField } from './ui/CurrencyField';
