import topicIndex from '../../../data/content/topics.json';
import {searchTopics} from '../../../logic/topics/searchTopics';

function findTopicNames(query) {
  return searchTopics(query, topicIndex).map(topic => topic.name);
}

it.each([
  ["can't sleep", 'Sleep'],
  ['can’t sleep', 'Sleep'],
  ['lost my job', 'Job Loss'],
  ['husband lost his job', 'Job Loss'],
  ['my mom died', 'Grief'],
  ['I feel so alone lately', 'Loneliness'],
  ['trying to get pregnant', 'Infertility'],
  ['my wife passed away last spring', 'Widowhood'],
  ['I keep losing my temper with my kids', 'Anger'],
  ["I can't stop worrying about my kids", 'Anxiety'],
  ["I don't know what to do", 'Decisions'],
  ['what does the bible say about money', 'Money'],
  ['my heart is broken', 'Heartbreak'],
  ['I am not happy', 'Sadness'],
])('finds the topic of the everyday phrase %j', (query, expectedName) => {
  expect(findTopicNames(query)[0]).toBe(expectedName);
});

it.each([
  ['anxeity', 'Anxiety'],
  ['forgivness', 'Forgiveness'],
  ['hpoe', 'Hope'],
  ['lonley', 'Loneliness'],
  ['perserverence', 'Perseverance'],
])('corrects the typo in %j', (query, expectedName) => {
  expect(findTopicNames(query)[0]).toBe(expectedName);
});

it('does not take a real word for a typo', () => {
  expect(findTopicNames('grape juice')).toEqual([]);
});

it.each([
  ['haven’t slept in days', 'Sleep'],
  ['fought with my sister', 'Conflict'],
  ['why isn’t God answering', 'When God Feels Far'],
])('matches the irregular form in %j', (query, expectedName) => {
  expect(findTopicNames(query)[0]).toBe(expectedName);
});

it.each([
  ['lost my favorite cousin', 'Grief'],
  ['my knee hurts', 'Chronic Pain'],
])('matches a word class in %j', (query, expectedName) => {
  expect(findTopicNames(query)[0]).toBe(expectedName);
});

it.each(['can’t go to church', 'scared for my husband’s surgery'])(
  'finds no crisis topic for %j',
  query => {
    expect(searchTopics(query, topicIndex)).not.toContainEqual(
      expect.objectContaining({isCrisis: true}),
    );
  },
);

it('completes the word that is being typed', () => {
  expect(findTopicNames('anx')).toEqual(['Anxiety']);
});

it('ranks the need above the person who has it', () => {
  expect(findTopicNames('my dad has dementia')).toEqual([
    'Caregiving',
    'Fathers',
  ]);
});

it.each([
  'I want to kill myself',
  "I don't want to be alive anymore",
  'my husband hits me',
  'my daughter is cutting',
  'I don’t feel safe at home',
])('ranks a crisis topic first for %j', query => {
  expect(searchTopics(query, topicIndex)[0].isCrisis).toBe(true);
});

it.each([
  '',
  '  ',
  'the',
  'asdfgh',
  'banana spreadsheet',
  'what does the Bible say about tattoos',
  '12345',
  '(.*)',
  'constructor',
])('finds nothing for %j', query => {
  expect(findTopicNames(query)).toEqual([]);
});

it('keeps a crisis topic that a longer phrase outscores', () => {
  expect(
    findTopicNames('suicidal and can’t get out of bed, so depressed'),
  ).toContain('Despairing of Life');
});

it('ranks each topic first for its own name', () => {
  const names = topicIndex.map(topic => topic.name);

  expect(names.map(name => findTopicNames(name)[0])).toEqual(names);
});
