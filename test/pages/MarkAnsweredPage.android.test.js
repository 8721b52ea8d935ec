import {screen} from '@testing-library/react-native';

import {renderTypedAnswer} from '../renderTypedAnswer';

describe('Mark Answered on Android', () => {
  it('asks before Back discards the answer', async () => {
    const app = await renderTypedAnswer({
      requestText: 'A new job',
      answerText: 'Hired',
    });

    await app.device.pressAndroidBack();

    expect(screen.getByText('Discard this answer?')).toBeOnTheScreen();
  });

  it('keeps the answer when the user goes on editing after Close', async () => {
    const app = await renderTypedAnswer({
      requestText: 'A new job',
      answerText: 'Hired',
    });

    await app.pressButton('Close');
    await app.pressButton('Keep editing');

    expect(screen.getByDisplayValue('Hired')).toBeOnTheScreen();
  });
});
