import {useNavigation, usePreventRemove} from '@react-navigation/native';

import IconTile from '../../components/text/IconTile';
import {describeImportError} from '../../logic/importers/describeImportError';
import {translate} from '../../logic/localization/translate';
import ImportMessage from './ImportMessage';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportResult from './ImportResult';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Shows the current step of `flow`, a result of useImportFlow. `restartAction`
 * holds the props of the Button that leads back to the input.
 */
export default function ImportSteps({flow, restartAction, onDone}) {
  const navigation = useNavigation();
  const {step, plan, progress, error} = flow.state;

  // Back returns to the input, and does nothing while records are being written.
  usePreventRemove(step !== 'done', ({data: {action}}) => {
    if (!BACK_ACTION_TYPES.includes(action.type)) {
      navigation.dispatch(action);
    } else if (step !== 'applying') {
      flow.cancelImport();
    }
  });

  switch (step) {
    case 'preview':
      return <ImportPreview flow={flow} restartAction={restartAction} />;
    case 'rejected':
      return (
        <ImportMessage
          artwork={<IconTile name="error-outline" size={64} isDestructive />}
          {...describeImportError(error)}
          action={restartAction}
        />
      );
    case 'unchanged':
      return (
        <ImportMessage
          title={translate('importSteps.unchangedTitle')}
          message={translate('importSteps.unchangedMessage')}
          action={restartAction}
        />
      );
    case 'done':
      return <ImportResult plan={plan} onDone={onDone} />;
    default:
      return <ImportProgress step={step} progress={progress} />;
  }
}
