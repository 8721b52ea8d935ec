import {StyleSheet, View} from 'react-native';

import CardSegment from '../../components/cards/CardSegment';
import GroupHeading from '../../components/layout/GroupHeading';
import AppText from '../../components/text/AppText';
import {joinTextLines} from '../../logic/text/joinTextLines';
import {truncateAtWord} from '../../logic/text/truncateAtWord';
import {SPACING} from '../../styles/spacing';

const MAX_EXCERPT_LENGTH = 160;

/** An incoming item with its `text`, or a skipped one with its `reason`. */
export default function PreviewRow({row}) {
  const {heading, isFirst, isLast, title, text, caption, reason} = row;
  return (
    <View>
      {isFirst && <GroupHeading title={heading} style={styles.heading} />}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        <View accessible style={styles.content}>
          <AppText variant="bodyStrong">{title}</AppText>
          {reason ? (
            <AppText variant="caption" color="danger">
              {reason}
            </AppText>
          ) : (
            <AppText variant="excerpt" color="textMuted">
              {truncateAtWord(
                joinTextLines(text.split('\n')),
                MAX_EXCERPT_LENGTH,
              )}
            </AppText>
          )}
          {Boolean(caption) && (
            <AppText variant="captionStrong" color="accent">
              {caption}
            </AppText>
          )}
        </View>
      </CardSegment>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.md},
  content: {gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
});
