import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import Button from '../../components/buttons/Button';
import PageFooter from '../../components/layout/PageFooter';
import PageScrollView from '../../components/layout/PageScrollView';
import {translate} from '../../logic/localization/translate';
import VerseEntryList from '../JournalPage/VerseEntryList';
import VerseProgressCard from '../PracticePage/VerseProgressCard';
import VerseRequestList from '../PrayerPage/VerseRequestList';
import {usePassageActions} from '../ReaderPage/usePassageActions';
import {useDeleteVerse} from '../VersesPage/useDeleteVerse';
import PassageScene from './PassageScene';
import StudyButton from './StudyButton';
import VerseActionBar from './VerseActionBar';
import VerseOptions from './VerseOptions';

/** `memoryVerse` is null while `passage` is not saved. */
export default function VerseDetails({passage, memoryVerse, source}) {
  const navigation = useNavigation();
  const {savePassage} = usePassageActions(passage, source);
  const deleteVerse = useDeleteVerse();
  const {book, chapter, verseStart, verseEnd} = passage;
  const verseRange = useMemo(
    () => ({book, chapter, verseStart, verseEnd}),
    [book, chapter, verseStart, verseEnd],
  );

  async function handleDelete() {
    if (await deleteVerse(memoryVerse)) {
      navigation.goBack();
    }
  }

  return (
    <>
      <PageScrollView>
        <PassageScene passage={passage} />
        <VerseActionBar passage={passage} source={source} />
        {memoryVerse ? (
          <VerseProgressCard verseId={memoryVerse.id} />
        ) : (
          <Button
            variant="soft"
            icon="bookmark-add"
            label={translate('verseActions.save')}
            onPress={savePassage}
          />
        )}
        <VerseOptions
          passage={passage}
          memoryVerse={memoryVerse}
          verseRange={verseRange}
        />
        <VerseEntryList verseRange={verseRange} />
        <VerseRequestList verseRange={verseRange} />
        {memoryVerse && (
          <Button
            variant="dangerText"
            icon="delete-outline"
            label={translate('verseDetailPage.delete')}
            onPress={handleDelete}
          />
        )}
      </PageScrollView>
      <PageFooter>
        <StudyButton
          passage={passage}
          memoryVerse={memoryVerse}
          source={source}
        />
      </PageFooter>
    </>
  );
}
