import {render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import FirstLetterExercise from '../../components/recitation/FirstLetterExercise';
import {typeFirstLetters} from '../typeFirstLetters';

function renderExercise(text) {
  const onComplete = jest.fn();
  render(<FirstLetterExercise text={text} onComplete={onComplete} />, {
    wrapper: SafeAreaProvider,
  });
  return {onComplete};
}

function getWord(text) {
  return screen.getByText(text, {includeHiddenElements: true});
}

it('shows a word once its first letter is typed', async () => {
  renderExercise('Pray without ceasing.');

  await typeFirstLetters('p');

  expect(getWord('Pray')).not.toHaveStyle({opacity: 0});
});

it('hides the word at the cursor', async () => {
  renderExercise('Pray without ceasing.');

  await typeFirstLetters('p');

  expect(getWord('without')).toHaveStyle({opacity: 0});
});

it('gives a screen reader only the revealed words', async () => {
  renderExercise('Pray without ceasing.');

  await typeFirstLetters('pw');

  expect(screen.getByRole('group')).toHaveAccessibleName('Pray without');
});

it('completes once when typing continues past the last word', async () => {
  const {onComplete} = renderExercise('Jesus wept.');

  await typeFirstLetters('jw');
  await typeFirstLetters('jwx');

  expect(onComplete).toHaveBeenCalledTimes(1);
});
