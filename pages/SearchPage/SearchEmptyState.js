import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import IconTile from '../../components/text/IconTile';
import {translate} from '../../logic/localization/translate';

// Small artwork leaves the message in view above the keyboard.
const ARTWORK_SIZE = 72;

export default function SearchEmptyState({query}) {
  const navigation = useNavigation();

  if (query === '') {
    return (
      <EmptyState
        artwork={<IconTile name="manage-search" size={ARTWORK_SIZE} />}
        title={translate('searchPage.introTitle')}
        message={translate('searchPage.introMessage')}
      />
    );
  }
  return (
    <EmptyState
      artwork={<IconTile name="search-off" size={ARTWORK_SIZE} />}
      title={translate('searchPage.noResultsTitle')}
      message={translate('searchPage.noResultsMessage')}>
      <Button
        variant="soft"
        label={translate('searchPage.searchBible')}
        onPress={() => navigation.navigate('TopicSearch', {query})}
      />
    </EmptyState>
  );
}
