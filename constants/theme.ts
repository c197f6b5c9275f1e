import type { TextStyle } from 'react-native';

const onDarkGreen = {
  lead: '#0F4A2F',
  onLead: '#FFFFFF',
  leadLabel: '#B7D3C6',
  leadBar: '#5FD08A',
  leadTrack: 'rgba(255, 255, 255, 0.18)',
  night: '#0B1F12',
  nightBorder: 'rgba(74, 222, 128, 0.2)',
  nightFill: '#1D3325',
  nightDanger: '#FCA5A5',
  nightWarning: '#FCD34D',
  scrim: 'rgba(0, 0, 0, 0.7)',
  redNode: '#C62828',
  blackNode: '#111827',
  clear: 'transparent',
};

const light = {
  ...onDarkGreen,
  page: '#F5F6F8',
  card: '#FFFFFF',
  hairline: '#E5E7EB',
  text: '#111827',
  secondary: '#4B5563',
  outline: '#7B8492',
  main: '#0F4A2F',
  onMain: '#FFFFFF',
  mainTint: '#E6F4EC',
  right: '#15803D',
  rightTint: '#F0FDF4',
  wrong: '#B91C1C',
  wrongTint: '#FEF2F2',
  flagged: '#92400E',
  flaggedTint: '#FEF3C7',
  highlight: '#C26A05',
  neutralTint: '#EDEFF2',
  codeTint: 'rgba(17, 24, 39, 0.06)',
  heat0: '#FCA5A5',
  heat1: '#FDBA74',
  heat2: '#FDE68A',
  heat3: '#BBF7D0',
  heat4: '#5FD08A',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...onDarkGreen,
  page: '#151718',
  card: '#1F2325',
  hairline: '#2E3438',
  text: '#ECEDEE',
  secondary: '#9BA1A6',
  outline: '#7C858C',
  main: '#5FD08A',
  onMain: '#0B1F12',
  mainTint: '#12291B',
  right: '#4ADE80',
  rightTint: '#12291B',
  wrong: '#FCA5A5',
  wrongTint: '#331A1A',
  flagged: '#FCD34D',
  flaggedTint: '#332810',
  highlight: '#FCD34D',
  neutralTint: '#2A2F32',
  codeTint: 'rgba(255, 255, 255, 0.09)',
  heat0: '#8F2424',
  heat1: '#8A4414',
  heat2: '#6B5A12',
  heat3: '#2B5A38',
  heat4: '#13733A',
};

export const palettes = { light, dark };

/** Weakest to strongest. The text colour is readable on every one. */
export const heatScale = ['heat0', 'heat1', 'heat2', 'heat3', 'heat4'] as const;

/** An ink with the tint that it stands on. */
export const tones = {
  main: { ink: 'main', tint: 'mainTint' },
  right: { ink: 'right', tint: 'rightTint' },
  wrong: { ink: 'wrong', tint: 'wrongTint' },
  flagged: { ink: 'flagged', tint: 'flaggedTint' },
  neutral: { ink: 'secondary', tint: 'neutralTint' },
} as const satisfies Record<string, { ink: ColorName; tint: ColorName }>;
export type Tone = keyof typeof tones;

export const fonts = { mono: 'IBMPlexMono', icons: 'TreesIcons' };

export const space = { xs: 4, sm: 8, row: 10, md: 12, lg: 16, gutter: 20, xl: 24 };
export const radius = { badge: 8, tile: 10, button: 12, row: 16, card: 18, dialog: 24, round: 999 };
export const size = {
  target: 44,
  button: 50,
  tile: 36,
  bar: 6,
  tabBar: 60,
  column: 640,
  dialog: 380,
};
export const cardShadow = '0 1px 8px rgba(15, 23, 42, 0.04)';

/** Beyond this text scale, things that stand side by side are stacked. */
export const LARGE_TEXT_SCALE = 1.3;

export interface TextVariant extends TextStyle {
  fontSize: number;
  lineHeight: number;
}

export const textVariants = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.5 },
  figure: { fontSize: 30, lineHeight: 36, fontWeight: '800', letterSpacing: -0.5 },
  heading: { fontSize: 21, lineHeight: 27, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 22, fontWeight: '700', letterSpacing: -0.2 },
  stem: { fontSize: 17, lineHeight: 25 },
  body: { fontSize: 16, lineHeight: 24 },
  button: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  rowTitle: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  note: { fontSize: 14, lineHeight: 20 },
  small: { fontSize: 13, lineHeight: 18 },
  eyebrow: { fontSize: 12, lineHeight: 16, fontWeight: '600', letterSpacing: 0.2 },
  caption: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
  tiny: { fontSize: 11, lineHeight: 13 },
} as const satisfies Record<string, TextVariant>;
export type TextVariantName = keyof typeof textVariants;

export const codeSize = { least: 12, most: 14, lineHeight: 1.5, inline: 0.92 };
