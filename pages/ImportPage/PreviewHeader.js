import {StyleSheet, View} from 'react-native';

import ListGroup from '../../components/cards/ListGroup';
import Notice from '../../components/cards/Notice';
import SwitchRow from '../../components/cards/SwitchRow';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import ChangeSummary from './ChangeSummary';
import ImportHeading from './ImportHeading';

export default function PreviewHeader({flow}) {
  const {plan, marksMemorized = false} = flow.state;
  const translation = useBibleSource().translation.id;

  if (plan.changes.length === 0) {
    return (
      <ImportHeading
        title={translate('importSteps.unchangedTitle')}
        message={translate('importSteps.onlySkippedMessage')}
      />
    );
  }
  return (
    <View style={styles.header}>
      <ImportHeading
        title={translate('importSteps.readyTitle')}
        message={translate('importSteps.readyMessage')}
      />
      <ChangeSummary changes={plan.changes} />
      {plan.learningVerses.length > 0 && (
        <ListGroup>
          <SwitchRow
            label={translate('importSteps.marksMemorized')}
            description={translate('importSteps.marksMemorizedDescription', {
              count: plan.learningVerses.length,
            })}
            isOn={marksMemorized}
            onChange={flow.setMarksMemorized}
          />
        </ListGroup>
      )}
      {plan.substitutedCount > 0 && (
        <Notice
          message={translate('importSteps.substituted', {
            count: plan.substitutedCount,
            translation,
          })}
        />
      )}
      {plan.omittedMediaCount > 0 && (
        <Notice
          icon="hide-image"
          message={translate('importSteps.omittedMedia', {
            count: plan.omittedMediaCount,
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
});
