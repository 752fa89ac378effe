export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 18 } as const;

export const radius = { badge: 4, control: 7, card: 12, round: 999 } as const;

export const size = {
  /** A whole point: platform hairlines vanish on some screens. */
  border: 1,
  touch: 44,
  header: 56,
  tab: 52,
  gutter: 2,
  readable: 640,
} as const;

/** How far text follows the system's size. Bars and the dark pages cannot scroll, so they stop early. */
export const textScale = { most: 2, inBars: 1.3 } as const;

export const motion = { changeMs: 140, enterMs: 280, holdMs: 220, statusMs: 6000 } as const;

export const fonts = { regular: "InstrumentSans-Regular", strong: "InstrumentSans-SemiBold" };

export const typeScale = {
  hero: { fontFamily: fonts.strong, fontSize: 27, lineHeight: 31, letterSpacing: -0.54 },
  title: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  reading: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 28 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: fonts.strong,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.66,
    textTransform: "uppercase",
  },
} as const;

export type TextVariant = keyof typeof typeScale;
