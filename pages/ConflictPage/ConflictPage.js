import {useState} from 'react';

import Button from '../../components/buttons/Button';
import EmptyState from '../../components/layout/EmptyState';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import SkeletonCards from '../../components/layout/SkeletonCards';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {useConflict} from '../../data/stores/conflictHooks';
import {translate} from '../../logic/localization/translate';
import ConflictChoices from './ConflictChoices';

export default function ConflictPage({navigation, route}) {
  const {recordStore} = useStores();
  const {showToast} = usePopups();
  const runAction = useAction();
  const storedConflict = useConflict(route.params.conflictCopyId);
  // Keeps both versions on screen while the page closes.
  const [resolvedConflict, setResolvedConflict] = useState(null);
  const conflict = resolvedConflict ?? storedConflict;

  async function resolveConflict(edits) {
    if (resolvedConflict) {
      return;
    }
    setResolvedConflict(conflict);
    if (!(await runAction(() => recordStore.writeRecords(edits)))) {
      setResolvedConflict(null);
      return;
    }
    showToast({message: translate('conflictPage.resolved')});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Page testID="conflictPage">
      <PageHeader isModal title={translate('conflictPage.title')} />
      {conflict ? (
        <ConflictChoices conflict={conflict} onResolve={resolveConflict} />
      ) : (
        <PageScrollView>
          {conflict === undefined ? (
            <SkeletonCards cardCount={2} />
          ) : (
            <EmptyState
              title={translate('conflictPage.emptyTitle')}
              message={translate('conflictPage.emptyMessage')}>
              <Button
                label={translate('actions.done')}
                onPress={navigation.goBack}
              />
            </EmptyState>
          )}
        </PageScrollView>
      )}
    </Page>
  );
}
