// Android's TextToSpeech.getMaxSpeechInputLength().
const MAX_INPUT_LENGTH = 4000;
const MILLISECONDS_PER_CHARACTER = 60;

/** Records `spokenTexts` and takes as long as a voice would, in silence. */
export function createFakeSpeech({isFailing = false} = {}) {
  const spokenTexts = [];
  let endUtterance = null;

  async function speakText(text) {
    if (isFailing || text.length > MAX_INPUT_LENGTH) {
      throw new Error(`Speech failed for text of length ${text.length}`);
    }
    spokenTexts.push(text);
    return new Promise(resolve => {
      const duration = text.length * MILLISECONDS_PER_CHARACTER;
      const timeoutId = setTimeout(resolve, duration, 'finished');
      endUtterance = outcome => {
        clearTimeout(timeoutId);
        resolve(outcome);
      };
    });
  }

  return {
    spokenTexts,
    speakText,
    stopSpeaking: async () => endUtterance?.('stopped'),
    finishUtterance: async () => endUtterance?.('finished'),
  };
}
