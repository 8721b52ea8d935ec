import {useMemo} from 'react';

import Button from '../../components/buttons/Button';
import {useAnswers} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {addHeading} from '../../logic/prayer/prayerRows';
import ListPlaceholder from './ListPlaceholder';
import PrayerRowList from './PrayerRowList';

export default function AnsweredList({header, onShowPeople}) {
  const answers = useAnswers();
  const rows = useMemo(
    () => answers && addHeading('answers', answers),
    [answers],
  );

  if (!answers?.length) {
    return (
      <ListPlaceholder header={header} isLoading={!answers} segment="answered">
        <Button
          label={translate('prayerPage.showPeople')}
          onPress={onShowPeople}
        />
      </ListPlaceholder>
    );
  }
  return <PrayerRowList rows={rows} header={header} />;
}
