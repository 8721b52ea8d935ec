import {useNavigation} from '@react-navigation/native';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import PageFooter from '../../components/layout/PageFooter';
import PageScrollView from '../../components/layout/PageScrollView';
import SceneBanner from '../../components/scenes/SceneBanner';
import {formatDate} from '../../logic/dates/formatDates';
import {translate} from '../../logic/localization/translate';
import StreakSummary from '../ProgressPage/StreakSummary';
import HeroPassage from '../TodayPage/HeroPassage';
import {useTodayVerse} from '../TodayPage/useTodayVerse';

export default function ClosingStep({localDate}) {
  const navigation = useNavigation();
  const {passage} = useTodayVerse();

  return (
    <>
      <PageScrollView>
        <SceneBanner
          overline={formatDate(localDate, 'weekdayMonthDay')}
          title={translate('quietTimePage.closingTitle')}
          caption={translate('quietTimePage.closingMessage')}
        />
        <StreakSummary />
        {passage && (
          <Card>
            <HeroPassage passage={passage} />
          </Card>
        )}
      </PageScrollView>
      <PageFooter>
        <Button label={translate('actions.done')} onPress={navigation.goBack} />
      </PageFooter>
    </>
  );
}
