import {useNavigation} from '@react-navigation/native';

import Notice from '../../components/cards/Notice';
import {translate} from '../../logic/localization/translate';

/** Offers Topic Search for `query`, except in a picker: its results have no Insert. */
export default function UnknownBook({query, isPicker}) {
  const navigation = useNavigation();
  const searchAction = {
    icon: 'search',
    label: translate('lookupPage.search'),
    onPress: () => navigation.replace('TopicSearch', {query}),
  };

  return (
    <Notice
      message={translate('lookupPage.unknownBook')}
      action={isPicker ? null : searchAction}
    />
  );
}
