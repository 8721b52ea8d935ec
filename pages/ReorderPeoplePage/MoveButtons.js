import {StyleSheet, View} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import PageFooter from '../../components/layout/PageFooter';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';

/** Moves the selected person. `selectedIndex` is -1 while nobody is selected. */
export default function MoveButtons({selectedIndex, personCount, onMove}) {
  const hasSelection = selectedIndex !== -1;
  const lastIndex = personCount - 1;
  useAnnouncement(
    hasSelection &&
      translate('prayer.position', {position: selectedIndex + 1, personCount}),
  );

  const moves = [
    {name: 'top', icon: 'vertical-align-top', targetIndex: 0},
    {
      name: 'up',
      icon: 'arrow-upward',
      targetIndex: Math.max(selectedIndex - 1, 0),
    },
    {
      name: 'down',
      icon: 'arrow-downward',
      targetIndex: Math.min(selectedIndex + 1, lastIndex),
    },
    {name: 'bottom', icon: 'vertical-align-bottom', targetIndex: lastIndex},
  ];

  return (
    <PageFooter>
      <View style={styles.buttons}>
        {moves.map(({name, icon, targetIndex}) => (
          <IconButton
            key={name}
            icon={icon}
            variant="soft"
            label={translate(`reorderPeoplePage.moves.${name}`)}
            disabled={!hasSelection || targetIndex === selectedIndex}
            onPress={() => onMove(targetIndex)}
            style={styles.button}
          />
        ))}
      </View>
    </PageFooter>
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: SPACING.sm},
  button: {flex: 1, minHeight: 52},
});
