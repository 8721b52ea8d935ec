// Android selects a bundled font by file name, so each weight is its own family.
export const FONT_FAMILIES = {
  serif: 'Literata-Regular',
  serifItalic: 'Literata-Italic',
  serifSemiBold: 'Literata-SemiBold',
};

const serif = {fontFamily: FONT_FAMILIES.serif};
const serifSemiBold = {fontFamily: FONT_FAMILIES.serifSemiBold};
const semiBold = {fontWeight: '600'};

export const TEXT_STYLES = {
  display: {...serifSemiBold, fontSize: 44, lineHeight: 56},
  title: {...serifSemiBold, fontSize: 30, lineHeight: 38},
  headline: {...serifSemiBold, fontSize: 22, lineHeight: 29},
  section: {...serifSemiBold, fontSize: 19, lineHeight: 26},
  // Body text under a heading, which stays the larger of the two at every size.
  subtitle: {fontSize: 16, lineHeight: 23},
  hero: {...serif, fontSize: 26, lineHeight: 36},
  heroLong: {...serif, fontSize: 20, lineHeight: 30},
  reading: {...serif, fontSize: 18, lineHeight: 28},
  excerpt: {...serif, fontSize: 16, lineHeight: 23},
  body: {fontSize: 16, lineHeight: 23},
  bodyStrong: {...semiBold, fontSize: 16, lineHeight: 23},
  reference: {...semiBold, fontSize: 16, lineHeight: 23},
  translation: {fontWeight: '400', fontSize: 13, lineHeight: 23},
  query: {fontSize: 16, lineHeight: 23},
  queryLong: {fontSize: 16, lineHeight: 23},
  barTitle: {...semiBold, fontSize: 17, lineHeight: 23},
  label: {...semiBold, fontSize: 14, lineHeight: 20},
  caption: {fontSize: 13, lineHeight: 19},
  captionStrong: {...semiBold, fontSize: 13, lineHeight: 19},
  smallLabel: {fontWeight: '500', fontSize: 12, lineHeight: 16},
  tabLabel: {fontWeight: '500', fontSize: 11, lineHeight: 16},
  overline: {
    ...semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  // For a cell of a fixed grid: a calendar day, an initial inside a ring.
  gridLabel: {...semiBold, fontSize: 15, lineHeight: 20},
};

// As in the system's text styles, large text grows less than body text, so that
// a long word still fits a line. Bars and fixed grids neither scroll nor widen.
export const MAX_FONT_SCALES = {
  display: 1.4,
  title: 1.8,
  headline: 2,
  section: 2.3,
  subtitle: 2.4,
  hero: 1.7,
  heroLong: 2.1,
  reading: 2.3,
  excerpt: 2.6,
  reference: 2.3,
  translation: 2.3,
  query: 2.2,
  queryLong: 1.45,
  barTitle: 1.5,
  tabLabel: 1.25,
  gridLabel: 1.5,
};
