export { ExpenseEditorPage } from './ui/ExpenseEditorPage';
