export { photoFiles } from './files/photoFiles';
export type { PhotoSize } from './files/types';
export type { PhotoDraft } from './photoDraft';
