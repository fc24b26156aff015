export { HelpGlossaryPage } from './ui/HelpGlossaryPage';
