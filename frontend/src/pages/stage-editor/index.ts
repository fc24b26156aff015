export { StageEditorPage } from './ui/StageEditorPage';
