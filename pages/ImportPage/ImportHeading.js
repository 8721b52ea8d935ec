import {StyleSheet, View} from 'react-native';

import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {SPACING} from '../../styles/spacing';

export default function ImportHeading({title, message}) {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText variant="subtitle" color="textMuted">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.xs, paddingVertical: SPACING.xs},
});
