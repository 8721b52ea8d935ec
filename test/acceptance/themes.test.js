import {screen} from '@testing-library/react-native';

import {getTheme} from '../../styles/themes';
import {renderApp} from '../renderApp';

async function renderWithPrayerTheme7AndAppTheme2() {
  const app = await renderApp();
  await app.openTab('Settings');
  await app.pressButton(/^Theme/);
  await app.pressButton('Prayer, Same as app');
  await app.pressControl('radio', 'Vineyard');
  await app.pressButton('Close');
  await app.pressControl('radio', 'Dawn');
  await app.pressButton('Back');
  return app;
}

describe('acceptance check 12: a tab theme and an app theme', () => {
  it.each([
    ['Prayer', 7],
    ['Today', 2],
    ['Verses', 2],
    ['Journal', 2],
    ['Settings', 2],
  ])('draws the %s tab in theme %i', async (tabName, themeId) => {
    const app = await renderWithPrayerTheme7AndAppTheme2();

    await app.openTab(tabName);

    expect(screen.getAllByRole('heading')[0]).toHaveStyle({
      color: getTheme(themeId, 'light').colors.text,
    });
  });
});
