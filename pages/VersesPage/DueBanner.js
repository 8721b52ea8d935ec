import {useNavigation} from '@react-navigation/native';

import {useDueVerses} from '../../data/stores/reviewHooks';
import {translate} from '../../logic/localization/translate';
import PracticeBanner from './PracticeBanner';

function getBannerTitle(memoryVerses, dueCount) {
  if (dueCount > 0) {
    return translate('versesPage.dueCount', {count: dueCount});
  }
  const hasMemorized = memoryVerses.some(({status}) => status === 'memorized');
  return translate(
    hasMemorized ? 'versesPage.allReviewed' : 'versesPage.firstVerse',
  );
}

export default function DueBanner({memoryVerses}) {
  const navigation = useNavigation();
  const dueVerses = useDueVerses();

  return (
    <PracticeBanner
      title={getBannerTitle(memoryVerses, dueVerses.length)}
      memoryVerses={memoryVerses}
      onPractice={() => navigation.navigate('Practice')}
    />
  );
}
