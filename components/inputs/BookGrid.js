import {StyleSheet, View} from 'react-native';

import {translate} from '../../logic/localization/translate';
import {useIsLargeText} from '../../styles/layoutHooks';
import {RADII, SPACING} from '../../styles/spacing';
import {useThemedStyles} from '../../styles/ThemeContext';
import Touchable from '../buttons/Touchable';
import GroupHeading from '../layout/GroupHeading';
import AppText from '../text/AppText';

/** A column of `books` (items of BOOKS) for each testament. `onSelect` receives an id. */
export default function BookGrid({books, onSelect}) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const testaments = [...new Set(books.map(book => book.testament))];

  function renderBook({id, name}) {
    return (
      <Touchable
        key={id}
        aria-label={name}
        onPress={() => onSelect(id)}
        style={styles.book}>
        <AppText variant="excerpt">{name}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.grid, !isLargeText && styles.row]}>
      {testaments.map(testament => (
        <View
          key={testament}
          style={[styles.testament, !isLargeText && styles.equalWidth]}>
          <GroupHeading
            title={translate(`references.testaments.${testament}`)}
          />
          {books.filter(book => book.testament === testament).map(renderBook)}
        </View>
      ))}
    </View>
  );
}

function createStyles({colors}) {
  return StyleSheet.create({
    grid: {gap: SPACING.sm},
    row: {flexDirection: 'row'},
    testament: {gap: 6},
    equalWidth: {flex: 1},
    book: {
      backgroundColor: colors.surface,
      borderRadius: RADII.medium,
      justifyContent: 'center',
      minHeight: 48,
      paddingLeft: SPACING.md,
      paddingVertical: SPACING.xs,
    },
  });
}
