import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useWindowDimensions} from 'react-native';

import {useServices, useStores} from '../../data/AppContext';
import {useLocalDate} from '../../data/stores/clockStore';
import {loadWidgetTimeline} from '../../data/widgets/loadWidgetTimeline';
import {subscribeToWidgetRecords} from '../../data/widgets/subscribeToWidgetRecords';
import {useColumnPadding} from '../../styles/layoutHooks';
import {useTheme} from '../../styles/ThemeContext';
import {getTheme} from '../../styles/themes';

// The size of a medium widget on a large phone.
const MAX_PREVIEW_WIDTH = 400;
export const PREVIEW_HEIGHT = 164;

function useWidgetTimeline() {
  const services = useServices();
  const stores = useStores();
  const localDate = useLocalDate();
  const {data, refetch} = useQuery({
    queryKey: ['widgetTimeline', localDate],
    queryFn: () => loadWidgetTimeline({services, stores, getTheme}, localDate),
    throwOnError: true,
    // A cached error would be thrown again after the error boundary's Try Again.
    gcTime: 0,
  });

  // The page stays mounted behind other tabs, where it must not react to edits.
  useFocusEffect(
    useCallback(() => {
      refetch();
      return subscribeToWidgetRecords(stores.recordStore, refetch);
    }, [refetch, stores]),
  );

  return data?.timeline;
}

/** Returns today's `{entry, palette, size}`, or undefined while loading. */
export function useWidgetPreview() {
  const timeline = useWidgetTimeline();
  const {isDark} = useTheme();
  const columnWidth = useWindowDimensions().width - 2 * useColumnPadding();
  const width = Math.min(columnWidth, MAX_PREVIEW_WIDTH);
  return (
    timeline && {
      entry: timeline.entries[0],
      palette: isDark ? timeline.darkPalette : timeline.lightPalette,
      size: {width, height: PREVIEW_HEIGHT},
    }
  );
}
