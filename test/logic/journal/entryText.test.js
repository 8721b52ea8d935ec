import {getEntryExcerpt} from '../../../logic/journal/entryText';
import {createJournalEntry} from '../../factories/createJournalEntry';

const QUOTE_MARKDOWN = '> Jesus wept.\n>\n> **John 11:35 (WEB)**';

function getExcerpt(markdown) {
  return getEntryExcerpt(createJournalEntry('2027-01-08', markdown));
}

it('takes a leading heading as the title', () => {
  expect(getExcerpt('# Rest\n\nBe still.')).toEqual({
    title: 'Rest',
    text: 'Be still.',
  });
});

it('does not take a typed number sign as a heading', () => {
  expect(getExcerpt('\\# 1 worry')).toEqual({title: '', text: '# 1 worry'});
});

it('gives the user’s words rather than a quoted verse', () => {
  expect(getExcerpt(`${QUOTE_MARKDOWN}\n\nSo may I.`).text).toBe('So may I.');
});

it('gives the verse without its caption when nothing else is written', () => {
  expect(getExcerpt(QUOTE_MARKDOWN).text).toBe('Jesus wept.');
});

it('separates lines that end without punctuation', () => {
  expect(getExcerpt('Thankful for:\n\n- Rain\n- Bread').text).toBe(
    'Thankful for: Rain · Bread',
  );
});
