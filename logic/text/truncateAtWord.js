/** Shortens `text` to about `maxLength` characters, ending at a word with an ellipsis. */
export function truncateAtWord(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text.slice(0, maxLength).replace(/[,;:.]?\s+\S*$/, '')}…`;
}
