import {StyleSheet} from 'react-native';

import Divider from '../../components/layout/Divider';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {getVerseCount} from '../../logic/bible/books';
import {formatChapter} from '../../logic/bible/formatReference';
import ChapterView from './ChapterView';
import TranslationButton from './TranslationButton';

/** Returns the verses to highlight, or null if that would be the whole chapter. */
function getSourceRange(params, translationId) {
  const {verseStart, verseEnd = verseStart} = params;
  const isWholeChapter =
    verseStart === 1 && verseEnd >= getVerseCount(params, translationId);
  return verseStart && !isWholeChapter ? {verseStart, verseEnd} : null;
}

export default function ReaderPage({navigation, route}) {
  const {book, chapter} = route.params;
  const {translation} = useBibleSource(route.params.translation);
  const title = formatChapter({book, chapter});
  useAnnouncement(title);

  function selectTranslation(translationId) {
    navigation.setParams({translation: translationId});
  }

  return (
    <Page testID="readerPage">
      <PageHeader title={title}>
        <TranslationButton
          translation={translation}
          onSelect={selectTranslation}
        />
      </PageHeader>
      <Divider style={styles.divider} />
      <ChapterView
        key={title}
        book={book}
        chapter={chapter}
        sourceRange={getSourceRange(route.params, translation.id)}
        translationId={translation.id}
        onSelectTranslation={selectTranslation}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  divider: {marginHorizontal: 0},
});
