import {render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';

import RichTextInput from '../../services/RichTextInput';

function getNativeProps() {
  render(<RichTextInput aria-label="Journal entry" />);
  return screen.getByLabelText('Journal entry').props;
}

afterEach(() => jest.restoreAllMocks());

it('gives the native view an accessibility label', () => {
  expect(getNativeProps().accessibilityLabel).toBe('Journal entry');
});

it('has a typing shortcut only for a bulleted list', () => {
  expect(getNativeProps().textShortcuts).toEqual([
    {trigger: '- ', style: 'unordered_list'},
  ]);
});

it('does not turn addresses into links', () => {
  expect(getNativeProps().linkRegex).toMatchObject({isDisabled: true});
});

it.each([
  ['ios', false],
  ['android', true],
])('on %s sets useHtmlNormalizer to %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(getNativeProps().useHtmlNormalizer).toBe(expected);
});
