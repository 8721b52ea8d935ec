import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../styles/spacing';
import Divider from '../layout/Divider';
import GroupHeading from '../layout/GroupHeading';
import AppText from '../text/AppText';
import Card from './Card';

/** A card of rows with dividers between them, as in Settings. */
export default function ListGroup({title, footnote, children}) {
  return (
    <View>
      {title && <GroupHeading title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote && (
        <AppText variant="caption" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  footnote: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm},
});
