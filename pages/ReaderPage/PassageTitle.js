import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';

/** A reference and, once the passage is saved, its `statusText`. */
export default function PassageTitle({reference, statusText, variant}) {
  const isLargeText = useIsLargeText();
  useAnnouncement(statusText);

  return (
    <View style={styles.title}>
      <AppText variant={variant} style={styles.reference}>
        {reference}
      </AppText>
      {statusText && (
        <View
          accessible
          role="img"
          aria-label={statusText}
          style={styles.status}>
          <Icon name="check-circle" size={isLargeText ? 24 : 16} />
          {!isLargeText && (
            <AppText variant="captionStrong" color="accent">
              {statusText}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
  reference: {flexShrink: 1},
  status: {alignItems: 'center', flexDirection: 'row', gap: SPACING.xs},
});
