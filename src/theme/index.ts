import type { TextStyle } from 'react-native';

export const colors = {
  primary50: '#eff6ff',
  primary100: '#dbeafe',
  primary600: '#2563eb',
  primary700: '#1d4ed8',
  primary900: '#1e3a8a',
  text: '#111827',
  textSecondary: '#4b5563',
  textPlaceholder: '#636b78',
  textInverse: '#ffffff',
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceVariant: '#f3f4f6',
  divider: '#e5e7eb',
  inputBorder: '#d1d5db',
  iconMuted: '#6b7280',
  answer: '#1f2937',
  answerPressed: '#4b5563',
  success: '#15803d',
  successDark: '#14532d',
  successChart: '#22c55e',
  danger: '#b91c1c',
  dangerDark: '#7f1d1d',
  viewfinder: '#0f172a',
  scrim: 'rgba(15, 23, 42, 0.6)',
  highlight: 'rgba(255, 255, 255, 0.15)',
  highlightPressed: 'rgba(255, 255, 255, 0.27)',
  transparent: 'transparent',
} as const;

/** Green, red and amber only ever mean a status, and always come with an icon or a word. */
export const tones = {
  neutral: { foreground: '#374151', background: '#edeff3' },
  info: { foreground: '#1e40af', background: colors.primary100 },
  success: { foreground: '#166534', background: '#dcfce7' },
  warning: { foreground: '#92400e', background: '#fef3c7' },
  danger: { foreground: '#991b1b', background: '#fee2e2' },
} as const;

export type Tone = keyof typeof tones;

export const gradients = {
  neutral: [colors.answer, colors.textSecondary],
  info: [colors.primary900, colors.primary700, colors.primary600],
  success: [colors.successDark, colors.success],
  warning: ['#713f12', '#a16207'],
  danger: [colors.dangerDark, colors.danger],
} as const satisfies Record<Tone, readonly string[]>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  badge: 8,
  input: 12,
  button: 14,
  card: 16,
  answer: 22,
  header: 32,
  full: 999,
} as const;

export const heights = {
  target: 48,
  input: 52,
  button: 56,
  mainAction: 72,
  answer: 132,
  compactAnswer: 96,
} as const;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.08), 0 0 0 1px rgba(15, 23, 42, 0.04)',
  raised: '0 6px 14px rgba(15, 23, 42, 0.16)',
  primary: '0 6px 14px rgba(29, 78, 216, 0.24)',
  focus: `0 0 0 3px ${colors.primary100}`,
  invalidFocus: `0 0 0 3px ${tones.danger.background}`,
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

/** Limits text in the title bar, in buttons and in filters, which do not scroll out of the way. */
export const MAXIMUM_CONTROL_FONT_SCALE = 1.5;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  action: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  actionLarge: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 26 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  notice: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
