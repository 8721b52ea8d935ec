import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import {useRecordConflicts} from '../../data/stores/conflictHooks';
import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';

/** Links to the latest conflict of the record with `type` and `id`, if it has one. */
export default function ConflictNotice({type, id, style}) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const conflicts = useRecordConflicts(type, id);
  if (!conflicts?.length) {
    return null;
  }

  const label = translate('conflictPage.notice', {count: conflicts.length});
  const conflictCopyId = conflicts[0].conflictCopy.id;
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Conflict', {conflictCopyId})}
      style={[styles.notice, style]}>
      {!isLargeText && <Icon name="difference" size={20} />}
      <AppText variant="label" color="accent" style={styles.label}>
        {label}
      </AppText>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    notice: {
      alignItems: 'center',
      backgroundColor: colors.accentSoft,
      borderRadius: RADII.medium,
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    label: {flex: 1},
  });
}
