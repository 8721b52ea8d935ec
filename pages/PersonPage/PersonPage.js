import IconButton from '../../components/buttons/IconButton';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {usePopups} from '../../components/popups/PopupContext';
import {useConfirmedDeletion} from '../../components/popups/useConfirmedDeletion';
import {useStores} from '../../data/AppContext';
import {deletePerson} from '../../data/stores/personActions';
import {usePrayerList} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import PrayerCelebration from '../PrayerPage/PrayerCelebration';
import {useCloseOnRemoval} from '../PrayerPage/useCloseOnRemoval';
import PersonRequestList from './PersonRequestList';

export default function PersonPage({navigation, route}) {
  const {personId} = route.params;
  const stores = useStores();
  const confirmDeletion = useConfirmedDeletion();
  const {showMenu} = usePopups();
  const people = usePrayerList();
  const person = people?.find(({id}) => id === personId);
  useCloseOnRemoval(people !== undefined && !person);

  function handleDelete() {
    confirmDeletion({
      title: translate('personPage.deleteTitle', {name: person.name}),
      message: translate('personPage.deleteMessage', {
        count: person.requestIds.length,
      }),
      deleteItem: () => deletePerson(stores, person),
    });
  }

  function showOptions() {
    showMenu({
      title: person.name,
      items: [
        {
          icon: 'edit',
          label: translate('personPage.rename'),
          onPress: () => navigation.navigate('PersonEditor', {personId}),
        },
        {
          icon: 'swap-vert',
          label: translate('reorderPeoplePage.title'),
          onPress: () => navigation.navigate('ReorderPeople', {personId}),
        },
        {
          icon: 'delete-outline',
          label: translate('personPage.delete'),
          isDestructive: true,
          onPress: handleDelete,
        },
      ],
    });
  }

  return (
    <Page testID="personPage">
      <PageHeader title={translate('prayerPage.title')}>
        {person && (
          <IconButton
            icon="more-horiz"
            label={translate('personPage.options')}
            onPress={showOptions}
          />
        )}
      </PageHeader>
      {person && <PersonRequestList person={person} />}
      <PrayerCelebration />
    </Page>
  );
}
