import type {ColorToken} from './palette';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'error';

interface ToneStyle {
  backgroundClassName: string;
  textClassName: string;
  iconColor: ColorToken;
}

/** A subtle background and the text colour that is readable on it. */
export const TONE_STYLES: Record<Tone, ToneStyle> = {
  neutral: {
    backgroundClassName: 'bg-control',
    textClassName: 'text-foregroundMuted',
    iconColor: 'foregroundMuted',
  },
  brand: {
    backgroundClassName: 'bg-brandSubtle',
    textClassName: 'text-brandText',
    iconColor: 'brandText',
  },
  success: {
    backgroundClassName: 'bg-successSubtle',
    textClassName: 'text-success',
    iconColor: 'success',
  },
  warning: {
    backgroundClassName: 'bg-warningSubtle',
    textClassName: 'text-warning',
    iconColor: 'warning',
  },
  error: {
    backgroundClassName: 'bg-errorSubtle',
    textClassName: 'text-error',
    iconColor: 'error',
  },
};
