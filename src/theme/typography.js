import { Platform } from 'react-native';

export const MONOSPACE_FONT = Platform.select({
  ios: 'Menlo',
  default: 'monospace',
});

// A screen title is already large; at full scale it would crowd out the content.
export const MAX_TITLE_SCALE = 1.3;
// At this scale the `title` variant is still larger than body text at 200%.
export const MAX_HEADING_SCALE = 1.5;

export const typography = {
  display: {
    fontSize: 36,
    lineHeight: 44,
    fontWeight: '700',
    letterSpacing: -0.8,
  },
  screenTitle: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  title: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  headline: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  bodyLarge: { fontSize: 17, lineHeight: 25 },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  sectionLabel: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  monospace: { fontSize: 13, lineHeight: 19, fontFamily: MONOSPACE_FONT },
};
