import {getVerseLines} from '../../../logic/bible/getVerseLines';
import {readWebPassage} from '../../factories/readWebPassage';

function readLines(reference) {
  return getVerseLines(readWebPassage(reference).verses[0]);
}

it('returns prose as one line', () => {
  expect(readLines('John 11:35')).toEqual([
    {text: 'Jesus wept.', isIndented: false, startsParagraph: false},
  ]);
});

it('indents the second line of each couplet', () => {
  expect(readLines('Psalm 23:5')).toEqual([
    {
      text: 'You prepare a table before me',
      isIndented: false,
      startsParagraph: false,
    },
    {
      text: 'in the presence of my enemies.',
      isIndented: true,
      startsParagraph: false,
    },
    {
      text: 'You anoint my head with oil.',
      isIndented: false,
      startsParagraph: false,
    },
    {text: 'My cup runs over.', isIndented: true, startsParagraph: false},
  ]);
});

it('keeps a third line with its couplet', () => {
  expect(readLines('Psalm 1:1').map(line => line.isIndented)).toEqual([
    false,
    true,
    true,
  ]);
});

it('starts a paragraph where the speaker changes within a verse', () => {
  expect(readLines('John 11:34').map(line => line.startsParagraph)).toEqual([
    false,
    true,
  ]);
});
