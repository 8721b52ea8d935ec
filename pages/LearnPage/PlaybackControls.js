import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';

export default function PlaybackControls({playback}) {
  return (
    <View style={styles.controls}>
      <Button isCompact variant="soft" {...playback.buttonProps} />
      <Button
        isCompact
        role="switch"
        aria-checked={playback.isRepeating}
        variant={playback.isRepeating ? 'soft' : 'muted'}
        icon={playback.isRepeating ? 'repeat-on' : 'repeat'}
        label={translate('learnPage.repeat')}
        onPress={playback.toggleRepeat}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
