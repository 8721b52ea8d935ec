import {fireEventAsync, screen} from '@testing-library/react-native';

// userEvent cannot type the last key, which unmounts the input.
export function typeFirstLetters(keys) {
  return fireEventAsync.changeText(
    screen.getByLabelText('First letter of the next word'),
    keys,
  );
}
