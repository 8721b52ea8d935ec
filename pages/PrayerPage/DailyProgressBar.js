import ProgressBar from '../../components/layout/ProgressBar';
import {translate} from '../../logic/localization/translate';

export default function DailyProgressBar({progress}) {
  return (
    <ProgressBar
      progress={progress.prayedCount / progress.personCount}
      label={translate('prayer.dailyProgress', progress)}
    />
  );
}
