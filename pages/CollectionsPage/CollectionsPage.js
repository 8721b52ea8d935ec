import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import CardSegment from '../../components/cards/CardSegment';
import ListRow from '../../components/cards/ListRow';
import GroupHeading from '../../components/layout/GroupHeading';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageList from '../../components/layout/PageList';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {useCollections} from '../../data/stores/collectionHooks';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import CollectionRow from './CollectionRow';
import StarterSetGroup from './StarterSetGroup';

export default function CollectionsPage() {
  const navigation = useNavigation();
  const collections = useCollections();

  function renderCollection({item, index}) {
    return (
      <CardSegment isFirst={index === 0}>
        <CollectionRow collection={item} />
      </CardSegment>
    );
  }

  return (
    <Page testID="collectionsPage">
      <PageHeader title={translate('collectionsPage.title')} />
      <PageList
        data={collections ?? []}
        keyExtractor={collection => collection.id}
        renderItem={renderCollection}
        ListHeaderComponent={
          <GroupHeading title={translate('collectionsPage.ownHeading')} />
        }
        ListFooterComponent={
          collections ? (
            <View style={styles.footer}>
              <CardSegment isFirst={collections.length === 0} isLast>
                <ListRow
                  icon="add"
                  label={translate('collectionsPage.create')}
                  description={translate('collectionsPage.createDescription')}
                  onPress={() => navigation.navigate('CollectionEditor')}
                />
              </CardSegment>
              <StarterSetGroup collections={collections} />
            </View>
          ) : (
            <SkeletonCards />
          )
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: {gap: SPACING.md},
});
