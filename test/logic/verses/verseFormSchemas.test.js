import {validateForm} from '../../../logic/forms/validateForm';
import {
  COLLECTION_FORM_SCHEMA,
  OWN_TEXT_FORM_SCHEMA,
} from '../../../logic/verses/verseFormSchemas';

function validateOwnText(values) {
  return validateForm(OWN_TEXT_FORM_SCHEMA, {
    reference: 'jn 11 35',
    translation: 'ASV',
    text: 'Jesus wept.',
    ...values,
  });
}

it('converts valid own text to a passage', () => {
  expect(validateOwnText({}).validValues).toEqual({
    reference: 'John 11:35',
    book: 'John',
    chapter: 11,
    verseStart: 35,
    verseEnd: 35,
    translation: 'ASV',
    text: 'Jesus wept.',
    isOwnText: true,
  });
});

it('joins pasted lines with single spaces', () => {
  const {validValues} = validateOwnText({text: '\u202d Jesus\n\t wept. '});

  expect(validValues.text).toBe('Jesus wept.');
});

it.each([
  ['reference', '', 'Enter a reference, such as John 3:16.'],
  ['reference', 'John 3:99', 'John 3 has 36 verses.'],
  [
    'reference',
    'John 3:16; Luke 2:1',
    'Enter one verse, or one run of verses in a chapter.',
  ],
  ['translation', ' ', 'Add a name, such as NIV.'],
  ['text', '…', 'Type or paste the words of the verse.'],
])('rejects the %s %j', (fieldName, value, expectedMessage) => {
  expect(validateOwnText({[fieldName]: value}).errors).toEqual({
    [fieldName]: expectedMessage,
  });
});

it('rejects a collection name of more than 60 code points', () => {
  const {errors} = validateForm(COLLECTION_FORM_SCHEMA, {name: 'a'.repeat(61)});

  expect(errors).toHaveProperty('name');
});
