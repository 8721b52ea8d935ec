/** Returns a passage's reference with its translation: `John 3:16 · WEB`. */
export function formatCitation({reference, translation}) {
  return `${reference} · ${translation}`;
}
