import {useState} from 'react';

import ListGroup from '../../components/cards/ListGroup';
import SwitchRow from '../../components/cards/SwitchRow';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {usePrayerRequest} from '../../data/stores/prayerHooks';
import {translate} from '../../logic/localization/translate';
import {createRequestContent} from '../../logic/share/cardContent';
import {useCloseOnRemoval} from '../PrayerPage/useCloseOnRemoval';
import Composer from './Composer';

export default function RequestComposer({requestId}) {
  const prayerRequest = usePrayerRequest(requestId);
  const [showsName, setShowsName] = useState(false);
  useCloseOnRemoval(prayerRequest === null);

  if (!prayerRequest) {
    return (
      <PageScrollView>
        <SkeletonCards cardCount={1} lineCount={12} />
      </PageScrollView>
    );
  }

  return (
    <Composer content={createRequestContent(prayerRequest, {showsName})}>
      <ListGroup>
        <SwitchRow
          icon="person"
          label={translate('shareCardPage.showName')}
          isOn={showsName}
          onChange={setShowsName}
        />
      </ListGroup>
    </Composer>
  );
}
