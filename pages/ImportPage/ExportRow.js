import {useState} from 'react';

import ListRow from '../../components/cards/ListRow';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import {useServices, useStores} from '../../data/AppContext';
import {exportBackup} from '../../data/backup/exportBackup';
import {translate} from '../../logic/localization/translate';

export default function ExportRow() {
  const stores = useStores();
  const {files} = useServices();
  const {showToast} = usePopups();
  const runAction = useAction();
  const [percentage, setPercentage] = useState(null);
  const isExporting = percentage !== null;

  async function saveBackup() {
    const onProgress = progress => setPercentage(Math.round(progress * 100));
    if (await exportBackup(stores, {files, onProgress})) {
      showToast({message: translate('exportRow.saved')});
    }
  }

  async function handlePress() {
    setPercentage(0);
    await runAction(saveBackup, translate('exportRow.failed'));
    setPercentage(null);
  }

  return (
    <ListRow
      icon="file-upload"
      label={translate('exportRow.label')}
      value={isExporting && translate('exportRow.preparing', {percentage})}
      disabled={isExporting}
      onPress={handlePress}
    />
  );
}
