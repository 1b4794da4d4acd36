import { Platform } from 'react-native';

export const palette = {
  red: '#DC2626',
  redPressed: '#B91C1C',
  redTint: '#FEF2F2',
  charcoal: '#374151',
  charcoalPressed: '#1F2937',
  link: '#1E40AF',
  linkTint: '#EFF6FF',
  green: '#166534',
  greenTint: '#DCFCE7',
  amber: '#92400E',
  amberTint: '#FEF3C7',
  page: '#F8FAFC',
  white: '#FFFFFF',
  text: '#111827',
  quiet: '#6B7280',
  border: '#D1D5DB',
  line: '#E5E7EB',
  faint: '#F3F4F6',
  disabled: '#9CA3AF',
  scrim: 'rgba(17, 24, 39, 0.6)',
};

/** Text and ground for notices and pills. */
export const tones = {
  plain: { color: palette.charcoal, backgroundColor: palette.faint },
  info: { color: palette.link, backgroundColor: palette.linkTint },
  good: { color: palette.green, backgroundColor: palette.greenTint },
  waiting: { color: palette.amber, backgroundColor: palette.amberTint },
  bad: { color: palette.redPressed, backgroundColor: palette.redTint },
};

export const space = { tiny: 4, small: 8, medium: 16, large: 24, huge: 32 };
export const corners = { control: 8, card: 12, signIn: 16, round: 999 };
export const typeScale = {
  caption: 12,
  small: 14,
  body: 16,
  lead: 18,
  title: 20,
  large: 24,
  hero: 32,
};

// On the web the weight is named apart, so that the system's font has it too until Roboto arrives.
const font = (fontFamily, fontWeight) =>
  Platform.select({
    web: { fontFamily: 'Roboto, system-ui, sans-serif', fontWeight },
    default: { fontFamily },
  });
export const fonts = {
  regular: font('Roboto-Regular', '400'),
  medium: font('Roboto-Medium', '500'),
  bold: font('Roboto-Bold', '700'),
};

export const TOUCH_TARGET = 44;
export const DOUBLE_TAP_MS = 400;
export const softShadow = { boxShadow: '0 1px 4px rgba(17, 24, 39, 0.12)' };

/** On wide screens the app is a centred column. */
export const column = { width: '100%', maxWidth: 640, alignSelf: 'center' };
