import {findMatchRanges} from '../../../logic/text/findMatchRanges';
import {normalizeSearchText} from '../../../logic/text/normalizeSearchText';
import {
  containsSearchTerms,
  getSearchTerms,
} from '../../../logic/text/searchTerms';

function matchesQuery(text, query) {
  return containsSearchTerms(normalizeSearchText(text), getSearchTerms(query));
}

function getMatchedWords(text, query) {
  return findMatchRanges(text, query).map(({start, end}) =>
    text.slice(start, end),
  );
}

describe('getSearchTerms', () => {
  it.each([
    ['  Living   WATER ', ['living', 'water']],
    ['faith—and “love”', ['faith', 'and', 'love']],
    ['John 3:16', ['john', '3:16']],
    ['(.*?)', []],
  ])('splits %j into %j', (query, expectedTerms) => {
    expect(getSearchTerms(query)).toEqual(expectedTerms);
  });
});

describe('containsSearchTerms', () => {
  it.each([
    ['letter case', 'The LORD is near', 'lord'],
    ['an accent in the text', 'Pray for José', 'jose'],
    ['a decomposed accent', 'Pray for Rene\u0301e', 'renee'],
    ['an accent in the query', 'Pray for Jose', 'José'],
    ['apostrophe style', 'the Lord’s day', "lord's"],
    ['a missing apostrophe', 'the Lord’s day', 'lords'],
    ['word order', 'living water', 'water living'],
    ['an unfinished word', 'my shepherd', 'shep'],
  ])('ignores %s', (difference, text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  it('requires every term', () => {
    expect(matchesQuery('living water', 'living bread')).toBe(false);
  });

  it('does not match inside a word', () => {
    expect(matchesQuery('a glove', 'love')).toBe(false);
  });

  it('finds a word that follows a match inside another word', () => {
    expect(matchesQuery('a glove of love', 'love')).toBe(true);
  });
});

describe('findMatchRanges', () => {
  it('returns each whole word that starts with a term', () => {
    expect(getMatchedWords('Love, as he loved us', 'love')).toEqual([
      'Love',
      'loved',
    ]);
  });

  it('returns offsets into the original text', () => {
    expect(getMatchedWords('Rene\u0301e’s 🙏 “café”', 'cafe')).toEqual([
      'café',
    ]);
  });
});
