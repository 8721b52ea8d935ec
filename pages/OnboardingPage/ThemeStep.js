import Button from '../../components/buttons/Button';
import ThemeGrid from '../../components/inputs/ThemeGrid';
import WelcomeLayout from '../../components/layout/WelcomeLayout';
import {useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';
import {useSaveSetting} from '../SettingsPage/useSaveSetting';

export default function ThemeStep({onContinue}) {
  const themeId = useSetting('appTheme');
  const saveAppTheme = useSaveSetting('appTheme');

  return (
    <WelcomeLayout
      tagline={translate('onboardingPage.tagline')}
      title={translate('onboardingPage.themeTitle')}
      footer={
        <Button label={translate('actions.continue')} onPress={onContinue} />
      }>
      <ThemeGrid selectedThemeId={themeId} onSelect={saveAppTheme} />
    </WelcomeLayout>
  );
}
