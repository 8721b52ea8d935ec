import {useNavigation} from '@react-navigation/native';

import ActionBar from '../../components/buttons/ActionBar';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {pinVerse, unpinVerse} from '../../data/stores/verseActions';
import {useSavedPassage} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {useMemorizedToggle} from './useMemorizedToggle';

/** Pin and Mark Memorized save `passage` with `source`. Without a `passage` the bar is disabled. */
export default function VerseActionBar({passage, source, style}) {
  const navigation = useNavigation();
  const stores = useStores();
  const {showToast} = usePopups();
  const runAction = useAction();
  const memoryVerse = useSavedPassage(passage);
  const toggleMemorized = useMemorizedToggle(passage, source);
  const isPinned = memoryVerse?.pinned;
  const isMemorized = memoryVerse?.status === 'memorized';

  async function togglePin() {
    if (isPinned) {
      await runAction(() => unpinVerse(stores));
    } else if (await runAction(() => pinVerse(stores, passage, source))) {
      showToast({message: translate('verseActions.status.pinned')});
    }
  }

  function openReader() {
    const {book, chapter, verseStart, verseEnd, translation} = passage;
    navigation.navigate('Reader', {
      book,
      chapter,
      verseStart,
      verseEnd,
      translation,
    });
  }

  const actions = [
    {
      icon: 'push-pin',
      label: translate(isPinned ? 'verseActions.unpin' : 'verseActions.pin'),
      onPress: togglePin,
    },
    {
      icon: 'menu-book',
      label: translate('verseActions.readChapter'),
      onPress: openReader,
    },
    {
      icon: isMemorized ? 'check-circle' : 'task-alt',
      label: translate(
        isMemorized ? 'verseActions.memorized' : 'verseActions.markMemorized',
      ),
      onPress: toggleMemorized,
    },
    {
      icon: 'ios-share',
      label: translate('actions.share'),
      onPress: () => navigation.navigate('ShareCard', {passage}),
    },
  ];

  return <ActionBar actions={actions} disabled={!passage} style={style} />;
}
