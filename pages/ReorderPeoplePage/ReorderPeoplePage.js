import {useRef, useState} from 'react';

import CardSegment from '../../components/cards/CardSegment';
import OptionRow from '../../components/cards/OptionRow';
import GroupHeading from '../../components/layout/GroupHeading';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageList from '../../components/layout/PageList';
import {useAction} from '../../components/popups/useAction';
import Icon from '../../components/text/Icon';
import {useStores} from '../../data/AppContext';
import {usePrayerList} from '../../data/stores/prayerHooks';
import {saveSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import {movePerson} from '../../logic/prayer/people';
import {useTheme} from '../../styles/ThemeContext';
import MoveButtons from './MoveButtons';

const getPersonKey = person => person.id;

export default function ReorderPeoplePage({route}) {
  const {colors} = useTheme();
  const stores = useStores();
  const runAction = useAction();
  const people = usePrayerList();
  const listRef = useRef(null);
  const [selectedId, setSelectedId] = useState(route.params?.personId);
  const selectedIndex = people?.findIndex(({id}) => id === selectedId) ?? -1;

  async function moveSelectedPerson(targetIndex) {
    const personOrder = movePerson(
      people.map(getPersonKey),
      selectedId,
      targetIndex,
    );
    if (
      await runAction(() => saveSetting(stores, 'personOrder', personOrder))
    ) {
      listRef.current?.scrollToIndex({index: targetIndex, viewPosition: 0.5});
    }
  }

  function renderPerson({item: person, index}) {
    const isSelected = person.id === selectedId;
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === people.length - 1}
        style={isSelected && {backgroundColor: colors.accentSoft}}>
        <OptionRow
          label={person.name}
          isSelected={isSelected}
          trailing={isSelected && <Icon name="swap-vert" />}
          onPress={() => setSelectedId(person.id)}
        />
      </CardSegment>
    );
  }

  return (
    <Page testID="reorderPeoplePage">
      <PageHeader title={translate('reorderPeoplePage.title')} />
      {people && (
        <>
          <PageList
            ref={listRef}
            data={people}
            keyExtractor={getPersonKey}
            renderItem={renderPerson}
            ListHeaderComponent={
              <GroupHeading
                title={translate('reorderPeoplePage.instruction')}
              />
            }
            onLoad={() =>
              listRef.current.scrollToIndex({
                index: selectedIndex,
                viewPosition: 0.5,
              })
            }
          />
          <MoveButtons
            selectedIndex={selectedIndex}
            personCount={people.length}
            onMove={moveSelectedPerson}
          />
        </>
      )}
    </Page>
  );
}
