import {StyleSheet} from 'react-native';

import IconButton from '../../components/buttons/IconButton';
import Card from '../../components/cards/Card';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {RADII, SPACING} from '../../styles/spacing';

function describeLesson({unit, startNumber, endNumber}) {
  const count = endNumber - startNumber + 1;
  return translate(`learnPage.lessons.${unit}`, {
    count,
    startNumber,
    endNumber,
  });
}

/** Moves between the verses of a passage and the recalls that join them. */
export default function LessonPicker({lessons, lessonIndex, onChange}) {
  const lastIndex = lessons.length - 1;
  return (
    <Card variant="soft" style={styles.picker}>
      <AppText variant="barTitle" color="accent" style={styles.label}>
        {describeLesson(lessons[lessonIndex])}
      </AppText>
      <IconButton
        variant="text"
        icon="chevron-left"
        label={translate('learnPage.lessons.previous')}
        disabled={lessonIndex === 0}
        onPress={() => onChange(lessonIndex - 1)}
      />
      <IconButton
        variant="text"
        icon="chevron-right"
        label={translate('learnPage.lessons.next')}
        disabled={lessonIndex === lastIndex}
        onPress={() => onChange(lessonIndex + 1)}
      />
      <IconButton
        variant="text"
        icon="last-page"
        label={translate('learnPage.lessons.last')}
        disabled={lessonIndex === lastIndex}
        onPress={() => onChange(lastIndex)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  picker: {
    alignItems: 'center',
    borderRadius: RADII.medium,
    flexDirection: 'row',
    marginBottom: -SPACING.sm,
    marginTop: SPACING.sm,
    padding: 0,
    paddingLeft: SPACING.lg,
  },
  label: {flex: 1},
});
