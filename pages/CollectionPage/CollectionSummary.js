import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import AppText from '../../components/text/AppText';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import ConflictNotice from '../ConflictPage/ConflictNotice';
import PracticeBanner from '../VersesPage/PracticeBanner';
import SortHeading from '../VersesPage/SortHeading';

export default function CollectionSummary({collection}) {
  const navigation = useNavigation();
  const {id: collectionId, name, verses} = collection;
  const chooseButtonProps = {
    icon: 'playlist-add-check',
    label: translate('collectionVersesPage.title'),
    onPress: () => navigation.navigate('CollectionVerses', {collectionId}),
  };

  return (
    <View>
      <View style={styles.summary}>
        <AppText role="heading" variant="title">
          {name}
        </AppText>
        <ConflictNotice type="collection" id={collectionId} />
        {verses.length > 0 ? (
          <>
            <PracticeBanner
              title={translate('collectionPage.verseCount', {
                count: verses.length,
              })}
              memoryVerses={verses}
              onPractice={() => navigation.navigate('Practice', {collectionId})}
            />
            <Button isCompact variant="soft" {...chooseButtonProps} />
          </>
        ) : (
          <EmptyState
            title={translate('collectionPage.emptyTitle')}
            message={translate('collectionPage.emptyMessage')}>
            <Button {...chooseButtonProps} />
          </EmptyState>
        )}
      </View>
      {verses.length > 0 && <SortHeading />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.md},
});
