import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';

/** `searchedSource` is the result of useSearchedSource. */
export default function MatchSummary({matchCount, searchedSource}) {
  const {bibleSource, otherSource, switchSource} = searchedSource;
  const summary = translate('topicSearchPage.words.matchCount', {
    count: matchCount,
    translation: bibleSource.translation.id,
  });
  useAnnouncement(summary);

  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textMuted">
        {summary}
      </AppText>
      {otherSource && (
        <Button
          isCompact
          variant="text"
          icon="swap-horiz"
          label={translate('topicSearchPage.words.switchTranslation', {
            translation: otherSource.translation.id,
          })}
          onPress={switchSource}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
  },
  button: {gap: SPACING.xs, maxWidth: '100%', paddingHorizontal: 0},
});
