/** Joins `lineTexts` for an excerpt, with a dot after a line that has no punctuation. */
export function joinTextLines(lineTexts) {
  return lineTexts
    .map(lineText => lineText.trim())
    .filter(Boolean)
    .join('\n')
    .replace(/([.,;:!?…”"])\n/g, '$1 ')
    .replace(/\n/g, ' · ');
}
