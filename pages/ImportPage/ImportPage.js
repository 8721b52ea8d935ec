import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import {useServices} from '../../data/AppContext';
import {readPickedFile} from '../../data/backup/readPickedFile';
import {translate} from '../../logic/localization/translate';
import ImportSources from './ImportSources';
import ImportSteps from './ImportSteps';
import {useImportFlow} from './useImportFlow';

export default function ImportPage({navigation}) {
  const {files} = useServices();
  const flow = useImportFlow();

  function chooseFile() {
    return flow.startImport(async () => {
      const pickedFile = await files.pickFile();
      return pickedFile && readPickedFile(pickedFile);
    });
  }

  return (
    <Page testID="importPage">
      <PageHeader title={translate('importPage.title')} />
      {flow.state.step === 'idle' ? (
        <ImportSources
          onChooseFile={chooseFile}
          onPasteList={kind => navigation.navigate('PasteList', {kind})}
        />
      ) : (
        <ImportSteps
          flow={flow}
          restartAction={{
            label: translate('importSteps.chooseAnotherFile'),
            onPress: chooseFile,
          }}
          onDone={() => navigation.goBack()}
        />
      )}
    </Page>
  );
}
