/**
 * Rejects a whole import. `code` is a key of `importErrors` in the translations,
 * and `details` fills the placeholders of its message.
 */
export class ImportError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}
