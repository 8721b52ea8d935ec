import MissingItemState from '../../components/layout/MissingItemState';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {useCollections} from '../../data/stores/collectionHooks';
import {translate} from '../../logic/localization/translate';
import CollectionMenuButton from './CollectionMenuButton';
import CollectionVerseList from './CollectionVerseList';

export default function CollectionPage({route}) {
  const {collectionId} = route.params;
  const collections = useCollections();
  const collection = collections?.find(({id}) => id === collectionId);

  return (
    <Page testID="collectionPage">
      <PageHeader title={translate('collectionPage.title')}>
        {collection && <CollectionMenuButton collection={collection} />}
      </PageHeader>
      {collection ? (
        <CollectionVerseList collection={collection} />
      ) : (
        <PageScrollView>
          {collections ? (
            <MissingItemState title={translate('collectionPage.missing')} />
          ) : (
            <SkeletonCards />
          )}
        </PageScrollView>
      )}
    </Page>
  );
}
