// Tailwind's config loads this file too, so it imports nothing.

const overPhotos = {
  photoLight: '#FFFFFF',
  photoDark: '#222222',
};

const light = {
  page: '#FFFFFF',
  tile: '#F7F7F7',
  /** Cards, sheets, dialogs and the tab bar. */
  raised: '#FFFFFF',
  main: '#222222',
  secondary: '#6A6A6A',
  divider: '#EDEDED',
  /** The rim of chips and outline buttons, whose label marks them out. */
  rim: '#DDDDDD',
  field: '#8C8C8C',
  /** Routes, pins and charts; too light for text. */
  accent: '#FF385C',
  action: '#E00B41',
  onAction: '#FFFFFF',
  selected: '#FFE4E9',
  onSelected: '#B80A36',
  good: '#E4F5F1',
  onGood: '#0B6E63',
  attention: '#FFF3DC',
  onAttention: '#8A5300',
  danger: '#FDECEA',
  onDanger: '#B3261E',
  ...overPhotos,
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#161616',
  tile: '#222222',
  raised: '#1C1C1C',
  main: '#F2F2F2',
  secondary: '#A8A8A8',
  divider: '#303030',
  rim: '#444444',
  field: '#7A7A7A',
  accent: '#FF7A93',
  action: '#FF7A93',
  onAction: '#161616',
  selected: '#40161F',
  onSelected: '#FF9DB0',
  good: '#10302C',
  onGood: '#6FD8C9',
  attention: '#382A0E',
  onAttention: '#F5C56B',
  danger: '#3F1A15',
  onDanger: '#FFB4A6',
  ...overPhotos,
};

export const palettes = { light, dark };

export const fonts = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' };

export const typeScale = {
  large: { fontSize: 26, lineHeight: 32 },
  title: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 17, lineHeight: 23 },
  body: { fontSize: 15, lineHeight: 21 },
  detail: { fontSize: 14, lineHeight: 20 },
  note: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 12, lineHeight: 16 },
  tiny: { fontSize: 11, lineHeight: 14 },
};

export const radii = { control: 12, card: 16, sheet: 24 };

export const shadow = { boxShadow: '0 2px 10px rgba(0, 0, 0, 0.08)' };

export const sizes = {
  pageMargin: 16,
  touchTarget: 44,
  tabBar: 60,
  fab: 56,
  /** The widest that a page or sheet grows on a tablet or a desk. */
  column: 640,
};
