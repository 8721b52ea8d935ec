import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import Button from '../../components/buttons/Button';
import Page from '../../components/layout/Page';
import PageFooter from '../../components/layout/PageFooter';
import PageHeader from '../../components/layout/PageHeader';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import AppText from '../../components/text/AppText';
import {useStores} from '../../data/AppContext';
import starterSets from '../../data/content/starterSets.json';
import {usePassageList} from '../../data/queries/usePassageList';
import {addStarterSet} from '../../data/stores/collectionActions';
import {translate} from '../../logic/localization/translate';
import {createStarterCollectionId} from '../../logic/verses/collections';
import {useIsLargeText} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import PassageList from '../TopicSearchPage/PassageList';

export default function StarterSetPage({route}) {
  const navigation = useNavigation();
  const stores = useStores();
  const {showToast} = usePopups();
  const runAction = useAction();
  const starterSet = starterSets.find(
    ({id}) => id === route.params.starterSetId,
  );
  const {name, description, references} = starterSet;
  const passageList = usePassageList(references);
  const {passages} = passageList;
  const addKey = useIsLargeText()
    ? 'starterSetPage.addAllShort'
    : 'starterSetPage.addAll';

  async function handleAdd() {
    if (await runAction(() => addStarterSet(stores, starterSet, passages))) {
      showToast({message: translate('starterSetPage.added')});
      navigation.replace('Collection', {
        collectionId: createStarterCollectionId(starterSet.id),
      });
    }
  }

  return (
    <Page testID="starterSetPage">
      <PageHeader title={translate('starterSetPage.title')} />
      <PassageList
        passageList={passageList}
        header={
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              {name}
            </AppText>
            <AppText variant="subtitle" color="textMuted">
              {description}
            </AppText>
          </View>
        }
      />
      <PageFooter>
        <Button
          disabled={passages.length < references.length}
          label={translate(addKey, {count: references.length})}
          onPress={handleAdd}
        />
      </PageFooter>
    </Page>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.xs, paddingBottom: SPACING.sm},
});
