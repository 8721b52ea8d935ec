import {StyleSheet, View} from 'react-native';

import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import Button from '../buttons/Button';
import AdaptiveRow from '../layout/AdaptiveRow';
import {useIsNarrow} from '../layout/useIsNarrow';
import AppText from '../text/AppText';
import Card from './Card';

/**
 * A suggestion with one button. `action` holds the props of that Button. A narrow
 * row omits `leading` to widen the text.
 */
export default function ActionCard({leading, title, subtitle, action, testID}) {
  const isNarrow = useIsNarrow();
  const isStacked = useIsLargeText();
  return (
    <Card testID={testID}>
      <AdaptiveRow gap={SPACING.md}>
        {(isStacked || !isNarrow) && leading}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        </View>
        <Button isCompact variant="soft" {...action} />
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: {flexGrow: 1, flexShrink: 1},
});
