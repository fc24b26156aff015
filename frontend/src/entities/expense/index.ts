export { categoryIcons } from './model/categoryIcons';
export { ExpenseRow } from './ui/ExpenseRow';
