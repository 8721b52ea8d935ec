import {screen} from '@testing-library/react-native';

import {renderTypedAnswer} from '../renderTypedAnswer';
import {swipeSheetDown} from '../swipeSheetDown';

const OPEN_REQUEST = {name: 'Pray for A new job'};

describe('acceptance check 6: dismissing and saving a typed answer', () => {
  it('asks before a swipe down discards the answer', async () => {
    await renderTypedAnswer({requestText: 'A new job', answerText: 'Hired'});

    await swipeSheetDown();

    expect(screen.getByText('Discard this answer?')).toBeOnTheScreen();
  });

  it('keeps the request open when the answer is discarded', async () => {
    const app = await renderTypedAnswer({
      requestText: 'A new job',
      answerText: 'Hired',
    });
    await swipeSheetDown();

    await app.pressButton('Discard');

    expect(screen.getByRole('checkbox', OPEN_REQUEST)).toBeOnTheScreen();
  });

  it('takes the request off the open list when the answer is saved', async () => {
    const app = await renderTypedAnswer({
      requestText: 'A new job',
      answerText: 'Hired',
    });

    await app.pressButton('Save');

    expect(screen.queryByRole('checkbox', OPEN_REQUEST)).not.toBeOnTheScreen();
  });

  it('lists the saved answer under Answered', async () => {
    const app = await renderTypedAnswer({
      requestText: 'A new job',
      answerText: 'Hired',
    });
    await app.pressButton('Save');

    await app.pressControl('radio', 'Answered');

    expect(screen.getByText('Hired')).toBeOnTheScreen();
  });
});
