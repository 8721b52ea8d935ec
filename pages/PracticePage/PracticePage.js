import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {useLocalDate} from '../../data/stores/clockStore';
import {useCollections} from '../../data/stores/collectionHooks';
import {useMemoryVerses} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {selectPracticeVerses} from '../../logic/memorization/selectPracticeVerses';
import PracticeChooser from './PracticeChooser';
import PracticeRound from './PracticeRound';

/** The route params select the verses. Without any, the user chooses them here. */
export default function PracticePage({route}) {
  const memoryVerses = useMemoryVerses();
  const collections = useCollections();
  const localDate = useLocalDate();
  const selection = route.params ?? {};
  const selectionKey =
    selection.verseId ?? selection.collectionId ?? selection.scope;

  function selectVerses() {
    const seed = Math.random();
    return selectPracticeVerses(selection, {
      memoryVerses,
      collections,
      localDate,
      seed,
    });
  }

  return (
    <Page avoidsKeyboard testID="practicePage">
      {collections && selectionKey ? (
        <PracticeRound key={selectionKey} selectVerses={selectVerses} />
      ) : (
        <>
          <PageHeader isModal title={translate('practicePage.title')} />
          <PracticeChooser />
        </>
      )}
    </Page>
  );
}
