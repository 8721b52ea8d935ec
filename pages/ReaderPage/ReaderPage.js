import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {formatChapter} from '../../logic/bible/formatReference';
import ChapterView from './ChapterView';
import TranslationButton from './TranslationButton';

export default function ReaderPage({navigation, route}) {
  const {book, chapter, verseStart, verseEnd = verseStart} = route.params;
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
      <ChapterView
        key={title}
        book={book}
        chapter={chapter}
        sourceRange={verseStart ? {verseStart, verseEnd} : null}
        translationId={translation.id}
        onSelectTranslation={selectTranslation}
      />
    </Page>
  );
}
