import {StyleSheet, View} from 'react-native';

import ListGroup from '../../components/cards/ListGroup';
import SwitchRow from '../../components/cards/SwitchRow';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import ChangeSummary from './ChangeSummary';
import ImportHeading from './ImportHeading';
import PreviewNotices from './PreviewNotices';

export default function PreviewHeader({flow}) {
  const {plan, marksMemorized = false} = flow.state;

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
      <PreviewNotices plan={plan} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
});
