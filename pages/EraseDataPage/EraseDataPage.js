import {useState} from 'react';
import {StyleSheet} from 'react-native';

import Button from '../../components/buttons/Button';
import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import {usePopups} from '../../components/popups/PopupContext';
import {useAction} from '../../components/popups/useAction';
import AppText from '../../components/text/AppText';
import {useStores} from '../../data/AppContext';
import {eraseAllData} from '../../data/stores/deletionActions';
import {translate} from '../../logic/localization/translate';
import {SPACING} from '../../styles/spacing';
import ExportRow from '../ImportPage/ExportRow';

const EFFECT_ICONS = {
  content: 'auto-stories',
  devices: 'devices',
  permanence: 'delete-forever',
};

export default function EraseDataPage({navigation}) {
  const stores = useStores();
  const {confirmAction, showToast} = usePopups();
  const runAction = useAction();
  const [isErasing, setIsErasing] = useState(false);

  async function eraseData() {
    setIsErasing(true);
    const isErased = await runAction(
      () => eraseAllData(stores),
      translate('eraseDataPage.failed'),
    );
    setIsErasing(false);
    if (isErased) {
      showToast({message: translate('eraseDataPage.erased')});
    }
    if (isErased && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function confirmErase() {
    const isConfirmed = await confirmAction({
      title: translate('eraseDataPage.confirmTitle'),
      message: translate('eraseDataPage.confirmMessage'),
      confirmLabel: translate('eraseDataPage.confirm'),
    });
    if (isConfirmed) {
      await eraseData();
    }
  }

  return (
    <Page testID="eraseDataPage">
      <PageHeader title={translate('eraseDataPage.title')} />
      <PageScrollView>
        <AppText role="heading" variant="headline">
          {translate('eraseDataPage.heading')}
        </AppText>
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
          onPress={confirmErase}
          style={styles.button}
        />
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  button: {marginTop: SPACING.xl},
});
