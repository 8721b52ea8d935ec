import {StyleSheet} from 'react-native';

import ListGroup from '../../components/cards/ListGroup';
import ListRow from '../../components/cards/ListRow';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';
import PageScrollView from '../../components/layout/PageScrollView';
import Scene from '../../components/scenes/Scene';
import AppText from '../../components/text/AppText';
import {useServices} from '../../data/AppContext';
import {translate} from '../../logic/localization/translate';
import {RADII, SPACING} from '../../styles/spacing';
import {useTheme} from '../../styles/ThemeContext';

export default function AboutPage() {
  const theme = useTheme();
  const {appVersion, bibleSources} = useServices();
  return (
    <Page testID="aboutPage">
      <PageHeader title={translate('aboutPage.title')} />
      <PageScrollView>
        <Scene theme={theme} style={styles.banner}>
          <AppText variant="title" align="center">
            {translate('appName')}
          </AppText>
          <AppText variant="caption" align="center">
            {translate('aboutPage.version', {version: appVersion.getVersion()})}
          </AppText>
        </Scene>
        <ListGroup title={translate('aboutPage.privacyGroup')}>
          <ListRow
            label={translate('aboutPage.privacyTitle')}
            description={translate('aboutPage.privacyStatement')}
          />
        </ListGroup>
        <ListGroup title={translate('aboutPage.bibleGroup')}>
          {bibleSources.map(({translation}) => (
            <ListRow
              key={translation.id}
              label={`${translation.name} (${translation.id})`}
              description={translation.notice}
            />
          ))}
        </ListGroup>
        <ListGroup title={translate('aboutPage.creditsGroup')}>
          {translate('aboutPage.credits').map(credit => (
            <ListRow key={credit.label} {...credit} />
          ))}
        </ListGroup>
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: RADII.card,
    padding: SPACING.xxl,
    paddingBottom: '42%',
  },
});
