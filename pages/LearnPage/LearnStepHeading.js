import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import AppText from '../../components/text/AppText';
import {useAnnouncement} from '../../components/text/useAnnouncement';
import {translate} from '../../logic/localization/translate';
import {STEP_COUNT} from '../../logic/memorization/lessons';
import {MIN_TARGET_SIZE, SPACING} from '../../styles/spacing';

export default function LearnStepHeading({step, title, onBack, onSkip}) {
  const stepLabel = translate('steps.position', {step, stepCount: STEP_COUNT});
  useAnnouncement(`${stepLabel}. ${title}`);

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="overline" color="textMuted" style={styles.stepLabel}>
          {stepLabel}
        </AppText>
        <View style={styles.buttons}>
          {onBack && (
            <Button
              isCompact
              variant="muted"
              label={translate('actions.back')}
              aria-label={translate('learnPage.previousStep')}
              onPress={onBack}
              style={styles.button}
            />
          )}
          {onSkip && (
            <Button
              isCompact
              variant="text"
              label={translate('actions.skip')}
              onPress={onSkip}
              style={styles.button}
            />
          )}
        </View>
      </View>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: MIN_TARGET_SIZE,
  },
  stepLabel: {flexGrow: 1},
  buttons: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
  button: {paddingHorizontal: SPACING.sm},
  title: {marginTop: -SPACING.sm, pointerEvents: 'none'},
});
