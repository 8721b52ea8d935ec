import {useNavigation} from '@react-navigation/native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import {useOnThisDay} from '../../data/stores/journalHooks';
import {translate} from '../../logic/localization/translate';

export default function OnThisDayCard({today}) {
  const navigation = useNavigation();
  const count = useOnThisDay(today)?.length;

  return (
    count > 0 && (
      <ListGroup>
        <ListRow
          icon="history"
          label={translate('onThisDayPage.title')}
          value={translate('onThisDayPage.memoryCount', {count})}
          onPress={() => navigation.navigate('OnThisDay')}
        />
      </ListGroup>
    )
  );
}
