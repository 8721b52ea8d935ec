import {StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Touchable from '../buttons/Touchable';
import GroupHeading from '../layout/GroupHeading';
import AppText from '../text/AppText';
import {TILE_MARGIN} from './NumberTile';

/** `books` are items of BOOKS. `onSelect` receives a book's id. */
export default function BookGrid({books, onSelect}) {
  const styles = useThemedStyles(createStyles);
  const widthStyle = useIsLargeText() ? styles.fullWidth : styles.halfWidth;
  const testaments = [...new Set(books.map(book => book.testament))];

  return testaments.map(testament => (
    <View key={testament}>
      <GroupHeading title={translate(`references.testaments.${testament}`)} />
      <View style={styles.grid}>
        {books
          .filter(book => book.testament === testament)
          .map(({id, name}) => (
            <Touchable
              key={id}
              aria-label={name}
              onPress={() => onSelect(id)}
              style={[styles.cell, widthStyle]}>
              <View style={styles.tile}>
                <AppText variant="excerpt">{name}</AppText>
              </View>
            </Touchable>
          ))}
      </View>
    </View>
  ));
}

function createStyles({colors}) {
  return StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: -TILE_MARGIN,
    },
    cell: {padding: TILE_MARGIN},
    halfWidth: {width: '50%'},
    fullWidth: {width: '100%'},
    tile: {
      backgroundColor: colors.surface,
      borderRadius: RADII.medium,
      flexGrow: 1,
      justifyContent: 'center',
      minHeight: 50,
      paddingLeft: SPACING.md,
      paddingVertical: SPACING.xs,
    },
  });
}
