import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import PageScrollView from '../../components/layout/PageScrollView';
import {translate} from '../../logic/localization/translate';

export default function NothingMemorized() {
  const navigation = useNavigation();
  return (
    <PageScrollView>
      <EmptyState
        title={translate('practicePage.empty.title')}
        message={translate('practicePage.empty.message')}>
        <Button
          label={translate('practicePage.empty.action')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Verses'})}
        />
      </EmptyState>
    </PageScrollView>
  );
}
