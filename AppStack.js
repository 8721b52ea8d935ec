import {createStackNavigator, TransitionPresets} from '@react-navigation/stack';
import {Platform, StyleSheet} from 'react-native';

import ErrorBoundary from './components/layout/ErrorBoundary';
import {useReduceMotion} from './styles/motion';

const Stack = createStackNavigator();

const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  cardOverlayEnabled: false,
};

function getScreenOptions(presentation, isMotionReduced) {
  const transition =
    presentation === 'modal' && TransitionPresets.ModalSlideFromBottomIOS;
  return {
    cardStyle: styles.card,
    // A modal's vertical dismiss gesture would compete with its own scrolling.
    gestureEnabled: presentation === 'card' && Platform.OS === 'ios',
    headerShown: false,
    ...(presentation === 'sheet' && SHEET_OPTIONS),
    ...(isMotionReduced ? {animation: 'none'} : transition),
  };
}

function renderScreenLayout({navigation, children}) {
  return (
    <ErrorBoundary
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  );
}

/** A stack of `routes`, starting at the first. Each page draws its own header. */
export default function AppStack({routes}) {
  const isMotionReduced = useReduceMotion();
  return (
    <Stack.Navigator screenLayout={renderScreenLayout}>
      {routes.map(({name, getComponent, presentation}) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={getScreenOptions(presentation, isMotionReduced)}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
