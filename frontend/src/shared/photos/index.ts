export { photoFiles } from './files/photoFiles';
export type { PhotoSize } from './files/types';
export type { PhotoDraft } from './photoDraft';
export { PhotoImage } from './ui/PhotoImage';
export { PhotosField, type PhotosFieldProps } from './ui/PhotosField';
export { PhotoViewer } from './ui/PhotoViewer';
