import {TurboModuleRegistry} from 'react-native';

import {createTopicAI as createAndroidTopicAI} from '../../services/topicAI.android';
import {createTopicAI} from '../../services/topicAI.ios';

function mockAppleModel({isAvailable = true, generateText = jest.fn()}) {
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockReturnValue({isAvailable: () => isAvailable, generateText});
}

function createTextResponse(text) {
  return jest.fn().mockResolvedValue([{type: 'text', text}]);
}

describe('on iOS', () => {
  afterEach(() => TurboModuleRegistry.get.mockRestore());

  it('returns the references that the model generated', async () => {
    mockAppleModel({
      generateText: createTextResponse('{"references": ["John 14:27"]}'),
    });

    expect(await createTopicAI().suggestReferences('peace')).toEqual([
      'John 14:27',
    ]);
  });

  it('sends the typed text as the last message, apart from the instructions', async () => {
    const generateText = createTextResponse('{"references": []}');
    mockAppleModel({generateText});

    await createTopicAI().suggestReferences('moving abroad');

    expect(generateText.mock.calls[0][0]).toEqual([
      {role: 'system', content: expect.not.stringContaining('moving abroad')},
      {role: 'user', content: 'moving abroad'},
    ]);
  });

  it('is unavailable when Apple Intelligence is off', async () => {
    mockAppleModel({isAvailable: false});

    expect(await createTopicAI().suggestReferences('peace')).toBe(
      'unavailable',
    );
  });

  it('is unavailable when the native module is absent', () => {
    jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue(null);

    expect(createTopicAI().isAvailable()).toBe(false);
  });

  it('rejects when the model refuses the request', async () => {
    mockAppleModel({
      generateText: jest.fn().mockRejectedValue(new Error('Guardrail')),
    });

    await expect(createTopicAI().suggestReferences('peace')).rejects.toThrow(
      'Guardrail',
    );
  });

  it.each(['John 14:27', '{"references": "John 14:27"}'])(
    'rejects the malformed response %j',
    async text => {
      mockAppleModel({generateText: createTextResponse(text)});

      await expect(
        createTopicAI().suggestReferences('peace'),
      ).rejects.toThrow();
    },
  );
});

it('is unavailable on Android', async () => {
  expect(await createAndroidTopicAI().suggestReferences('peace')).toBe(
    'unavailable',
  );
});
