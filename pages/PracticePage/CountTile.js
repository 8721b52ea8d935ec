import {StyleSheet} from 'react-native';

import Card from '../../components/cards/Card';
import AppText from '../../components/text/AppText';
import {useIsLargeText} from '../../styles/layoutHooks';

export default function CountTile({count, label}) {
  const isLargeText = useIsLargeText();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      style={!isLargeText && styles.tile}>
      <AppText variant="title" color="accent" align="center">
        {count}
      </AppText>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1},
});
