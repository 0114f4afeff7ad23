const BRAND_COLORS = {
  gradientStart: '#6A35C2',
  gradientEnd: '#0F5FAD',
  dangerFill: '#B3191F',
  onFill: '#FFFFFF',
  headerChip: 'rgba(18, 16, 43, 0.3)',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  page: '#F7F6FB',
  card: '#FFFFFF',
  field: '#F1F0F9',
  track: '#E8E7F2',
  border: '#7C79A1',
  text: '#1D1A49',
  muted: '#48456E',
  placeholder: '#5F5C85',
  primary: '#0F5FAD',
  onPrimary: '#FFFFFF',
  error: '#B3191F',
  tones: {
    info: {text: '#0B4A8A', fill: '#DEEEFC'},
    accent: {text: '#FFFFFF', fill: '#6A35C2'},
    success: {text: '#2F5200', fill: '#E6F4CF'},
    warning: {text: '#753800', fill: '#FFE9D1'},
    danger: {text: '#911218', fill: '#FEE4E4'},
    neutral: {text: '#48456E', fill: '#E8E7F2'},
  },
};

export type Colors = typeof LIGHT_COLORS;
export type Tone = keyof Colors['tones'];

export const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  page: '#12102B',
  card: '#201D42',
  field: '#2B2852',
  track: '#373463',
  border: '#9491BC',
  text: '#F4F3FC',
  muted: '#C5C3E0',
  placeholder: '#ABA8CE',
  primary: '#8FC5FA',
  onPrimary: '#12102B',
  error: '#FFA3A6',
  tones: {
    info: {text: '#BFDFFD', fill: '#173A63'},
    accent: {text: '#FFFFFF', fill: '#6A35C2'},
    success: {text: '#D5F0A8', fill: '#2A4210'},
    warning: {text: '#FFD9AD', fill: '#55300A'},
    danger: {text: '#FFC9CB', fill: '#611A22'},
    neutral: {text: '#D9D7EE', fill: '#373463'},
  },
};

/** Colour tags for medications. White text is readable on each. */
export const TAG_COLORS = {
  blue: '#0F5FAD',
  purple: '#6A35C2',
  teal: '#0B6E72',
  orange: '#A84A00',
  pink: '#B01E6E',
  green: '#3D6B00',
  red: '#B3191F',
  grey: '#5F5C85',
} as const;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radii = {cell: 8, control: 24, card: 28, pill: 999} as const;

export const sizes = {icon: 24, touchTarget: 48, control: 56} as const;

export const typography = {
  display: {fontSize: 32, lineHeight: 40, fontWeight: '700'},
  title: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
  heading: {fontSize: 20, lineHeight: 26, fontWeight: '600'},
  strong: {fontSize: 18, lineHeight: 24, fontWeight: '600'},
  body: {fontSize: 18, lineHeight: 25, fontWeight: '400'},
  label: {fontSize: 16, lineHeight: 21, fontWeight: '600'},
  caption: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  small: {fontSize: 14, lineHeight: 18, fontWeight: '500'},
} as const;
