import type { Position } from '@camper/domain/geo';

export interface MapPin extends Position {
  id: string;
  title: string;
  /** A second style, for suggestions or places of another sort. */
  isMuted?: boolean;
}

export interface MapColors {
  water: string;
  land: string;
  border: string;
  accent: string;
  muted: string;
  surface: string;
  text: string;
}

export interface MapAppearance {
  colors: MapColors;
  isDark: boolean;
  language: string;
  /** The spoken name of a group of pins; its count follows. */
  groupLabel: string;
  /** Absent until the user switches the street map on. */
  tileUrl?: string;
}

export interface MapContent {
  pins: readonly MapPin[];
  lines: readonly (readonly Position[])[];
  selectedPinId?: string;
  /** Whether a press on a pin goes to the app; otherwise it shows the title. */
  reportsPinPress: boolean;
  /** What to look at while there are neither pins nor lines. */
  near?: Position;
}

export type ToPage =
  | ({ type: 'appearance' } & MapAppearance)
  | ({ type: 'content' } & MapContent)
  | { type: 'zoom'; by: 1 | -1 }
  | { type: 'showAll' };

export type FromPage =
  | { type: 'ready' }
  | { type: 'pinPress'; id: string }
  | { type: 'mapPress'; position: Position };
