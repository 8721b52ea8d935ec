import {View} from 'react-native';

import NumberGrid from '../../components/inputs/NumberGrid';
import StepHeading from '../../components/layout/StepHeading';
import AppText from '../../components/text/AppText';
import {getChapterRange} from '../../logic/bible/books';
import {
  formatChapter,
  formatReference,
  getReferenceBookName,
} from '../../logic/bible/formatReference';
import {
  includesVerse,
  listVerseNumbers,
  toggleVerse,
} from '../../logic/bible/verseSelection';
import {translate} from '../../logic/localization/translate';

export default function VerseGrid({lookup, translationId, onChoose}) {
  const {verseRange, isChapterOnly} = lookup;
  const selection = isChapterOnly ? null : verseRange;
  const verseNumbers = listVerseNumbers(
    getChapterRange(verseRange, translationId),
  );

  function chooseVerse(verseNumber) {
    const nextSelection = toggleVerse(selection, verseNumber, verseNumbers);
    onChoose(
      nextSelection
        ? formatReference({...verseRange, ...nextSelection})
        : formatChapter(verseRange),
    );
  }

  return (
    <>
      <View>
        <StepHeading
          title={translate('lookupPage.chooseVerses')}
          backLabel={translate('lookupPage.chapters')}
          onBack={() => onChoose(`${getReferenceBookName(verseRange.book)} `)}
        />
        <AppText variant="caption" color="textMuted">
          {translate('lookupPage.rangeHint')}
        </AppText>
      </View>
      <NumberGrid
        numbers={verseNumbers}
        getLabel={number => translate('references.verse', {number})}
        isSelected={number => includesVerse(selection, number)}
        onPress={chooseVerse}
      />
    </>
  );
}
