import {useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import Card from '../../components/cards/Card';
import {getMonth} from '../../logic/dates/calendar';
import {useColumnPadding} from '../../styles/layoutHooks';
import {MIN_TARGET_SIZE, SPACING} from '../../styles/spacing';
import CalendarGrid from './CalendarGrid';
import CalendarHeader from './CalendarHeader';
import MonthPicker from './MonthPicker';
import MonthStepper from './MonthStepper';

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
      style={[styles.card, {marginHorizontal: useCardMargin()}]}>
      <CalendarHeader
        month={month}
        isExpanded={view !== 'week'}
        onToggle={toggleExpanded}
      />
      {view === 'years' ? (
        <MonthPicker month={month} today={today} onSelectMonth={showMonth} />
      ) : (
        <CalendarGrid month={view === 'month' ? month : null} today={today} />
      )}
      {view === 'month' && (
        <MonthStepper
          month={month}
          today={today}
          onSelectMonth={showMonth}
          onJump={() => setView('years')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: CARD_PADDING, paddingBottom: SPACING.md},
});
