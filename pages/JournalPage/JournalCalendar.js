import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import Button from '../../components/buttons/Button';
import Card from '../../components/cards/Card';
import {getMonth} from '../../logic/dates/calendar';
import {translate} from '../../logic/localization/translate';
import {useColumnPadding} from '../../styles/layoutHooks';
import {MIN_TARGET_SIZE, SPACING} from '../../styles/spacing';
import CalendarGrid from './CalendarGrid';
import CalendarHeader from './CalendarHeader';
import MonthPicker from './MonthPicker';
import MonthStepper from './MonthStepper';
import StreakLabel from './StreakLabel';

const CARD_PADDING = 6;
const MIN_CARD_WIDTH = 7 * MIN_TARGET_SIZE + 2 * CARD_PADDING;

/** On a narrow phone the card extends into the margins, to fit seven full targets. */
function useCardMargin() {
  const {width} = useWindowDimensions();
  const columnWidth = width - 2 * useColumnPadding();
  return Math.min(0, (columnWidth - Math.min(width, MIN_CARD_WIDTH)) / 2);
}

/** A strip of this week that opens into a month. A null month follows `today`. */
export default function JournalCalendar({today, selectedMonth, onSelectMonth}) {
  const [view, setView] = useState('week');
  const marginHorizontal = useCardMargin();
  const month = selectedMonth ?? getMonth(today);

  function toggleExpanded() {
    setView(view === 'week' ? 'month' : 'week');
    onSelectMonth(null);
  }

  function showMonth(nextMonth) {
    setView('month');
    onSelectMonth(nextMonth === getMonth(today) ? null : nextMonth);
  }

  return (
    <Card
      testID="journalPage.calendar"
      style={[styles.card, {marginHorizontal}]}>
      <CalendarHeader
        month={month}
        isExpanded={view !== 'week'}
        onToggle={toggleExpanded}>
        {view === 'week' && <StreakLabel />}
        {view === 'month' && (
          <MonthStepper month={month} today={today} onSelectMonth={showMonth} />
        )}
      </CalendarHeader>
      {view === 'years' ? (
        <MonthPicker month={month} today={today} onSelectMonth={showMonth} />
      ) : (
        <CalendarGrid month={view === 'month' ? month : null} today={today} />
      )}
      {view === 'month' && (
        <Button
          isCompact
          variant="text"
          label={translate('journalCalendar.chooseYear')}
          onPress={() => setView('years')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: CARD_PADDING, paddingBottom: SPACING.md},
});
