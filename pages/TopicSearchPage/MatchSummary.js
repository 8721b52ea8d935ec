import {StyleSheet} from 'react-native';

import ListToolbar from '../../components/layout/ListToolbar';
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

  const switchButtonProps = otherSource && {
    icon: 'swap-horiz',
    label: translate('topicSearchPage.words.switchTranslation', {
      translation: otherSource.translation.id,
    }),
    onPress: switchSource,
  };

  return (
    <ListToolbar buttonProps={switchButtonProps} style={styles.toolbar}>
      <AppText variant="caption" color="textMuted">
        {summary}
      </AppText>
    </ListToolbar>
  );
}

const styles = StyleSheet.create({
  toolbar: {marginVertical: -SPACING.sm},
});
