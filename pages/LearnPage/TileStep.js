import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import StepProgress from '../../components/layout/StepProgress';
import {createAttemptStore} from '../../components/recitation/attemptStore';
import ExerciseCard from '../../components/recitation/ExerciseCard';
import ExerciseLayout from '../../components/recitation/ExerciseLayout';
import PartialText from '../../components/recitation/PartialText';
import {useCursorScroll} from '../../components/recitation/useCursorScroll';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useServices} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';
import {splitWords} from '../../logic/memorization/splitWords';
import {getTiles, isMatchingTile} from '../../logic/memorization/wordTiles';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import WordTile from './WordTile';

export default function TileStep({lesson, header, progressProps, onFinish}) {
  const {haptics} = useServices();
  // At large text sizes the tiles scroll, and stay directly below the cursor.
  const hasFixedTiles = !useIsLargeText();
  const cursorScroll = useCursorScroll();
  const words = useMemo(() => splitWords(lesson.text), [lesson.text]);
  const [seed] = useState(Math.random);
  const [attemptStore] = useState(createAttemptStore);
  const [usedTiles, setUsedTiles] = useState([]);
  const [wrongTile, setWrongTile] = useState(null);
  const position = usedTiles.length;
  const isComplete = position === words.length;
  const errorMessage =
    wrongTile && translate('learnPage.wrongTile', {word: wrongTile.text});
  useAnnouncement(errorMessage ?? words[position - 1]?.text);

  function selectTile(tile) {
    const isMatch = isMatchingTile(words[position], tile);
    setWrongTile(isMatch ? null : tile);
    if (isMatch) {
      haptics.playTap();
      setUsedTiles([...usedTiles, tile]);
      attemptStore.setState({position: position + 1});
    }
  }

  const actions = isComplete ? (
    <Button label={translate('actions.continue')} onPress={onFinish} />
  ) : (
    <>
      <AppText
        align="center"
        variant="caption"
        color={wrongTile ? 'danger' : 'textMuted'}>
        {errorMessage ??
          translate('recitation.wordCount', {position, count: words.length})}
      </AppText>
      <View testID="learnPage.tiles" style={styles.tiles}>
        {getTiles(words, position, seed).map(tile => (
          <WordTile
            key={tile.index}
            text={tile.text}
            isUsed={usedTiles.includes(tile)}
            isWrong={tile === wrongTile}
            onPress={() => selectTile(tile)}
          />
        ))}
      </View>
    </>
  );

  return (
    <>
      <StepProgress {...progressProps} progress={position / words.length} />
      <ExerciseLayout
        ref={hasFixedTiles ? cursorScroll.scrollViewRef : null}
        onLayout={cursorScroll.onViewportLayout}
        actions={actions}>
        {header}
        <ExerciseCard onLayout={cursorScroll.onCardLayout}>
          <PartialText
            showsBlanks={hasFixedTiles}
            words={words}
            attemptStore={attemptStore}
            onCursorMove={cursorScroll.onCursorMove}
          />
        </ExerciseCard>
      </ExerciseLayout>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingBottom: SPACING.md,
  },
});
