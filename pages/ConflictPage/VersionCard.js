import {useMemo} from 'react';
import {StyleSheet, Text, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {markDifferences} from '../../logic/text/markDifferences';
import {SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import {FONT_FAMILIES} from '../../styles/typography';
import {useTimestampText} from '../SyncPage/useTimestampText';

/** Emphasizes the words that `otherText` lacks. `action` holds the props of a Button. */
export default function VersionCard({
  title,
  timestamp,
  text,
  otherText,
  isDeleted = false,
  action,
}) {
  const styles = useThemedStyles(createStyles);
  const timestampText = useTimestampText(timestamp);
  const segments = useMemo(
    () => markDifferences(text, otherText),
    [text, otherText],
  );

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="overline" color="accent">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {timestampText}
        </AppText>
      </View>
      {isDeleted ? (
        <AppText variant="subtitle" color="textMuted">
          {translate('conflictPage.deletedText')}
        </AppText>
      ) : (
        <AppText selectable variant="reading">
          {segments.map((segment, index) => (
            <Text key={index} style={segment.isDifferent && styles.difference}>
              {segment.text}
            </Text>
          ))}
        </AppText>
      )}
      <Button isCompact variant="soft" {...action} />
    </Card>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    card: {gap: SPACING.md},
    heading: {
      alignItems: 'baseline',
      columnGap: SPACING.md,
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
    },
    difference: {
      backgroundColor: colors.accentSoft,
      fontFamily: FONT_FAMILIES.serifSemiBold,
    },
  });
}
