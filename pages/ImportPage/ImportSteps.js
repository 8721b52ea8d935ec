import {useNavigation, usePreventRemove} from '@react-navigation/native';

import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportRejection from './ImportRejection';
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
      return <ImportRejection error={error} restartAction={restartAction} />;
    case 'done':
      return <ImportResult plan={plan} onDone={onDone} />;
    default:
      return <ImportProgress step={step} progress={progress} />;
  }
}
