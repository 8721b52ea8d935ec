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

const MIN_GRID_WIDTH = 7 * MIN_TARGET_SIZE;
const CARD_PADDING = 6;

/** Where the column cannot fit seven full targets, the card spans the screen. */
function useCardWidthStyle() {
  const {width} = useWindowDimensions();
  const columnPadding = useColumnPadding();
  const freeWidth = width - 2 * columnPadding - MIN_GRID_WIDTH;
  return freeWidth < 0
    ? {borderRadius: 0, marginHorizontal: -columnPadding}
    : {paddingHorizontal: Math.min(CARD_PADDING, freeWidth / 2)};
}

/** A strip of this week that opens into a month. A null month follows `today`. */
export default function JournalCalendar({today, selectedMonth, onSelectMonth}) {
  const [view, setView] = useState('week');
  const widthStyle = useCardWidthStyle();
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
    <Card testID="journalPage.calendar" style={[styles.card, widthStyle]}>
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
