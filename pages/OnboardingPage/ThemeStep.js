import Button from '../../components/buttons/Button';
import ThemeGrid from '../../components/inputs/ThemeGrid';
import WelcomeLayout from '../../components/layout/WelcomeLayout';
import {useAction} from '../../components/popups/useAction';
import {useStores} from '../../data/AppContext';
import {saveSetting, useSetting} from '../../data/stores/settings';
import {translate} from '../../logic/localization/translate';

export default function ThemeStep({onContinue}) {
  const stores = useStores();
  const runAction = useAction();
  const themeId = useSetting('appTheme');

  function selectTheme(selectedThemeId) {
    return runAction(() => saveSetting(stores, 'appTheme', selectedThemeId));
  }

  return (
    <WelcomeLayout
      tagline={translate('onboardingPage.tagline')}
      title={translate('onboardingPage.themeTitle')}
      footer={
        <Button label={translate('actions.continue')} onPress={onContinue} />
      }>
      <ThemeGrid selectedThemeId={themeId} onSelect={selectTheme} />
    </WelcomeLayout>
  );
}
