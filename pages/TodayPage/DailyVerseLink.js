import {useNavigation} from '@react-navigation/native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import {translate} from '../../logic/localization/translate';
import PassageError from '../ReaderPage/PassageError';

/** Keeps the daily verse one tap away while a pinned verse replaces it. */
export default function DailyVerseLink({todayVerse}) {
  const navigation = useNavigation();
  const {dailyQuery, selectTranslation} = todayVerse;
  const passage = dailyQuery.data;
  if (dailyQuery.isError) {
    return (
      <PassageError
        title={translate('todayPage.loadFailed')}
        query={dailyQuery}
        onSelectTranslation={selectTranslation}
      />
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="wb-twilight"
        label={translate('todayPage.dailyVerse')}
        description={passage?.reference}
        disabled={!passage}
        onPress={() =>
          navigation.navigate('VerseDetail', {passage, source: 'daily'})
        }
      />
    </ListGroup>
  );
}
