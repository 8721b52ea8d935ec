/** A regular expression source for a well-known abbreviation, as in `NASB95`. */
export const TRANSLATION_ABBREVIATION =
  '(?:AMP|ASV|BSB|CEB|CEV|CSB|ESV|GNT|HCSB|KJV|LSB|MSG|NABRE|NASB|NET|NIRV|NIV|NKJV|NLT|NRSV|RSV|TLB|WEB)(?:\\d{2,4})?';

const ABBREVIATION_ONLY = new RegExp(`^${TRANSLATION_ABBREVIATION}$`);
const ABBREVIATIONS_BY_TITLE = new Map([
  ['CHRISTIAN STANDARD BIBLE', 'CSB'],
  ['ENGLISH STANDARD VERSION', 'ESV'],
  ['KING JAMES', 'KJV'],
  ['KING JAMES VERSION', 'KJV'],
  ['NEW AMERICAN STANDARD BIBLE', 'NASB'],
  ['NEW AMERICAN STANDARD BIBLE 1995', 'NASB1995'],
  ['NEW INTERNATIONAL VERSION', 'NIV'],
  ['NEW KING JAMES VERSION', 'NKJV'],
  ['NEW LIVING TRANSLATION', 'NLT'],
  ['WORLD ENGLISH BIBLE', 'WEB'],
]);

/** Returns the abbreviation of the well-known translation `text`, or null. */
export function parseTranslationName(text) {
  const name = text.normalize('NFKC').toUpperCase().replace(/[.()]/g, '');
  return ABBREVIATION_ONLY.test(name)
    ? name
    : (ABBREVIATIONS_BY_TITLE.get(name) ?? null);
}

export function isTranslationName(text) {
  return parseTranslationName(text) !== null;
}
