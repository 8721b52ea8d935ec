import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import GroupHeading from '../../components/layout/GroupHeading';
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

  return (
    <View style={styles.row}>
      <GroupHeading title={translate('versesPage.savedVerses')} />
      <Button
        isCompact
        variant="text"
        icon="swap-vert"
        label={getSortOrderName(sortOrder)}
        aria-label={translate('versesPage.sortLabel', {
          sortOrder: getSortOrderName(sortOrder),
        })}
        onPress={openSortMenu}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
  },
  button: {gap: SPACING.xs, paddingHorizontal: 0},
});
