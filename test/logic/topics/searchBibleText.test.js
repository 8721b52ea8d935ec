import {
  getHighlightQuery,
  searchBibleText,
} from '../../../logic/topics/searchBibleText';
import {createBibleSources} from '../../../services/bibleSources/createBibleSources';

const [webSource, kjvSource] = createBibleSources({csbFeedUrl: ''});

function findLocations(query, bibleSource = webSource) {
  return searchBibleText(query, bibleSource).map(
    ({book, chapter, verse}) => `${book} ${chapter}:${verse.n}`,
  );
}

it('searches from the first book to the last', () => {
  expect(findLocations('tree of life')).toEqual(
    expect.arrayContaining(['Gen 2:9', 'Rev 22:19']),
  );
});

it('lists verses with the exact phrase before earlier verses with its words', () => {
  expect(findLocations('jesus wept').slice(0, 2)).toEqual([
    'John 11:35',
    'Matt 26:75',
  ]);
});

it('searches the wording of the given translation', () => {
  expect(findLocations('charity suffereth', kjvSource)).toEqual(['1Cor 13:4']);
});

it('finds the WEB’s Yahweh by the words the Lord', () => {
  expect(findLocations('the Lord is my shepherd')[0]).toBe('Ps 23:1');
});

it('highlights Yahweh for a query with Lord', () => {
  expect(getHighlightQuery('the Lord is my shepherd')).toContain('yahweh');
});

it('ignores the apostrophe style', () => {
  expect(findLocations("father's house are many")).toContain('John 14:2');
});

it.each(['', '.*', 'spreadsheet'])('finds nothing for %j', query => {
  expect(findLocations(query)).toEqual([]);
});
