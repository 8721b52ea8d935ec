import {useNavigation} from '@react-navigation/native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import {translate} from '../../logic/localization/translate';

export default function WriteAboutVerseCard({passage}) {
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        icon="format-quote"
        label={translate('journalPage.writeAboutVerse')}
        description={passage.reference}
        onPress={() => navigation.navigate('JournalEditor', {passage})}
      />
    </ListGroup>
  );
}
