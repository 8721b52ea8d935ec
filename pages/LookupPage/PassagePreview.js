import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import ActionBar from '../../components/buttons/ActionBar';
import Card from '../../components/cards/Card';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import PassageTitle from '../ReaderPage/PassageTitle';
import {usePassageActions} from '../ReaderPage/usePassageActions';
import PassageExcerpt from './PassageExcerpt';
import SaveButton from './SaveButton';

export default function PassagePreview({passage, isPicker}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const {isPinned, statusText, togglePin} = usePassageActions(
    passage,
    'lookup',
  );
  const {book, chapter, verseStart, verseEnd, translation} = passage;
  const verseRange = {book, chapter, verseStart, verseEnd};

  const pinAction = {
    icon: 'push-pin',
    label: translate(isPinned ? 'verseActions.unpin' : 'verseActions.pin'),
    onPress: togglePin,
  };
  const readAction = {
    icon: 'menu-book',
    label: translate('verseActions.readChapter'),
    onPress: () => navigation.navigate('Reader', {...verseRange, translation}),
  };
  const ownTextAction = {
    icon: 'edit',
    label: translate('lookupPage.ownText'),
    onPress: () => navigation.navigate('OwnText', {verseRange}),
  };

  return (
    <>
      <Card testID="lookupPage.preview" style={styles.card}>
        <PassageTitle
          variant="reference"
          reference={passage.reference}
          statusText={statusText}
        />
        <PassageExcerpt text={passage.text} />
      </Card>
      {isLargeText && <SaveButton passage={passage} />}
      <ActionBar
        actions={
          isPicker
            ? [pinAction, readAction]
            : [pinAction, readAction, ownTextAction]
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
});
