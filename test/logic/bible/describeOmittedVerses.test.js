import {describeOmittedVerses} from '../../../logic/bible/describeOmittedVerses';
import {readWebPassage} from '../../factories/readWebPassage';

it.each([
  ['Acts 8:36–38', 'The WEB has no verse 37 here.'],
  ['Acts 8:37', 'The WEB has no verse 37 here.'],
  ['Romans 16:25–27', 'at Romans 14:24–26.'],
])('explains %s', (reference, expectedText) => {
  expect(describeOmittedVerses(readWebPassage(reference))).toContain(
    expectedText,
  );
});

it('returns null for a complete passage', () => {
  expect(describeOmittedVerses(readWebPassage('John 3:16–17'))).toBeNull();
});
