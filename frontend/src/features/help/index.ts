export { helpNavigation } from './model/helpNavigation';
export { glossaryIn } from './model/glossary';
export { articleIn, articlesIn } from './model/library';
export { useHelpSearch } from './model/useHelpSearch';
export { HelpArticleScreen } from './ui/HelpArticleScreen';
export { HelpCentreScreen } from './ui/HelpCentreScreen';
export { HelpGlossaryScreen } from './ui/HelpGlossaryScreen';
