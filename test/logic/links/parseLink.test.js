import {parseLink} from '../../../logic/links/parseLink';

it('opens a verse by its id', () => {
  const verseId = '0b9e7c0e-5f0a-5c57-9c55-3d1c6a1f2b44';

  expect(parseLink(`lamplit://verse/${verseId}`)).toEqual({
    name: 'VerseDetail',
    params: {verseId},
  });
});

it.each([
  'lamplit://practice',
  'lamplit://practice/',
  'LAMPLIT://Practice?from=widget',
])('opens the due reviews for %s', url => {
  expect(parseLink(url)).toEqual({name: 'Practice', params: {scope: 'due'}});
});

it.each([
  'lamplit://today',
  'lamplit://',
  'lamplit://erase',
  'lamplit://verse/%E0%A4%A',
  'lamplit:practice',
  'other://practice',
  '',
])('opens Today for "%s"', url => {
  expect(parseLink(url)).toEqual({name: 'Today'});
});
