// The phone's Hermes has TextEncoder, which htmlparser2 calls as it loads. The
// older command-line VM does not.
globalThis.TextEncoder ??= class TextEncoder {
  encode(text) {
    const byteText = unescape(encodeURIComponent(text));
    return Uint8Array.from(byteText, character => character.charCodeAt(0));
  }
};
