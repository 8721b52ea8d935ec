import {memo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Card from '../../components/cards/Card';
import GroupHeading from '../../components/layout/GroupHeading';
import SkeletonLines from '../../components/layout/SkeletonLines';
import AppText from '../../components/text/AppText';
import {usePassage} from '../../data/queries/usePassage';
import {parseFormattedReference} from '../../logic/bible/parseFormattedReference';
import {SPACING} from '../../styles/spacing';
import PassageError from '../ReaderPage/PassageError';
import PassageCard from './PassageCard';

/** Loads its own text, so one failed verse does not fail the list. */
function ReferenceCard({reference}) {
  const [translationId, setTranslationId] = useState(null);
  const query = usePassage(parseFormattedReference(reference), translationId);

  if (query.data) {
    return <PassageCard passage={query.data} source="topic" />;
  }
  if (query.isError) {
    return (
      <View>
        <GroupHeading title={reference} />
        <PassageError query={query} onSelectTranslation={setTranslationId} />
      </View>
    );
  }
  return (
    <Card style={styles.skeleton}>
      <AppText variant="bodyStrong">{reference}</AppText>
      <SkeletonLines lineCount={4} variant="reading" />
    </Card>
  );
}

export default memo(ReferenceCard);

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.sm},
});
