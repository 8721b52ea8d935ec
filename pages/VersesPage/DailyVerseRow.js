import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';

import {useLocalDate} from '../../data/stores/clockStore';
import {formatRelativeDate} from '../../logic/dates/formatDates';
import VerseRow from './VerseRow';

function DailyVerseRow({dailyVerse, isMemorized}) {
  const navigation = useNavigation();
  const caption = formatRelativeDate(dailyVerse.date, useLocalDate());

  return (
    <VerseRow
      testID="versesPage.dailyVerse"
      passage={dailyVerse}
      isMemorized={isMemorized}
      caption={caption}
      onPress={() =>
        navigation.navigate('VerseDetail', {
          passage: dailyVerse,
          source: 'daily',
        })
      }
    />
  );
}

export default memo(DailyVerseRow);
