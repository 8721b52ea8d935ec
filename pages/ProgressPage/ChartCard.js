import {StyleSheet, View} from 'react-native';

import Card from '../../components/cards/Card';
import AppText from '../../components/text/AppText';
import {SPACING} from '../../styles/spacing';

/** A titled card. A screen reader speaks `summary` in place of the chart. */
export default function ChartCard({title, caption, summary, footer, children}) {
  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      </View>
      {children && (
        <View accessible role="img" aria-label={summary}>
          {children}
        </View>
      )}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
});
