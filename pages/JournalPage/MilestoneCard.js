import {StyleSheet, View} from 'react-native';

import Card from '../../components/cards/Card';
import AdaptiveRow from '../../components/layout/AdaptiveRow';
import AppText from '../../components/text/AppText';
import {SPACING} from '../../styles/spacing';
import MilestoneBadge from './MilestoneBadge';
import {useMilestone} from './useMilestone';

export default function MilestoneCard({today}) {
  const milestone = useMilestone(today);

  return (
    milestone && (
      <Card accessible variant="soft" testID="journalPage.milestoneCard">
        <AdaptiveRow gap={SPACING.md}>
          <MilestoneBadge />
          <View style={styles.text}>
            <AppText variant="section">{milestone.title}</AppText>
            <AppText variant="caption" color="textMuted">
              {milestone.message}
            </AppText>
          </View>
        </AdaptiveRow>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  text: {flexShrink: 1},
});
