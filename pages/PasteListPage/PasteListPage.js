import {useState} from 'react';

import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {parseNameList} from '../../logic/importers/parseNameList';
import {parseVerseText} from '../../logic/importers/verses/parseVerseText';
import {translate} from '../../logic/localization/translate';
import ImportSteps from '../ImportPage/ImportSteps';
import {useImportFlow} from '../ImportPage/useImportFlow';
import PasteListForm from './PasteListForm';

/** The route's `kind` is `verses` or `names`. */
export default function PasteListPage({navigation, route}) {
  const {kind} = route.params;
  const [text, setText] = useState('');
  const flow = useImportFlow();

  function previewList() {
    const parseList = kind === 'verses' ? parseVerseText : parseNameList;
    return flow.startImport(() => ({importResult: parseList(text)}));
  }

  return (
    <Page testID="pasteListPage">
      <PageHeader title={translate(`pasteListPage.${kind}.title`)} />
      {flow.state.step === 'idle' ? (
        <PasteListForm
          kind={kind}
          text={text}
          onChangeText={setText}
          onSubmit={previewList}
        />
      ) : (
        <ImportSteps
          flow={flow}
          restartAction={{
            label: translate('importSteps.editList'),
            onPress: flow.cancelImport,
          }}
          // Closes the Import page underneath as well.
          onDone={() => navigation.pop(2)}
        />
      )}
    </Page>
  );
}
