/** A photo as a form holds it. Its files exist already; its record is written on Save. */
export interface PhotoDraft {
  id: string;
  width: number;
  height: number;
  takenAt?: string;
  caption?: string;
}
