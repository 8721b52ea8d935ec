import {memo, useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';

import {useColumnPadding} from '../../styles/layoutHooks';
import {SPACING} from '../../styles/spacing';
import BlessingSlide from './BlessingSlide';
import RequestSlide from './RequestSlide';
import {useSavedCarousel} from './useSavedCarousel';

const SLIDE_GAP = SPACING.md;
const NEXT_SLIDE_VISIBLE_WIDTH = 26;

function PrayerCarousel() {
  const {carouselState, saveIndex} = useSavedCarousel();
  const columnPadding = useColumnPadding();
  const columnWidth = useWindowDimensions().width - 2 * columnPadding;
  const scrollViewRef = useRef(null);

  if (!carouselState) {
    return null;
  }
  const {date, index, requestIds, blessingIds} = carouselState;
  const slideCount = requestIds.length + blessingIds.length;
  if (slideCount === 0) {
    return null;
  }
  const snapInterval = columnWidth - NEXT_SLIDE_VISIBLE_WIDTH;
  const slideWidth = slideCount === 1 ? columnWidth : snapInterval - SLIDE_GAP;

  function restorePosition() {
    scrollViewRef.current.scrollTo({x: index * snapInterval, animated: false});
  }

  function savePosition({nativeEvent}) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / snapInterval);
    saveIndex(Math.max(0, Math.min(nearestIndex, slideCount - 1)));
  }

  return (
    <ScrollView
      key={date}
      ref={scrollViewRef}
      testID="todayPage.prayerCarousel"
      horizontal
      decelerationRate="fast"
      snapToInterval={snapInterval}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onContentSizeChange={restorePosition}
      onScroll={savePosition}
      style={[styles.carousel, {marginHorizontal: -columnPadding}]}
      contentContainerStyle={[
        styles.slides,
        {paddingHorizontal: columnPadding},
      ]}>
      {requestIds.map(id => (
        <RequestSlide key={id} requestId={id} width={slideWidth} />
      ))}
      {blessingIds.map(id => (
        <BlessingSlide key={id} blessingId={id} width={slideWidth} />
      ))}
    </ScrollView>
  );
}

export default memo(PrayerCarousel);

const styles = StyleSheet.create({
  // A scroll view clips, so it extends over its margins to fit the shadows.
  carousel: {marginBottom: -SPACING.md, marginTop: -SPACING.md},
  slides: {gap: SLIDE_GAP, paddingVertical: SPACING.md},
});
