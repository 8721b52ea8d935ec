import {createStackNavigator, TransitionPresets} from '@react-navigation/stack';
import {StyleSheet} from 'react-native';

import ErrorBoundary from './components/layout/ErrorBoundary';
import {useReduceMotion} from './styles/motion';

const Stack = createStackNavigator();

const PRESENTATION_OPTIONS = {
  // A vertical dismiss gesture would compete with the page's own scrolling.
  modal: {...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false},
  sheet: {
    presentation: 'transparentModal',
    gestureEnabled: false,
    cardOverlayEnabled: false,
  },
};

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
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        animation: isMotionReduced ? 'none' : undefined,
        cardStyle: styles.card,
        headerShown: false,
      }}>
      {routes.map(({name, getComponent, presentation}) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={PRESENTATION_OPTIONS[presentation]}
        />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
