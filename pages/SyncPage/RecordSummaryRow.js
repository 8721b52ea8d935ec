import {StyleSheet, View} from 'react-native';

import Touchable from '../../components/buttons/Touchable';
import CardSegment from '../../components/cards/CardSegment';
import AppText from '../../components/text/AppText';
import Icon from '../../components/text/Icon';
import IconTile from '../../components/text/IconTile';
import {describeRecord} from '../../logic/records/describeRecord';
import {useIsLargeText} from '../../styles/layoutHooks';
import {ICONS_BY_RECORD_TYPE} from '../../styles/recordIcons';
import {SPACING} from '../../styles/spacing';

const EXCERPT_PATTERN = /^.{0,200}/su;

/** A row that shows a record of any type, with an optional `caption` below it. */
export default function RecordSummaryRow({
  record,
  caption,
  isFirst,
  isLast,
  onPress,
}) {
  const isLargeText = useIsLargeText();
  const {type, title, text} = describeRecord(record);
  const excerpt = text.match(EXCERPT_PATTERN)[0].replace(/\s*\n\s*/g, ' · ');

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <Touchable
        aria-label={[title, excerpt, caption].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}>
        {!isLargeText && <IconTile name={ICONS_BY_RECORD_TYPE[type]} />}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText
            variant="excerpt"
            color="textMuted"
            numberOfLines={isLargeText ? 4 : 2}>
            {excerpt}
          </AppText>
          {caption && (
            <AppText variant="captionStrong" color="accent">
              {caption}
            </AppText>
          )}
        </View>
        {!isLargeText && <Icon name="chevron-right" color="textMuted" />}
      </Touchable>
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: {flex: 1, gap: 2},
});
