import {useIsFocused, useNavigation} from '@react-navigation/native';

import {translate} from '../../logic/localization/translate';
import Button from '../buttons/Button';
import EmptyState from './EmptyState';

/**
 * Says that a screen's item was deleted elsewhere. A screen that deletes its
 * own item loses focus as it closes, and shows nothing.
 */
export default function MissingItemState({title, message}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  if (!isFocused) {
    return null;
  }
  return (
    <EmptyState title={title} message={message}>
      <Button label={translate('errors.goBack')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
