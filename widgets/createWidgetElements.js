import {translate} from '../logic/localization/translate';
import {createMessageContent} from '../logic/widgets/createVerseContent';
import {findTimelineEntry} from '../logic/widgets/findTimelineEntry';
import {THEME_IDS, getTheme} from '../styles/themes';
import PracticeWidget from './PracticeWidget';
import VerseWidget from './VerseWidget';

/** The class names of the receivers in AndroidManifest.xml. */
export const WIDGET_NAMES = ['VerseWidget', 'PracticeWidget'];

function createWidgetElement(
  {timeline, localDate, widgetInfo, stepIndex = 0},
  colorScheme,
) {
  const size = {width: widgetInfo.width, height: widgetInfo.height};
  if (!timeline) {
    const message = createMessageContent(translate('widgets.notReady'));
    const {colors} = getTheme(THEME_IDS[0], colorScheme);
    return <VerseWidget verse={message} palette={colors} size={size} />;
  }
  const {verse, practice} = findTimelineEntry(timeline, localDate);
  const palette =
    colorScheme === 'dark' ? timeline.darkPalette : timeline.lightPalette;
  if (widgetInfo.widgetName === 'VerseWidget') {
    return <VerseWidget verse={verse} palette={palette} size={size} />;
  }
  return (
    <PracticeWidget
      practice={practice}
      stepIndex={stepIndex}
      palette={palette}
      size={size}
    />
  );
}

/** `widgetState.timeline` is null until the app has run once. */
export function createWidgetElements(widgetState) {
  return {
    light: createWidgetElement(widgetState, 'light'),
    dark: createWidgetElement(widgetState, 'dark'),
  };
}
