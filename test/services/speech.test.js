import Speech from '@mhpdev/react-native-speech';

import {createSpeech} from '../../services/speech';

jest.mock('@mhpdev/react-native-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  onFinish: jest.fn(),
  onStopped: jest.fn(),
  onError: jest.fn(),
}));

const subscription = {remove: jest.fn()};

function emitEvent(eventEmitter, id) {
  const [listener] = eventEmitter.mock.lastCall;
  listener({id});
}

beforeEach(() => {
  jest.resetAllMocks();
  Speech.speak.mockResolvedValue('current');
  Speech.onFinish.mockReturnValue(subscription);
  Speech.onStopped.mockReturnValue(subscription);
  Speech.onError.mockReturnValue(subscription);
});

it('resolves when the utterance finishes', async () => {
  const outcome = createSpeech().speakText('Jesus wept.');

  emitEvent(Speech.onFinish, 'current');

  await expect(outcome).resolves.toBe('finished');
});

it('resolves as stopped when it is cancelled', async () => {
  Speech.stop.mockImplementation(() => emitEvent(Speech.onStopped, 'current'));
  const speech = createSpeech();
  const outcome = speech.speakText('Jesus wept.');

  speech.stopSpeaking();

  await expect(outcome).resolves.toBe('stopped');
});

it('ignores the late event of an earlier utterance', async () => {
  const outcome = createSpeech().speakText('Jesus wept.');

  emitEvent(Speech.onStopped, 'earlier');
  emitEvent(Speech.onFinish, 'current');

  await expect(outcome).resolves.toBe('finished');
});

it('rejects when the voice fails', async () => {
  const outcome = createSpeech().speakText('Jesus wept.');

  emitEvent(Speech.onError, 'current');

  await expect(outcome).rejects.toThrow('Speech failed');
});

it('rejects when the engine refuses the utterance', async () => {
  Speech.speak.mockRejectedValue(new Error('speech_error'));

  await expect(createSpeech().speakText('Jesus wept.')).rejects.toThrow(
    'speech_error',
  );
});

it('removes its listeners when the utterance ends', async () => {
  const outcome = createSpeech().speakText('Jesus wept.');

  emitEvent(Speech.onFinish, 'current');
  await outcome;

  expect(subscription.remove).toHaveBeenCalledTimes(3);
});
