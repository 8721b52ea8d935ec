import topicIndex from '../../../data/content/topics.json';
import {findMatchRanges} from '../../../logic/text/findMatchRanges';
import {searchBibleText} from '../../../logic/topics/searchBibleText';
import {searchTopics} from '../../../logic/topics/searchTopics';
import {validateReferences} from '../../../logic/topics/validateReferences';
import {createBibleSources} from '../../../services/bibleSources/createBibleSources';

export default [
  {
    name: 'matches a word across case, accents and apostrophes',
    run: () => findMatchRanges('For “Renée’s” exam', 'renees'),
    expected: [{start: 5, end: 12}],
  },
  {
    name: 'finds a topic from a typo',
    run: () => searchTopics('anxeity', topicIndex)[0].name,
    expected: 'Anxiety',
  },
  {
    name: 'drops an invalid suggested reference',
    run: () => validateReferences(['John 3:99', 'Ps 4:8']),
    expected: ['Psalm 4:8'],
  },
  {
    name: 'finds a phrase in the Bible',
    run() {
      const [webSource] = createBibleSources({csbFeedUrl: ''});
      return searchBibleText('jesus wept', webSource)[0].verse.text;
    },
    expected: 'Jesus wept.',
  },
];
