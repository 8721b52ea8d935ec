import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import Column from '../../components/layout/Column';
import {useIsNarrow} from '../../components/layout/useIsNarrow';
import {translate} from '../../logic/localization/translate';
import {useAnimatedNumber} from '../../styles/motion';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import PassageTitle from './PassageTitle';
import {usePassageActions} from './usePassageActions';

const ENTRY_OFFSET = 48;

export default function SelectionBar({passage, onClose}) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const {bottom} = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const {verseId, isSaved, isPinned, statusText, savePassage, togglePin} =
    usePassageActions(passage, 'reader');
  const offset = useAnimatedNumber(0, {initialValue: ENTRY_OFFSET});
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateY: offset.get()}],
  }));

  const saveProps = {
    label: translate(isNarrow ? 'actions.save' : 'verseActions.save'),
    'aria-label': translate('verseActions.save'),
    onPress: savePassage,
  };
  const learnProps = {
    label: translate('verseActions.learn'),
    onPress: () => navigation.navigate('Learn', {verseId}),
  };

  return (
    <Animated.View
      testID="readerPage.selectionBar"
      style={[styles.bar, offsetStyle]}>
      <Column style={{paddingBottom: bottom + SPACING.md}}>
        <View style={styles.header}>
          <PassageTitle
            variant="barTitle"
            reference={passage.reference}
            statusText={statusText}
          />
          <IconButton
            icon="close"
            label={translate('readerPage.clearSelection')}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
        <View style={styles.actions}>
          <Button
            {...(isSaved ? learnProps : saveProps)}
            isCompact={isNarrow}
            style={styles.mainAction}
          />
          <View style={styles.iconActions}>
            <IconButton
              icon="push-pin"
              variant={isPinned ? 'filled' : 'soft'}
              label={translate(
                isPinned ? 'verseActions.unpin' : 'verseActions.pin',
              )}
              onPress={togglePin}
            />
            <IconButton
              icon="edit-note"
              variant="soft"
              label={translate('readerPage.writeAboutVerse')}
              onPress={() => navigation.navigate('JournalEditor', {passage})}
            />
            <IconButton
              icon="ios-share"
              variant="soft"
              label={translate('actions.share')}
              onPress={() => navigation.navigate('ShareCard', {passage})}
            />
          </View>
        </View>
      </Column>
    </Animated.View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      boxShadow: `0 -4px 16px ${colors.shadow}`,
    },
    header: {
      alignItems: 'center',
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingBottom: SPACING.sm,
      paddingTop: SPACING.md,
    },
    closeButton: {marginRight: -SPACING.sm},
    actions: {
      alignItems: 'center',
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: SPACING.sm,
      justifyContent: 'center',
    },
    mainAction: {flexGrow: 1},
    iconActions: {flexDirection: 'row', gap: SPACING.sm},
  });
}
