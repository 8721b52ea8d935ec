import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import PageFooter from '../../components/layout/PageFooter';
import PageScrollView from '../../components/layout/PageScrollView';
import Scene from '../../components/scenes/Scene';
import {translate} from '../../logic/localization/translate';
import {RADII} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';
import ChangeSummary from './ChangeSummary';
import ImportHeading from './ImportHeading';

export default function ImportResult({plan, onDone}) {
  const theme = useTheme();
  const count = plan.skippedRows.length;
  const messageKey = count > 0 ? 'doneWithSkips' : 'doneMessage';
  return (
    <>
      <PageScrollView>
        <Scene theme={theme} style={styles.scene} />
        <ImportHeading
          title={translate('importSteps.doneTitle')}
          message={translate(`importSteps.${messageKey}`, {count})}
        />
        <ChangeSummary changes={plan.changes} />
      </PageScrollView>
      <PageFooter>
        <Button label={translate('actions.done')} onPress={onDone} />
      </PageFooter>
    </>
  );
}

const styles = StyleSheet.create({
  scene: {borderRadius: RADII.card, height: 150},
});
