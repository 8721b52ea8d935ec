import {parseReferences} from '../../../logic/bible/parseReferences';
import {resolveLookup} from '../../../logic/bible/resolveLookup';
import {
  createPassageContent,
  formatContentAsText,
} from '../../../logic/share/cardContent';

export default [
  {
    name: 'parses a reference without a built-in structuredClone',
    run: () => parseReferences('Phil 4:6–7'),
    expected: {
      references: [{book: 'Phil', chapter: 4, verseStart: 6, verseEnd: 7}],
      errors: [],
    },
  },
  {
    name: 'rejects a reversed verse range',
    run: () => parseReferences('John 3:18-16').errors[0].code,
    expected: 'reversedRange',
  },
  {
    name: 'resolves an abbreviated book name',
    run: () => resolveLookup('jn', 'WEB'),
    expected: {step: 'chapter', book: 'John'},
  },
  {
    name: 'formats a share card as text',
    run: () =>
      formatContentAsText(
        createPassageContent({
          reference: 'Luke 6:36',
          translation: 'WEB',
          text: '“Therefore be merciful.',
        }),
      ),
    expected: '“Therefore be merciful.”\n\nLuke 6:36 · WEB',
  },
];
