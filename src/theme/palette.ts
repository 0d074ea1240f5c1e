export type Tone = 'neutral' | 'blue' | 'teal' | 'amber' | 'orange' | 'violet' | 'green' | 'red';

interface ToneColors {
  text: string;
  fill: string;
}

/** The same in both themes. The header and the scanner are always dark. */
const FIXED_COLORS = {
  primary: '#E31E24',
  success: '#2E7D32',
  destructive: '#C62828',
  onFill: '#FFFFFF',
  onHeaderSecondary: '#C5D0DE',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  scannerBackground: '#11161D',
  scannerScrim: 'rgba(6, 10, 16, 0.62)',
  scannerControl: 'rgba(6, 10, 16, 0.72)',
  scannerOutline: 'rgba(255, 255, 255, 0.4)',
  scannerLine: '#22E584',
  scannerSuccess: 'rgba(27, 110, 48, 0.78)',
  scannerRepeat: 'rgba(138, 82, 0, 0.8)',
  repeat: '#8A5200',
  plateBand: '#1A3C8F',
  plateFill: '#FFFFFF',
  plateText: '#0F1923',
};

export const lightPalette = {
  ...FIXED_COLORS,
  background: '#F0F2F8',
  surface: '#FFFFFF',
  inputBackground: '#FBFCFE',
  headerBackground: '#0F1923',
  textPrimary: '#0F1923',
  textSecondary: '#4B5563',
  textTertiary: '#5F6B7A',
  textIdentifier: '#1A3C8F',
  divider: '#E6EAF1',
  outline: '#7C8798',
  skeleton: '#DFE4EE',
  primaryContainer: '#FFF3F3',
  onPrimaryContainer: '#B91219',
  tones: {
    neutral: { text: '#5C6873', fill: '#EEF1F4' },
    blue: { text: '#28609B', fill: '#E3EDF9' },
    teal: { text: '#0F766E', fill: '#CCFBF1' },
    amber: { text: '#8A5200', fill: '#FFF4D6' },
    orange: { text: '#9A3412', fill: '#FFF7ED' },
    violet: { text: '#6D28D9', fill: '#F3F0FF' },
    green: { text: '#166534', fill: '#E3F5E9' },
    red: { text: '#C62828', fill: '#FDECEA' },
  } satisfies Record<Tone, ToneColors>,
};

export type Palette = typeof lightPalette;
export type ColorName = Exclude<keyof Palette, 'tones'>;

export const darkPalette: Palette = {
  ...FIXED_COLORS,
  background: '#09111B',
  surface: '#151F2C',
  inputBackground: '#0F1A27',
  headerBackground: '#151F2C',
  textPrimary: '#F5F7FB',
  textSecondary: '#C5D0DE',
  textTertiary: '#AAB7C8',
  textIdentifier: '#8FB3FF',
  divider: '#273649',
  outline: '#64748B',
  skeleton: '#22303F',
  primaryContainer: '#321B22',
  onPrimaryContainer: '#FF6267',
  tones: {
    neutral: { text: '#C5D0DE', fill: '#22303F' },
    blue: { text: '#8FB3FF', fill: '#1B2C49' },
    teal: { text: '#5EEAD4', fill: '#11362F' },
    amber: { text: '#E2C360', fill: '#382C15' },
    orange: { text: '#FDBA74', fill: '#382417' },
    violet: { text: '#C4B5FD', fill: '#292043' },
    green: { text: '#34D399', fill: '#123329' },
    red: { text: '#FF6267', fill: '#321B22' },
  },
};
