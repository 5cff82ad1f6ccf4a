import type { TextColor } from './Text';

export type Tone = 'neutral' | 'positive' | 'warning' | 'danger' | 'info';

export const TONES: Record<Tone, { color: TextColor; backgroundClass: string }> = {
  neutral: { color: 'secondary', backgroundClass: 'bg-raised' },
  positive: { color: 'positive', backgroundClass: 'bg-positive-soft' },
  warning: { color: 'warning', backgroundClass: 'bg-warning-soft' },
  danger: { color: 'danger', backgroundClass: 'bg-danger-soft' },
  info: { color: 'info', backgroundClass: 'bg-info-soft' },
};
