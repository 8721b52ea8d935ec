import {Platform} from 'react-native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import {translate} from '../../logic/localization/translate';

const STEP_ICONS = ['looks-one', 'looks-two', 'looks-3'];

export default function WidgetInstructions() {
  const steps = translate(
    Platform.OS === 'android'
      ? 'widgetsPage.instructions.android'
      : 'widgetsPage.instructions.ios',
  );
  return (
    <ListGroup
      title={translate('widgetsPage.instructions.title')}
      footnote={translate('widgetsPage.privacy')}>
      {steps.map(({label, description}, index) => (
        <ListRow
          key={label}
          icon={STEP_ICONS[index]}
          label={label}
          description={description}
        />
      ))}
    </ListGroup>
  );
}
