import {render, screen, userEvent} from '@testing-library/react-native';
import {Text} from 'react-native';

import ErrorBoundary from '../../components/layout/ErrorBoundary';

function renderFailingScreen() {
  // React logs each error that a boundary catches.
  console.error.mockImplementation(() => {});
  const onBack = jest.fn();
  const Screen = jest.fn(() => {
    throw new Error('render failed');
  });
  render(
    <ErrorBoundary onBack={onBack}>
      <Screen />
    </ErrorBoundary>,
  );
  return {Screen, onBack};
}

it('renders the screen again on Try Again', async () => {
  const {Screen} = renderFailingScreen();

  Screen.mockImplementation(() => <Text>Recovered</Text>);
  await userEvent.press(screen.getByRole('button', {name: 'Try Again'}));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

it('offers a way back', async () => {
  const {onBack} = renderFailingScreen();

  await userEvent.press(screen.getByRole('button', {name: 'Go back'}));

  expect(onBack).toHaveBeenCalledTimes(1);
});
