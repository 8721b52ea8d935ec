import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {useThemedStyles} from '../../styles/ThemeContext';
import {RADII, SPACING} from '../../styles/spacing';

const MAX_WORD_COUNT = 8;

export default function MissedWords({missedWords}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View testID="verseProgress.missedWords" style={styles.section}>
      <AppText>{translate('verseProgress.missedWords')}</AppText>
      <View style={styles.words}>
        {missedWords
          .slice(0, MAX_WORD_COUNT)
          .map(({index, text, missCount}) => (
            <View
              key={index}
              accessible
              role="group"
              aria-label={translate('verseProgress.missedWord', {
                word: text,
                count: missCount,
              })}
              style={styles.word}>
              <AppText variant="excerpt" color="danger">
                {text}
              </AppText>
              {missCount > 1 && (
                <AppText variant="captionStrong" color="danger">
                  {`×${missCount}`}
                </AppText>
              )}
            </View>
          ))}
      </View>
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    section: {gap: SPACING.sm, padding: SPACING.lg},
    words: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
    word: {
      alignItems: 'center',
      backgroundColor: colors.dangerSoft,
      borderRadius: RADII.small,
      columnGap: 6,
      flexDirection: 'row',
      flexWrap: 'wrap',
      maxWidth: '100%',
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
    },
  });
}
