import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import SkeletonCards from '../../components/layout/SkeletonCards';
import IconTile from '../../components/text/IconTile';
import {translate} from '../../logic/localization/translate';

/** `savedCount` is undefined while the verses load. */
export default function NoVerses({savedCount}) {
  const navigation = useNavigation();
  if (savedCount === undefined) {
    return <SkeletonCards lineCount={2} />;
  }
  if (savedCount > 0) {
    return (
      <EmptyState
        artwork={<IconTile name="search-off" size={64} />}
        title={translate('widgetVersePage.noMatchesTitle')}
        message={translate('widgetVersePage.noMatchesMessage')}
      />
    );
  }
  return (
    <EmptyState
      title={translate('widgetVersePage.emptyTitle')}
      message={translate('widgetVersePage.emptyMessage')}>
      <Button
        label={translate('widgetVersePage.lookUp')}
        onPress={() => navigation.navigate('Lookup')}
      />
    </EmptyState>
  );
}
