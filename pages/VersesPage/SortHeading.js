import {StyleSheet} from 'react-native';

import GroupHeading from '../../components/layout/GroupHeading';
import ListToolbar from '../../components/layout/ListToolbar';
import {usePopups} from '../../components/popups/PopupContext';
import {translate} from '../../logic/localization/translate';
import {SORT_ORDERS} from '../../logic/verses/verseLists';
import {SPACING} from '../../styles/spacing';
import {useSortOrder} from './useSortOrder';

function getSortOrderName(sortOrder) {
  return translate(`versesPage.sortOrders.${sortOrder}`);
}

export default function SortHeading() {
  const {showMenu} = usePopups();
  const {sortOrder, saveSortOrder} = useSortOrder();

  function openSortMenu() {
    showMenu({
      title: translate('versesPage.sortBy'),
      items: SORT_ORDERS.map(option => ({
        label: getSortOrderName(option),
        isSelected: option === sortOrder,
        onPress: () => saveSortOrder(option),
      })),
    });
  }

  const sortButtonProps = {
    icon: 'swap-vert',
    label: getSortOrderName(sortOrder),
    'aria-label': translate('versesPage.sortLabel', {
      sortOrder: getSortOrderName(sortOrder),
    }),
    onPress: openSortMenu,
  };

  return (
    <ListToolbar buttonProps={sortButtonProps} style={styles.toolbar}>
      <GroupHeading title={translate('versesPage.savedVerses')} />
    </ListToolbar>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingTop: SPACING.xs},
});
