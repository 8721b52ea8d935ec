import {TurboModuleRegistry} from 'react-native';
import * as v from 'valibot';

const INSTRUCTIONS =
  'The user names a topic, a feeling or a situation. Suggest Bible passages ' +
  'of one to three verses that speak to it and are good to memorize. Give ' +
  'references only, such as "Philippians 4:6-7", never the verse text.';

const GENERATION_SCHEMA = {
  title: 'BibleReferences',
  type: 'object',
  required: ['references'],
  properties: {
    references: {
      type: 'array',
      description: 'Bible references with book, chapter and verse',
      items: {type: 'string'},
      minItems: 5,
      maxItems: 10,
    },
  },
};

function parseResponse(responseParts) {
  const responseSchema = v.object({references: v.array(v.string())});
  const textPart = responseParts.find(part => part.type === 'text');
  return v.parse(responseSchema, JSON.parse(textPart.text)).references;
}

/** Suggests references with Apple's on-device model (iOS 26 and later). */
export function createTopicAI() {
  // The JavaScript entry point of @react-native-ai/apple throws without web
  // streams, so the package supplies only the autolinked native module.
  const getModel = () => TurboModuleRegistry.get('NativeAppleLLM');

  function isAvailable() {
    return getModel()?.isAvailable() ?? false;
  }

  /** Resolves to unvalidated reference strings, or to `'unavailable'`. */
  async function suggestReferences(text) {
    if (!isAvailable()) {
      return 'unavailable';
    }
    const messages = [
      {role: 'system', content: INSTRUCTIONS},
      {role: 'user', content: text},
    ];
    return parseResponse(
      await getModel().generateText(messages, {schema: GENERATION_SCHEMA}),
    );
  }

  return {isAvailable, suggestReferences};
}
