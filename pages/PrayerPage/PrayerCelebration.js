import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {claimDailyCelebration} from '../../data/stores/prayerActions';
import {useDailyProgress} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';

/** Celebrates once a day when everyone is prayed for. Each screen that can pray mounts it. */
export default function PrayerCelebration() {
  const stores = useStores();
  const runAction = useAction();
  const {showCelebration} = usePopups();
  const isFocused = useIsFocused();
  const isComplete = useDailyProgress()?.isComplete;

  useEffect(() => {
    if (!isFocused || !isComplete) {
      return;
    }
    runAction(async () => {
      if (await claimDailyCelebration(stores)) {
        showCelebration({
          message: translate('prayer.celebration'),
          isSmall: true,
        });
      }
    });
  }, [isComplete, isFocused, runAction, showCelebration, stores]);

  return null;
}
