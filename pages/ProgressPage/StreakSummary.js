import {StyleSheet, View} from 'react-native';

import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import SkeletonCards from '../../components/layout/SkeletonCards';
import AppText from '../../components/text/AppText';
import IconTile from '../../components/text/IconTile';
import {useStreaks} from '../../data/stores/streakHooks';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

const ICONS_BY_KIND = {
  reading: 'menu-book',
  prayer: 'volunteer-activism',
  journal: 'edit-note',
};

/** The reading, prayer and journal streaks with their bests. */
export default function StreakSummary() {
  const streaks = useStreaks();
  const isLargeText = useIsLargeText();

  if (!streaks) {
    return <SkeletonCards cardCount={1} lineCount={5} />;
  }
  return (
    <Card testID="streakSummary">
      <AdaptiveRow gap={isLargeText ? SPACING.xxl : 0}>
        {Object.values(streaks).map(({kind, current, best}) => {
          const name = translate(`streaks.kinds.${kind}`);
          return (
            <View
              key={kind}
              accessible
              role="img"
              aria-label={translate('streaks.summary', {
                name,
                count: current,
                best,
              })}
              style={[styles.streak, !isLargeText && styles.equalWidth]}>
              <IconTile name={ICONS_BY_KIND[kind]} size={40} />
              <AppText variant="label" style={styles.name}>
                {name}
              </AppText>
              <AppText
                variant="title"
                color={current > 0 ? 'streak' : 'textMuted'}>
                {current}
              </AppText>
              <AppText variant="caption" color="textMuted" align="center">
                {translate('streaks.unit')}
              </AppText>
              <AppText variant="captionStrong" color="textMuted" align="center">
                {translate('streaks.best', {best})}
              </AppText>
            </View>
          );
        })}
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  streak: {alignItems: 'center'},
  equalWidth: {flex: 1},
  name: {marginTop: SPACING.sm},
});
