import {useState} from 'react';

import BookGrid from '../../components/inputs/BookGrid';
import ChapterGrid from '../../components/inputs/ChapterGrid';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import {BOOKS} from '../../logic/bible/books';
import {translate} from '../../logic/localization/translate';

export default function ChapterPickerPage({navigation, route}) {
  const {
    book: currentBook,
    chapter: currentChapter,
    translation,
  } = route.params;
  const [book, setBook] = useState(currentBook);

  return (
    <Page testID="chapterPickerPage">
      <PageHeader isModal title={translate('readerPage.goToChapter')} />
      <PageScrollView key={book}>
        {book ? (
          <ChapterGrid
            book={book}
            currentChapter={book === currentBook ? currentChapter : null}
            onSelect={chapter =>
              navigation.popTo('Reader', {book, chapter, translation})
            }
            onBack={() => setBook(null)}
          />
        ) : (
          <BookGrid books={BOOKS} onSelect={setBook} />
        )}
      </PageScrollView>
    </Page>
  );
}
