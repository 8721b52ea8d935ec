import {createPassage} from '../../logic/bible/createPassage';
import {parseFormattedReference} from '../../logic/bible/parseFormattedReference';
import {createBibleSources} from '../../services/bibleSources/createBibleSources';

/** Returns the passage for a formatted `reference` from the built-in World English Bible. */
export function readWebPassage(reference) {
  const [webSource] = createBibleSources({csbFeedUrl: ''});
  const verseRange = parseFormattedReference(reference);
  const chapters = webSource.getBookChapters(verseRange.book);
  return createPassage(verseRange, 'WEB', chapters[verseRange.chapter - 1]);
}
