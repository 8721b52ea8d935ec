import {StyleSheet, View} from 'react-native';

import ListGroup from '../../components/cards/ListGroup';
import SwitchRow from '../../components/cards/SwitchRow';
import {formatDate} from '../../logic/dates/formatDates';
import {getLocalDate} from '../../logic/dates/localDates';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import ChangeSummary from './ChangeSummary';
import ImportHeading from './ImportHeading';
import PreviewNotices from './PreviewNotices';

function getReadyMessage({exportedAt}) {
  if (!exportedAt) {
    return translate('importSteps.readyMessage');
  }
  const date = formatDate(getLocalDate(exportedAt), 'longDate');
  return translate('importSteps.backupReadyMessage', {date});
}

export default function PreviewHeader({flow}) {
  const {plan, marksMemorized = false} = flow.state;
  const learningCount = plan.learningVerses.length;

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
        message={getReadyMessage(plan)}
      />
      <ChangeSummary changes={plan.changes} />
      {learningCount > 0 && (
        <ListGroup>
          <SwitchRow
            label={translate('importSteps.marksMemorized', {
              count: learningCount,
            })}
            description={translate('importSteps.marksMemorizedDescription', {
              count: learningCount,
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
