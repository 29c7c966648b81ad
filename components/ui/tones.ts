import type { ColorToken } from '@/constants/tokens';

export type Tone = 'primary' | 'success' | 'danger' | 'neutral';

export const TONES: Record<Tone, { foreground: ColorToken; backgroundClass: string }> = {
  primary: { foreground: 'primaryText', backgroundClass: 'bg-primary-tint' },
  success: { foreground: 'success', backgroundClass: 'bg-success-tint' },
  danger: { foreground: 'danger', backgroundClass: 'bg-danger-tint' },
  neutral: { foreground: 'textMuted', backgroundClass: 'bg-surface-muted' },
};
