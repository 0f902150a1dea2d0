// A tone is a pair of tokens: `<tone>` for text and icons, `<tone>Tint` for the fill behind them.
const SHARED_COLORS = {
  onGradient: '#FFFFFF',
  onGradientMuted: '#E6F5F2',
  onGradientTint: 'rgba(255, 255, 255, 0.14)',
  brand: '#0F766E',
  inRangeFill: '#10B981',
  discussFill: '#818CF8',
  outsideFill: '#FB923C',
  unknownFill: '#9CA3AF',
  backdrop: '#000000',
  paper: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#F9FAFB',
  card: '#FFFFFF',
  line: '#E5E7EB',
  segmentTrack: '#F3F4F6',
  segmentThumb: '#FFFFFF',
  foreground: '#111827',
  muted: '#4B5563',
  primary: '#0F766E',
  primaryTint: '#E6F5F2',
  onPrimary: '#FFFFFF',
  inRange: '#047857',
  inRangeTint: '#D1FAE5',
  rangeBand: '#A7F3D0',
  outside: '#9A3412',
  outsideTint: '#FFEDD5',
  discuss: '#4338CA',
  discussTint: '#E0E7FF',
  neutral: '#4B5563',
  neutralTint: '#F3F4F6',
  cycle: '#BE185D',
  cycleTint: '#FCE7F3',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  onDanger: '#FFFFFF',
};

export const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#111827',
  card: '#1F2937',
  line: '#374151',
  segmentTrack: '#080D17',
  segmentThumb: '#374151',
  foreground: '#F9FAFB',
  muted: '#B6BDC8',
  primary: '#5EEAD4',
  primaryTint: '#134E4A',
  onPrimary: '#042F2E',
  inRange: '#6EE7B7',
  inRangeTint: '#064E3B',
  rangeBand: '#0B6B50',
  outside: '#FDBA74',
  outsideTint: '#5A2A10',
  discuss: '#C7D2FE',
  discussTint: '#312E81',
  neutral: '#D1D5DB',
  neutralTint: '#374151',
  cycle: '#F9A8D4',
  cycleTint: '#6B1A3C',
  danger: '#FCA5A5',
  dangerTint: '#5F1D1D',
  onDanger: '#450A0A',
};

export const GRADIENTS = {
  brand: ['#075D56', '#0F8074'],
  rose: ['#9F1239', '#CE3157'],
  blue: ['#1E40AF', '#2E66DD'],
  violet: ['#4C1D95', '#7445D6'],
};

// One family per weight: Android does not select a weight within an asset font.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

const defineType = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const TYPOGRAPHY = {
  display: defineType(FONTS.bold, 34, 40, -0.7),
  title: defineType(FONTS.bold, 28, 34, -0.5),
  heading: defineType(FONTS.bold, 20, 26, -0.3),
  section: defineType(FONTS.semibold, 17, 22),
  value: defineType(FONTS.bold, 17, 22),
  button: defineType(FONTS.semibold, 16, 22),
  body: defineType(FONTS.regular, 15, 22),
  bodyStrong: defineType(FONTS.semibold, 15, 22),
  link: defineType(FONTS.semibold, 14, 20),
  note: defineType(FONTS.regular, 14, 20),
  caption: defineType(FONTS.regular, 13, 18),
  captionStrong: defineType(FONTS.semibold, 13, 18),
  label: defineType(FONTS.semibold, 12, 16),
  axis: defineType(FONTS.regular, 12, 16),
};

export const SHADOWS = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.12)',
  floating: '0 10px 28px rgba(0, 0, 0, 0.25)',
  tabBar: '0 -2px 10px rgba(0, 0, 0, 0.08)',
};
