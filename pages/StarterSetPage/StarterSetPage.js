import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Page from '../../components/layout/Page';
import PageFooter from '../../components/layout/PageFooter';
import PageHeader from '../../components/layout/PageHeader';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import AppText from '../../components/text/AppText';
import {useServices, useStores} from '../../data/AppContext';
import starterSets from '../../data/content/starterSets.json';
import {fetchPassage} from '../../data/queries/fetchPassage';
import {useBibleSource} from '../../data/queries/useBibleSource';
import {addStarterSet} from '../../data/stores/collectionActions';
import {parseFormattedReference} from '../../logic/bible/parseFormattedReference';
import {translate} from '../../logic/localization/translate';
import {createStarterCollectionId} from '../../logic/verses/collections';
import {SPACING} from '../../styles/spacing';
import ReferenceList from '../TopicSearchPage/ReferenceList';

export default function StarterSetPage({route}) {
  const navigation = useNavigation();
  const stores = useStores();
  const {storage} = useServices();
  const bibleSource = useBibleSource();
  const {showToast} = usePopups();
  const runAction = useAction();
  const [isAdding, setIsAdding] = useState(false);
  const starterSet = starterSets.find(
    ({id}) => id === route.params.starterSetId,
  );
  const {name, description, references} = starterSet;

  async function fetchAndSaveVerses() {
    const passages = await Promise.all(
      references.map(reference =>
        fetchPassage(
          {bibleSource, cache: storage.cache},
          parseFormattedReference(reference),
        ),
      ),
    );
    await addStarterSet(stores, starterSet, passages);
  }

  async function handleAdd() {
    setIsAdding(true);
    const isAdded = await runAction(
      fetchAndSaveVerses,
      translate('starterSetPage.addFailed'),
    );
    setIsAdding(false);
    if (isAdded) {
      showToast({message: translate('starterSetPage.added')});
    }
    // The user can leave while a remote source is still answering.
    if (isAdded && navigation.isFocused()) {
      navigation.replace('Collection', {
        collectionId: createStarterCollectionId(starterSet.id),
      });
    }
  }

  return (
    <Page testID="starterSetPage">
      <PageHeader title={translate('starterSetPage.title')} />
      <ReferenceList
        references={references}
        header={
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {name}
            </AppText>
            <AppText color="textMuted">{description}</AppText>
          </View>
        }
      />
      <PageFooter>
        <Button
          disabled={isAdding}
          label={translate('starterSetPage.addAll', {count: references.length})}
          onPress={handleAdd}
        />
      </PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.xs, paddingBottom: SPACING.sm},
});
