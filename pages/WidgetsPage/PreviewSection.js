import {StyleSheet, View} from 'react-native';

import Card from '../../components/cards/Card';
import GroupHeading from '../../components/layout/GroupHeading';
import SkeletonLines from '../../components/layout/SkeletonLines';
import {PREVIEW_HEIGHT} from './useWidgetPreview';

/** A heading over a widget preview, or over a skeleton while `children` is undefined. */
export default function PreviewSection({title, children}) {
  return (
    <View>
      <GroupHeading title={title} />
      {children ?? (
        <Card style={styles.skeleton}>
          <SkeletonLines lineCount={4} variant="reading" />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {justifyContent: 'center', minHeight: PREVIEW_HEIGHT},
});
