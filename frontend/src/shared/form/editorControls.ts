export type EditorFailure =
  'storage' | 'invalid' | 'deleted' | 'locked' | 'readOnly';

/** What the frame around a form shows and calls. */
export interface EditorControls {
  isSaving: boolean;
  /** Save was refused, and a field still shows why. */
  hasErrors: boolean;
  /** How often Save was refused for invalid input. */
  refusals: number;
  failure?: EditorFailure;
  /** The form opened on input that was never saved. */
  isRecovered: boolean;
  isAskingToDiscard: boolean;
  save(): void;
  cancel(): void;
  discard(): void;
  keepEditing(): void;
  startOver(): void;
}
