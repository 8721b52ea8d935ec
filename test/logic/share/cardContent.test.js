import {
  createPassageContent,
  createRequestContent,
  formatContentAsText,
} from '../../../logic/share/cardContent';
import {readWebPassage} from '../../factories/readWebPassage';

const OPEN_REQUEST = {
  status: 'open',
  personName: 'Maria',
  text: 'A new job',
  notes: 'She was let go in May',
};

function formatRequest(fields, {showsName = false} = {}) {
  return formatContentAsText(
    createRequestContent({...OPEN_REQUEST, ...fields}, {showsName}),
  );
}

it('credits a passage with its reference and translation', () => {
  expect(
    formatContentAsText(createPassageContent(readWebPassage('John 11:35'))),
  ).toBe('Jesus wept.\n\nJohn 11:35 · WEB');
});

it('leaves the name and the notes off a request', () => {
  expect(formatRequest()).toBe('Please pray: A new job');
});

it('adds the name when it is turned on', () => {
  expect(formatRequest({}, {showsName: true})).toBe(
    'Please pray for Maria: A new job',
  );
});

it.each([
  ['Hired', 'We prayed: A new job\n\nAnswered January 5, 2027: Hired'],
  ['', 'We prayed: A new job\n\nAnswered January 5, 2027'],
])(
  'follows an answered request with its date and the answer %j',
  (answerText, expected) => {
    expect(
      formatRequest({status: 'answered', answeredAt: '2027-01-05', answerText}),
    ).toBe(expected);
  },
);

it('keeps the lines of a short list', () => {
  expect(formatRequest({text: 'Rest\n\n\nPeace'})).toBe(
    'Please pray: Rest\nPeace',
  );
});

it('joins more than eight lines into a paragraph', () => {
  expect(formatRequest({text: 'a\nb\nc\nd\ne\nf\ng\nh\ni'})).toBe(
    'Please pray: a b c d e f g h i',
  );
});
