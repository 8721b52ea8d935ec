import {
  PRACTICE_FOOTER_HEIGHT,
  PRACTICE_HEADER_HEIGHT,
  VERSE_FOOTER_HEIGHT,
  VERSE_HEADER_HEIGHT,
  WIDGET_PADDING,
  WIDGET_RADIUS,
} from '../logic/widgets/widgetLayout';
import {FONT_FAMILIES} from './typography';

const row = {alignItems: 'center', flexDirection: 'row'};

/**
 * Styles of the Android widgets and of their previews in Settings. Use only
 * properties that both React Native and react-native-android-widget support.
 */
export const WIDGET_STYLES = {
  frame: {borderRadius: WIDGET_RADIUS, overflow: 'hidden'},
  content: {paddingHorizontal: WIDGET_PADDING, paddingTop: WIDGET_PADDING},
  verseHeader: {height: VERSE_HEADER_HEIGHT},
  verseFooter: {height: VERSE_FOOTER_HEIGHT + WIDGET_PADDING, paddingTop: 4},
  practiceHeader: {...row, height: PRACTICE_HEADER_HEIGHT, paddingBottom: 2},
  practiceFooter: {...row, height: PRACTICE_FOOTER_HEIGHT, paddingBottom: 8},
  buttonTarget: {...row, height: 48},
  button: {...row, borderRadius: 16, height: 32, paddingHorizontal: 16},
  flexible: {flex: 1},
};

export const WIDGET_TEXT_STYLES = {
  heading: {fontSize: 10, fontWeight: '600', letterSpacing: 1},
  title: {fontFamily: FONT_FAMILIES.serifSemiBold, fontSize: 17},
  scripture: {fontFamily: FONT_FAMILIES.serif},
  label: {fontSize: 12, fontWeight: '600'},
};
