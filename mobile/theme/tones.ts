import type { ColorToken } from './tokens';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'muted', background: 'surface' },
  info: { foreground: 'info', background: 'infoSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};
