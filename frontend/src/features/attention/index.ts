export { AttentionList } from './ui/AttentionList';
