import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import {translate} from '../../logic/localization/translate';

export default function EmptyVerseList({statusFilter}) {
  const navigation = useNavigation();

  return (
    <EmptyState
      title={translate(`versesPage.empty.${statusFilter}.title`)}
      message={translate(`versesPage.empty.${statusFilter}.message`)}>
      {statusFilter !== 'memorized' && (
        <>
          <Button
            label={translate('versesPage.lookUp')}
            onPress={() => navigation.navigate('Lookup')}
          />
          <Button
            variant="soft"
            label={translate('versesPage.browseTopics')}
            onPress={() => navigation.navigate('TopicSearch')}
          />
          <Button
            isCompact
            variant="text"
            label={translate('versesPage.starterSets')}
            onPress={() => navigation.navigate('Collections')}
          />
        </>
      )}
    </EmptyState>
  );
}
