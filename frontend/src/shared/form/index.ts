export type { EditorControls } from './editorControls';
export { type Deletion, EditorFrame } from './EditorFrame';
export * from './fields';
export { blankOr, typed } from './schemas';
export { type Binding, useField } from './useField';
export { FormPhotos } from './FormPhotos';
