/** Every text color has a contrast of at least 4.5:1 on the fills that it is paired with. */
export const colors = {
  page: '#FFFFFF',
  surface: '#F4F4F4',
  border: '#F2F2F2',
  divider: '#E2E2E2',
  ink: '#070707',
  muted: '#636A77',
  inverse: '#FFFFFF',

  accent: '#00A896',
  accentSoft: '#E6FFFB',
  accentActive: '#2AAD7A',
  /** The only accent that is dark enough for text, or behind white text. */
  accentStrong: '#007F62',
  gradientStart: '#007F8C',
  gradientEnd: '#1B8442',

  primary: '#353535',
  cancel: '#D9D9D9',
  disabled: '#9CA3AF',

  info: '#223FFF',
  infoSoft: '#CDEEFF',
  success: '#2E7D32',
  successSoft: '#EDF7EE',
  warning: '#7A5200',
  warningSoft: '#FFF5BD',
  danger: '#BE0003',
  dangerSoft: '#FFDEDE',

  tabBar: '#21202B',
  darkPage: '#121212',
  darkCard: '#1E1E1E',
  darkMuted: '#C2C2CC',
  skeleton: '#F3F3F3',
  skeletonHighlight: '#E8E8E8',
} as const;

export type ColorToken = keyof typeof colors;

/** In points. */
export const sizes = { gutter: 24, touch: 48, control: 50 } as const;

/** In points. A `control` radius gives a pill that keeps its corners when its text wraps. */
export const radii = { badge: 8, card: 12, dialog: 16, control: 25 } as const;

/** Each weight is its own family, because Android ignores `fontWeight` for a font that is loaded at runtime. */
export const fontFamilies = {
  regular: 'Rubik_400Regular',
  medium: 'Rubik_500Medium',
  semibold: 'Rubik_600SemiBold',
  bold: 'Rubik_700Bold',
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)' },
} as const;
