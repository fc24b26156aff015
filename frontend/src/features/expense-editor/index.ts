export {
  expenseFormSchema,
  toExpenseFields,
  toExpenseValues,
} from './model/expenseForm';
export type { ExpenseContext } from './model/expenseForm';
export { ExpenseEditorScreen } from './ui/ExpenseEditorScreen';
