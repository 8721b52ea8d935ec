import {StyleSheet, View} from 'react-native';

import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonLines from '../../components/layout/SkeletonLines';
import {SPACING} from '../../styles/spacing';
import PassageError from './PassageError';

const SKELETON_LINE_COUNTS = [3, 5, 2, 4, 3];

/** Takes the place of the verses while their `query` is loading or has failed. */
export default function ChapterPlaceholder({query, onSelectTranslation}) {
  return (
    <PageScrollView>
      <View style={styles.content}>
        {query.isError ? (
          <PassageError
            query={query}
            onSelectTranslation={onSelectTranslation}
          />
        ) : (
          SKELETON_LINE_COUNTS.map((lineCount, index) => (
            <SkeletonLines
              key={index}
              variant="reading"
              lineCount={lineCount}
            />
          ))
        )}
      </View>
    </PageScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.lg, paddingTop: SPACING.lg},
});
