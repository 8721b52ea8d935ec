import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

/**
 * Returns a function that opens Verse Lookup with Insert. Route params must be
 * serializable, so the passage comes back as a param of the calling route.
 */
export function useVersePicker(onPick) {
  const navigation = useNavigation();
  const route = useRoute();
  const pickedPassage = route.params?.pickedPassage;
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (pickedPassage) {
      navigation.setParams({pickedPassage: undefined});
      handlePick(pickedPassage);
    }
  }, [navigation, pickedPassage]);

  return () => navigation.push('Lookup', {callerRouteKey: route.key});
}

/** Closes Verse Lookup and hands `passage` to the route that called useVersePicker. */
export function returnPickedPassage(navigation, callerRouteKey, passage) {
  navigation.goBack();
  navigation.dispatch({
    ...CommonActions.setParams({pickedPassage: passage}),
    source: callerRouteKey,
  });
}
