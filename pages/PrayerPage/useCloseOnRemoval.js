import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Closes a detail screen whose item was removed, here or on another device. */
export function useCloseOnRemoval(isRemoved) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isRemoved && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isRemoved, navigation]);
}
