import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import Notice from '../../components/cards/Notice';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import AppText from '../../components/text/AppText';
import {useIsCloudOutOfSync} from '../../data/sync/syncHooks';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import ExportRow from '../ImportPage/ExportRow';
import {useCloudName} from '../SyncPage/useSyncText';
import {useErasePrompt} from './useErasePrompt';

const EFFECT_ICONS = {
  content: 'auto-stories',
  devices: 'devices',
  permanence: 'delete-forever',
};

export default function EraseDataPage({navigation}) {
  const {isErasing, confirmErase} = useErasePrompt();
  const isCloudOutOfSync = useIsCloudOutOfSync();
  const cloudName = useCloudName();

  async function eraseData() {
    if ((await confirmErase()) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Page testID="eraseDataPage">
      <PageHeader title={translate('eraseDataPage.title')} />
      <PageScrollView>
        <AppText role="heading" variant="headline">
          {translate('eraseDataPage.heading')}
        </AppText>
        {isCloudOutOfSync && (
          <Notice
            icon="cloud-off"
            message={translate('eraseDataPage.outOfSync', {cloudName})}
          />
        )}
        <ListGroup>
          {Object.entries(EFFECT_ICONS).map(([name, icon]) => (
            <ListRow
              key={name}
              icon={icon}
              label={translate(`eraseDataPage.effects.${name}.label`)}
              description={translate(
                `eraseDataPage.effects.${name}.description`,
              )}
            />
          ))}
        </ListGroup>
        <ListGroup title={translate('eraseDataPage.exportHeading')}>
          <ExportRow />
        </ListGroup>
        <Button
          variant="danger"
          label={translate(
            isErasing ? 'eraseDataPage.erasing' : 'eraseDataPage.erase',
          )}
          disabled={isErasing}
          onPress={eraseData}
          style={styles.button}
        />
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: SPACING.xl},
});
