import topicIndex from '../../../data/content/topics.json';
import {findQueryTopics} from '../../../logic/topics/findQueryTopics';

it.each([
  ['jn 3 16', 'John 3:16'],
  ['Job 19:25', 'Job 19:25'],
  ['1jn1.9', '1 John 1:9'],
  ['II Tim 3:16', '2 Timothy 3:16'],
])('offers only the typed reference for %j', (query, reference) => {
  expect(findQueryTopics(query, topicIndex)).toEqual([
    {name: reference, references: [reference]},
  ]);
});

it('reads no reference in the middle of a sentence', () => {
  const [firstTopic] = findQueryTopics('lost my job 2 weeks ago', topicIndex);

  expect(firstTopic.name).toBe('Job Loss');
});
