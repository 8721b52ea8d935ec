import {screen} from '@testing-library/react-native';

import {renderApp} from './renderApp';

/** Opens the Prayer tab and presses each of `buttonNames` in turn. */
export async function renderPrayerTab(records, ...buttonNames) {
  const app = await renderApp({records});
  await app.openTab('Prayer');
  for (const name of buttonNames) {
    await app.pressButton(name);
  }
  const fillField = (label, text) =>
    app.user.paste(screen.getByLabelText(label), text);
  return {...app, fillField};
}
