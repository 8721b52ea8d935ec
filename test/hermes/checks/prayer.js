import {validateForm} from '../../../logic/forms/validateForm';
import {getCarouselState} from '../../../logic/prayer/carousel';
import {BLESSING_FORM_SCHEMA} from '../../../logic/prayer/formSchemas';
import {getInitial} from '../../../logic/prayer/prayerLabels';
import {calculateStreak} from '../../../logic/streaks/calculateStreak';
import {createPerson, createPrayerList} from '../../factories/prayerRecords';

export default [
  {
    name: 'counts a streak across the end of daylight saving',
    run: () =>
      calculateStreak(['2027-11-06', '2027-11-07', '2027-11-08'], '2027-11-08')
        .current,
    expected: 3,
  },
  {
    name: 'orders the prayer list',
    run: () =>
      createPrayerList([createPerson('Ana'), createPerson('Ben')], ['Ben'])[0]
        .name,
    expected: 'Ben',
  },
  {
    name: 'fills the carousel with five requests',
    run: () =>
      getCarouselState(
        null,
        {requestIds: [...'abcdefg'], blessingIds: []},
        '2027-01-08',
      ).requestIds.length,
    expected: 5,
  },
  {
    name: 'takes the initial of an accented name',
    run: () => getInitial('“émile”'),
    expected: 'É',
  },
  {
    name: 'counts the length of a form field in code points',
    run: () =>
      validateForm(BLESSING_FORM_SCHEMA, {text: '🙏'.repeat(501)}).errors.text,
    expected: 'This is 1 character too long.',
  },
];
