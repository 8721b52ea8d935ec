import {useStore} from 'zustand';

import Notice from '../../components/cards/Notice';
import {translate} from '../../logic/localization/translate';
import {TEXT_LIMITS} from '../../logic/records/textLimits';

export default function SaveErrorNotice({draft, style}) {
  const errorCode = useStore(draft, state => state.errorCode);

  if (!errorCode) {
    return null;
  }
  const retryAction = {
    label: translate('actions.tryAgain'),
    onPress: draft.saveDraft,
  };
  return (
    <Notice
      isError
      message={translate(`journalEditorPage.errors.${errorCode}`, {
        limit: TEXT_LIMITS.journalEntry.toLocaleString(),
      })}
      action={errorCode === 'writeFailed' && retryAction}
      style={style}
    />
  );
}
