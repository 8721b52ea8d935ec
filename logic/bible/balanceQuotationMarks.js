/**
 * A passage often starts or ends inside a speech. For display on its own, this
 * adds the double quotation marks that lie outside it.
 */
export function balanceQuotationMarks(text) {
  const marks = text.match(/[“”]/g) ?? [];
  const prefix = marks[0] === '”' ? '“' : '';
  const suffix = marks[marks.length - 1] === '“' ? '”' : '';
  return prefix + text + suffix;
}
