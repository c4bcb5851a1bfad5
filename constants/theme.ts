const light = {
  page: '#f8fafc',
  card: '#ffffff',
  border: '#e2e8f0',
  inputBorder: '#cbd5e1',
  text: '#1e293b',
  muted: '#5b6b82',
  /** Under `onSolid` text. */
  solid: '#2563eb',
  onSolid: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.5)',
  /** For icons, bars and tints. */
  fill: {
    primary: '#3b82f6',
    secondary: '#8b5cf6',
    success: '#10b981',
    warning: '#f59e0b',
    danger: '#ef4444',
    info: '#06b6d4',
    pink: '#ec4899',
    neutral: '#64748b',
  },
  /** The same hues, deep enough to read as text on a card or on their own tint. */
  ink: {
    primary: '#1d4ed8',
    secondary: '#6d28d9',
    success: '#046c4e',
    warning: '#92400e',
    danger: '#b91c1c',
    info: '#0e6a84',
    pink: '#be185d',
    neutral: '#475569',
  },
};

export type Colors = typeof light;
export type Tone = keyof Colors['fill'];

const brightHues: Colors['fill'] = {
  primary: '#60a5fa',
  secondary: '#a78bfa',
  success: '#34d399',
  warning: '#fbbf24',
  danger: '#f87171',
  info: '#22d3ee',
  pink: '#f472b6',
  neutral: '#94a3b8',
};

const dark: Colors = {
  page: '#0f172a',
  card: '#1e293b',
  border: '#334155',
  inputBorder: '#475569',
  text: '#f1f5f9',
  muted: '#a3b1c4',
  solid: '#60a5fa',
  onSolid: '#0f172a',
  scrim: light.scrim,
  fill: brightHues,
  ink: { ...brightHues, secondary: '#c4b5fd', danger: '#fca5a5', neutral: '#cbd5e1' },
};

export const palettes = { light, dark };

/** A colour at 10%. */
export const tint = (color: string) => `${color}1a`;

/** Diagonal, and deep enough for `onGradient` text in either theme. */
export const gradients = {
  indigo: ['#4f46e5', '#7c3aed'],
  primary: ['#2563eb', '#1e40af'],
  secondary: ['#7c3aed', '#5b21b6'],
  success: ['#047857', '#065f46'],
  warning: ['#b45309', '#92400e'],
  danger: ['#dc2626', '#991b1b'],
  info: ['#0e7490', '#155e75'],
  pink: ['#be185d', '#9d174d'],
  neutral: ['#475569', '#334155'],
} as const;
export const onGradient = '#ffffff';

export const fonts = { regular: 'Inter-Regular', semibold: 'Inter-SemiBold', bold: 'Inter-Bold' };
export const radius = { badge: 8, control: 12, card: 16, sheet: 20 };
export const gutter = 16;
export const touchSize = 44;
/** From this width the tabs become a side bar and lists become tables. */
export const deskWidth = 900;
/** The width of a form or of running text on a wide screen. */
export const narrowWidth = 720;
