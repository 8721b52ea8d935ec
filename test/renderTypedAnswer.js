import {screen} from '@testing-library/react-native';

import {createPerson, createRequest} from './factories/prayerRecords';
import {renderApp} from './renderApp';

/** Launches the app and leaves Mark Answered open with an unsaved answer. */
export async function renderTypedAnswer({requestText, answerText}) {
  const app = await renderApp({
    records: [createPerson('Ben'), createRequest(requestText, 'Ben')],
  });
  await app.openTab('Prayer');
  await app.pressButton(requestText);
  await app.pressButton('Mark Answered');
  await app.user.paste(
    screen.getByLabelText('How was it answered?'),
    answerText,
  );
  return app;
}
