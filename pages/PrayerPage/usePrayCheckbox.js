import {useLocalDate} from '../../data/stores/clockStore';
import {useRecord} from '../../data/stores/recordHooks';
import {translate} from '../../logic/localization/translate';
import {usePrayAction} from './usePrayAction';

/** Returns the props of a control that prays for `request` and undoes that. */
export function usePrayCheckbox(request) {
  const activity = useRecord('prayerActivity', request.id);
  const localDate = useLocalDate();
  const setPrayed = usePrayAction();
  const isPrayed = activity?.lastPrayedDate === localDate;

  return {
    isPrayed,
    checkboxProps: {
      role: 'checkbox',
      'aria-checked': isPrayed,
      'aria-label': translate('prayer.prayFor', {text: request.text}),
      onPress: () => setPrayed([request.id], !isPrayed),
    },
  };
}
