/**
 * The rejection of a BibleSource's getPassage. `code` is `offline`, `timeout`,
 * `unauthorized`, `notFound`, `rateLimited`, `serverError`, `invalidResponse`,
 * or `omittedVerse` when the translation has no verse with that number.
 */
export class BibleSourceError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'BibleSourceError';
    this.code = code;
  }
}
