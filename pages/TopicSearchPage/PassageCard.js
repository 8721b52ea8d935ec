import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import Touchable from '../../components/buttons/Touchable';
import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import {usePopups} from '../../components/popups/PopupContext';
import HighlightedText from '../../components/text/HighlightedText';
import ReferenceHeading from '../../components/text/ReferenceHeading';
import {balanceQuotationMarks} from '../../logic/bible/balanceQuotationMarks';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import {usePassageActions} from '../ReaderPage/usePassageActions';
import {useStartLearning} from '../VerseDetailPage/useStartLearning';

const MAX_EXCERPT_LENGTH = 700;
const EXCERPT_LINE_COUNT = 8;

/** A search result with Save and Learn. The words of `query` are highlighted. */
export default function PassageCard({passage, source, query}) {
  const navigation = useNavigation();
  const {showToast} = usePopups();
  const {isSaved, savePassage} = usePassageActions(passage, source);
  const startLearning = useStartLearning(passage, source);
  const {reference, translation, text} = passage;
  const savedMessage = translate('verseActions.savedVerse', {reference});

  function openDetails() {
    navigation.navigate('VerseDetail', {passage, source});
  }

  async function handleSave() {
    if (await savePassage()) {
      showToast({message: savedMessage});
    }
  }

  return (
    <Card testID="topicSearchPage.result" style={styles.card}>
      <Touchable onPress={openDetails} style={styles.passage}>
        <ReferenceHeading reference={reference} translation={translation} />
        <HighlightedText
          variant="reading"
          numberOfLines={
            text.length > MAX_EXCERPT_LENGTH ? EXCERPT_LINE_COUNT : undefined
          }
          text={balanceQuotationMarks(text)}
          query={query}
        />
      </Touchable>
      <AdaptiveRow>
        <Button
          isCompact
          variant={isSaved ? 'muted' : 'soft'}
          icon={isSaved ? 'bookmark-added' : 'bookmark-add'}
          label={translate(isSaved ? 'verseActions.saved' : 'actions.save')}
          aria-label={
            isSaved
              ? savedMessage
              : translate('verseActions.saveVerse', {reference})
          }
          onPress={isSaved ? openDetails : handleSave}
        />
        <Button
          isCompact
          variant={isSaved ? 'soft' : 'text'}
          icon="school"
          label={translate('verseActions.learn')}
          aria-label={translate('verseActions.learnVerse', {reference})}
          onPress={startLearning}
        />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  passage: {gap: SPACING.xs},
});
