import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import CardSegment from '../../components/cards/CardSegment';
import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import GroupHeading from '../../components/layout/GroupHeading';
import PageList from '../../components/layout/PageList';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {useCollections} from '../../data/stores/collectionHooks';
import {useDueVerses} from '../../data/stores/reviewHooks';
import {useMemoryVerses} from '../../data/stores/verseHooks';
import {translate} from '../../logic/localization/translate';
import {getMemorizedVerses} from '../../logic/memorization/selectPracticeVerses';
import {SPACING} from '../../styles/spacing';
import NothingMemorized from './NothingMemorized';
import ScopeRow from './ScopeRow';

export default function PracticeChooser() {
  const navigation = useNavigation();
  const memoryVerses = useMemoryVerses();
  const dueVerses = useDueVerses();
  const collections = useCollections();

  if (!collections) {
    return (
      <PageScrollView>
        <SkeletonCards cardCount={2} />
      </PageScrollView>
    );
  }
  if (getMemorizedVerses(memoryVerses).length === 0) {
    return <NothingMemorized />;
  }
  const practicableCollections = collections.filter(
    ({verses}) => getMemorizedVerses(verses).length > 0,
  );

  const header = (
    <View>
      <ListGroup title={translate('practicePage.chooser.title')}>
        {dueVerses.length > 0 ? (
          <ScopeRow
            icon="psychology"
            label={translate('practicePage.chooser.due')}
            note={translate('practicePage.chooser.dueNote')}
            verses={dueVerses}
            onPress={() => navigation.replaceParams({scope: 'due'})}
          />
        ) : (
          <ListRow
            icon="check"
            label={translate('practicePage.chooser.caughtUp')}
            description={translate('practicePage.chooser.caughtUpNote')}
          />
        )}
        <ScopeRow
          icon="shuffle"
          label={translate('practicePage.chooser.all')}
          note={translate('practicePage.chooser.allNote')}
          verses={memoryVerses}
          onPress={() => navigation.replaceParams({scope: 'all'})}
        />
      </ListGroup>
      {practicableCollections.length > 0 && (
        <GroupHeading
          title={translate('practicePage.chooser.collections')}
          style={styles.heading}
        />
      )}
    </View>
  );

  return (
    <PageList
      data={practicableCollections}
      keyExtractor={collection => collection.id}
      ListHeaderComponent={header}
      renderItem={({item: collection, index}) => (
        <CardSegment
          isFirst={index === 0}
          isLast={index === practicableCollections.length - 1}>
          <ScopeRow
            icon="collections-bookmark"
            label={collection.name}
            verses={collection.verses}
            onPress={() =>
              navigation.replaceParams({collectionId: collection.id})
            }
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.md},
});
