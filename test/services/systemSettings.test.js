import {Appearance} from 'react-native';

import {createSystemSettings} from '../../services/systemSettings';

jest.mock('react-native-localize', () => require('../fakes/localizeMock'));

it.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])(
  'applies the appearance %s as the color scheme %s',
  (appearance, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createSystemSettings().applyAppearance(appearance);

    expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  },
);
