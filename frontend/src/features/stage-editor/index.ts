export {
  linkableTracks,
  type StageContext,
  stageFormSchema,
  toStageFields,
  toStageValues,
} from './model/stageForm';
export { StageEditorScreen } from './ui/StageEditorScreen';
