import Speech from '@mhpdev/react-native-speech';

// Listen is an explicit request, so it plays with the iOS silent switch on.
const VOICE_OPTIONS = {language: 'en-US', silentMode: 'ignore'};

/** Resolves to `finished` or `stopped` when the utterance ends. */
function speakText(text) {
  const subscriptions = [];
  const outcome = new Promise((resolve, reject) => {
    // Android can emit an event before `speak` resolves to the utterance id.
    const createListener = settle => event =>
      pendingId.then(id => id === event.id && settle(), reject);
    const rejectUtterance = () =>
      reject(new Error(`Speech failed for text of length ${text.length}`));

    subscriptions.push(
      Speech.onFinish(createListener(() => resolve('finished'))),
      Speech.onStopped(createListener(() => resolve('stopped'))),
      Speech.onError(createListener(rejectUtterance)),
    );
    const pendingId = Speech.speak(text, VOICE_OPTIONS);
    pendingId.catch(reject);
  });
  return outcome.finally(() =>
    subscriptions.forEach(subscription => subscription.remove()),
  );
}

export function createSpeech() {
  return {speakText, stopSpeaking: () => Speech.stop()};
}
