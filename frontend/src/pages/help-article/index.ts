export { HelpArticlePage } from './ui/HelpArticlePage';
