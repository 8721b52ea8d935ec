import {validateForm} from '../../../logic/forms/validateForm';
import {
  ANSWER_FORM_SCHEMA,
  BLESSING_FORM_SCHEMA,
  PERSON_FORM_SCHEMA,
  REQUEST_FORM_SCHEMA,
} from '../../../logic/prayer/formSchemas';

function validateRequest(values) {
  return validateForm(REQUEST_FORM_SCHEMA, {
    personName: 'Ben',
    text: 'A new job',
    notes: '',
    ...values,
  });
}

function validatePerson(values) {
  return validateForm(PERSON_FORM_SCHEMA, {
    name: 'Ben',
    requestText: '',
    scheduleKind: 'daily',
    weekdays: [],
    ...values,
  });
}

describe('the request form', () => {
  it('trims the text', () => {
    expect(validateRequest({text: ' A new job\n'}).validValues.text).toBe(
      'A new job',
    );
  });

  it('rejects text that is only whitespace', () => {
    expect(validateRequest({text: ' \n'})).toEqual({
      validValues: null,
      errors: {text: 'Write what you’re praying for.'},
    });
  });

  it('accepts 500 characters, counted as code points', () => {
    expect(validateRequest({text: '🙏'.repeat(500)}).errors).toEqual({});
  });

  it('says by how much the text is too long', () => {
    expect(validateRequest({text: 'a'.repeat(503)}).errors).toEqual({
      text: 'This is 3 characters too long.',
    });
  });
});

describe('the person form', () => {
  it('rejects a name of 61 characters', () => {
    expect(validatePerson({name: 'a'.repeat(61)}).errors).toEqual({
      name: 'This is 1 character too long.',
    });
  });

  it('reports a missing name and missing weekdays together', () => {
    expect(validatePerson({name: '', scheduleKind: 'weekly'}).errors).toEqual({
      name: 'Enter a name.',
      weekdays: 'Choose at least one day.',
    });
  });
});

describe('the answer form', () => {
  it.each([
    [0, {}],
    [1000, {}],
    [1001, {answerText: 'This is 1 character too long.'}],
  ])('checks an answer of %i characters', (length, expectedErrors) => {
    const values = {answerText: 'a'.repeat(length)};

    expect(validateForm(ANSWER_FORM_SCHEMA, values).errors).toEqual(
      expectedErrors,
    );
  });
});

describe('the blessing form', () => {
  it('requires text', () => {
    expect(validateForm(BLESSING_FORM_SCHEMA, {text: ''}).errors).toEqual({
      text: 'Write a few words about the blessing.',
    });
  });
});
