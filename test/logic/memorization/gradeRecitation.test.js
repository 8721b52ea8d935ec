import fc from 'fast-check';

import {gradeRecitation} from '../../../logic/memorization/gradeRecitation';
import {isPassingGrade} from '../../../logic/memorization/grades';

function getStatuses(expectedText, typedText) {
  return gradeRecitation(expectedText, typedText).wordResults.map(
    result => result.status,
  );
}

describe('differences that are ignored', () => {
  it.each(["Lord's", 'lords', 'LORD’S', 'Lord‘s', 'Lordʼs', 'Lord`s'])(
    'accepts %s for Lord’s as one correct word',
    typedText => {
      expect(getStatuses('Lord’s', typedText)).toEqual(['correct']);
    },
  );

  it('counts faith—and as two words', () => {
    expect(getStatuses('faith—and', 'faith and')).toEqual([
      'correct',
      'correct',
    ]);
  });

  it.each(['self-control', 'self control', 'selfcontrol'])(
    'accepts %s for self-control',
    typedText => {
      expect(getStatuses('self-control', typedText)).toEqual(['correct']);
    },
  );

  it.each([
    ['punctuation', '“Peace! Be still!”', 'peace, be\nstill'],
    ['an accent', 'Señor', 'senor'],
    ['a ligature', 'Cæsar', 'Caesar'],
    ['an added hyphen', 'loving kindness', 'loving-kindness'],
    ['a closed compound', 'for ever and ever', 'forever and ever'],
    ['a dictated numeral', 'forty days', '40 days'],
    ['a dictated compound numeral', 'the ninety-nine', 'the 99'],
    ['a dictated large numeral', 'five thousand men', '5,000 men'],
    ['a dictated ordinal', 'the third day', 'the 3rd day'],
    ['a doubled consonant', 'Wonderful, Counsellor', 'wonderful counselor'],
    ['a modern spelling', 'fulness of joy', 'fullness of joy'],
    ['a dictated “oh”', 'O my soul', 'Oh my soul'],
    ['American spelling', 'love thy neighbour', 'love thy neighbor'],
    ['the iOS dictation placeholder', 'Jesus wept', 'Jesus wept\uFFFC'],
  ])('ignores %s', (_, expectedText, typedText) => {
    expect(gradeRecitation(expectedText, typedText).accuracy).toBe(1);
  });
});

describe('typos and other words', () => {
  it.each([
    ['lvoe', 'love'],
    ['teh', 'the'],
    ['wrold', 'world'],
    ['shepard', 'shepherd'],
    ['beleives', 'believes'],
    ['rightousnes', 'righteousness'],
    ['Yaweh', 'Yahweh'],
  ])('forgives the typo %s for %s', (typedText, expectedText) => {
    expect(gradeRecitation(expectedText, typedText)).toMatchObject({
      accuracy: 1,
      wordResults: [{status: 'typo'}],
    });
  });

  it.each([
    ['live', 'love'],
    ['form', 'from'],
    ['word', 'world'],
    ['what', 'that'],
    ['heard', 'heart'],
    ['loves', 'loved'],
    ['parish', 'perish'],
    ['angle', 'angel'],
    ['external', 'eternal'],
    ['thy', 'the'],
    ['liveth', 'loveth'],
    ['Judas', 'Judah'],
    ['unrighteous', 'righteous'],
    ['41', '40'],
  ])('marks the word %s wrong for %s', (typedText, expectedText) => {
    expect(getStatuses(expectedText, typedText)).toEqual(['wrong']);
  });

  it('forgives a letter typed for the space bar', () => {
    expect(getStatuses('God so', 'Godbso')).toEqual(['typo', 'typo']);
  });

  it('marks letters that are far from the word wrong', () => {
    expect(getStatuses('love', 'lxxe')).toEqual(['wrong']);
  });
});

describe('alignment', () => {
  it('counts one mistake for a word left out in the middle', () => {
    expect(getStatuses('God so loved the world', 'God so the world')).toEqual([
      'correct',
      'correct',
      'missed',
      'correct',
      'correct',
    ]);
  });

  it('forgives a typo that follows an omitted word', () => {
    expect(getStatuses('God so loved', 'God lovd')).toEqual([
      'correct',
      'missed',
      'typo',
    ]);
  });

  it.each([
    ['Verily, verily', 'verly verily', ['typo', 'correct']],
    ['Holy, holy, holy', 'holy hloy holy', ['correct', 'typo', 'correct']],
    ['Verily, verily', 'truly verily', ['wrong', 'correct']],
  ])(
    'keeps the repetition “%s” aligned with “%s”',
    (expectedText, typedText, statuses) => {
      expect(getStatuses(expectedText, typedText)).toEqual(statuses);
    },
  );

  it('reports an extra word where it was typed', () => {
    expect(getStatuses('Jesus wept', 'Jesus then wept')).toEqual([
      'correct',
      'extra',
      'correct',
    ]);
  });

  it('reports what was typed for a wrong word', () => {
    expect(gradeRecitation('wept', 'Cried').wordResults).toMatchObject([
      {status: 'wrong', expectedWord: {text: 'wept'}, typedText: 'Cried'},
    ]);
  });

  it('reports every expected word once and in order, whatever is typed', () => {
    const words = fc.array(
      fc.constantFrom('for', 'ever', 'forever', 'the', 'teh', 'a', '40'),
    );

    fc.assert(
      fc.property(words, words, (expectedWords, typedWords) => {
        const {wordResults} = gradeRecitation(
          expectedWords.join(' '),
          typedWords.join(' '),
        );
        expect(
          wordResults.flatMap(result => result.expectedWord?.text ?? []),
        ).toEqual(expectedWords);
      }),
      {seed: 1},
    );
  });
});

describe('accuracy', () => {
  const TEN_WORDS = 'I can do all things through Christ, who strengthens me.';

  it('is 0 when nothing is typed', () => {
    expect(gradeRecitation(TEN_WORDS, '').accuracy).toBe(0);
  });

  it('falls with extra words', () => {
    expect(gradeRecitation('Jesus wept', 'and Jesus wept aloud').accuracy).toBe(
      0.5,
    );
  });

  it.each([
    ['I can do all things through Christ who helps me', true],
    ['I can do all things in Christ who helps me', false],
  ])('passes from 90 percent: “%s” is %s', (typedText, isPassing) => {
    expect(isPassingGrade(gradeRecitation(TEN_WORDS, typedText))).toBe(
      isPassing,
    );
  });
});
