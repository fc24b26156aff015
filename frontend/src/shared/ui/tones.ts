import type { ColorName } from '@/shared/theme';

/** The colour of text and icons in each tone. */
export const toneColors = {
  main: 'main',
  secondary: 'secondary',
  action: 'action',
  onAction: 'onAction',
  inverse: 'page',
  selected: 'onSelected',
  good: 'onGood',
  attention: 'onAttention',
  danger: 'onDanger',
  photoLight: 'photoLight',
  photoDark: 'photoDark',
} satisfies Record<string, ColorName>;

export type Tone = keyof typeof toneColors;

/** Tinted backgrounds, each with the tone that is legible on it. */
export const fills = {
  neutral: { className: 'bg-tile', tone: 'main' },
  selected: { className: 'bg-selected', tone: 'selected' },
  good: { className: 'bg-good', tone: 'good' },
  attention: { className: 'bg-attention', tone: 'attention' },
  danger: { className: 'bg-danger', tone: 'danger' },
  onPhoto: { className: 'bg-photo-light', tone: 'photoDark' },
  onPhotoDark: { className: 'bg-photo-dark', tone: 'photoLight' },
} satisfies Record<string, { className: string; tone: Tone }>;

export type Fill = keyof typeof fills;
