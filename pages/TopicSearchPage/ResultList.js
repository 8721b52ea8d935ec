import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';

import PageList from '../../components/layout/PageList';
import {SPACING} from '../../styles/spacing';

/** A list of cards under `header`. It scrolls to the top when `scrollResetKey` changes. */
export default function ResultList({
  header,
  scrollResetKey,
  renderCard,
  ...listProps
}) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop({animated: false});
  }, [scrollResetKey]);

  return (
    <PageList
      ref={listRef}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({item}) => (
        <View style={styles.item}>{renderCard(item)}</View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.sm, paddingBottom: SPACING.sm},
  item: {paddingBottom: SPACING.md},
});
