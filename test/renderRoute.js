import {NavigationContainer} from '@react-navigation/native';
import {QueryClientProvider} from '@tanstack/react-query';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import {FULL_SCREEN_ROUTES, ROUTES_BY_TAB} from '../AppRoutes';
import AppStack from '../AppStack';
import PopupProvider from '../components/popups/PopupProvider';
import {createQueryClient} from '../data/queries/createQueryClient';
import {getStores} from '../data/stores/createStores';
import LaunchGate from '../pages/LaunchPage/LaunchGate';
import ReduceMotionProvider from '../styles/ReduceMotionProvider';
import {createTestServices} from './factories/createTestServices';
import {createTestStorage} from './factories/createTestStorage';
import {createFakeDevice} from './fakes/createFakeDevice';

const ROUTES = [...Object.values(ROUTES_BY_TAB).flat(), ...FULL_SCREEN_ROUTES];
const FRAME_MS = 17;

/**
 * Renders a stack that starts at `route`, `{name, params}`, on real stores and
 * with reduced motion. Without Today, the tabs and sync, it is faster than renderApp.
 */
export async function renderRoute(
  route,
  {records, services: serviceOverrides} = {},
) {
  jest.useFakeTimers({now: new Date('2027-01-08T07:05:00')});
  const device = createFakeDevice({isMotionReduced: true, fontScale: 1});
  const storage = createTestStorage({records});
  const services = createTestServices({storage, ...serviceOverrides});

  /** The second frame commits what the first one loaded. */
  async function flushFrames() {
    await device.advanceTime(FRAME_MS);
    await device.advanceTime(FRAME_MS);
  }

  async function pressControl(role, name) {
    fireEvent.press(await screen.findByRole(role, {name}));
    await flushFrames();
  }

  render(
    <GestureHandlerRootView>
      <ReduceMotionProvider>
        <QueryClientProvider client={createQueryClient()}>
          <LaunchGate services={services}>
            <PopupProvider>
              <NavigationContainer initialState={{routes: [route]}}>
                <AppStack routes={ROUTES} />
              </NavigationContainer>
            </PopupProvider>
          </LaunchGate>
        </QueryClientProvider>
      </ReduceMotionProvider>
    </GestureHandlerRootView>,
  );
  await flushFrames();

  return {
    services,
    stores: await getStores(services),
    pressControl,
    pressButton: name => pressControl('button', name),
  };
}
