import {createJournalEntryFields} from '../../../logic/journal/createJournalEntryFields';

function createFields(markdown) {
  return createJournalEntryFields('2027-01-08', markdown);
}

it('stores the Markdown as given', () => {
  expect(createFields('[a](/b)')).toMatchObject({
    date: '2027-01-08',
    body: '[a](/b)',
  });
});

it('derives plainText without syntax or escapes', () => {
  const {plainText} = createFields(
    '# Rest\n\nBe **st**ill\\.\n\n- <u>Pray</u>',
  );

  expect(plainText).toBe('Rest\nBe still.\nPray');
});

it('lists each quoted reference once', () => {
  const {insertedRefs} = createFields(
    '> **John 3:16 (WEB)**\n\n> **Psalm 23:1–3 (KJV)**\n\n> John 3:16 (KJV)',
  );

  expect(insertedRefs).toEqual(['John 3:16', 'Psalm 23:1–3']);
});

it.each([
  ['a reference outside a quote', 'John 3:16 (WEB)'],
  ['a caption that is not a reference', '> Meeting 3:16 (Tuesday)'],
])('ignores %s', (_description, markdown) => {
  expect(createFields(markdown).insertedRefs).toEqual([]);
});
