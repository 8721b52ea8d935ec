import {FlexWidget} from 'react-native-android-widget';

import {layOutVerseText} from '../logic/widgets/widgetLayout';
import {WIDGET_STYLES} from '../styles/widgetStyles';
import WidgetFrame from './WidgetFrame';
import WidgetLine from './WidgetLine';
import WidgetScripture from './WidgetScripture';

export default function VerseWidget({verse, palette, size}) {
  const {heading, text, caption, url} = verse;
  const {isCompact, fittedText} = layOutVerseText(text, size);
  return (
    <WidgetFrame
      palette={palette}
      size={size}
      hasSun={!isCompact}
      accessibilityLabel={[heading, text, caption].join('\n')}
      clickAction="OPEN_URI"
      clickActionData={{uri: url}}>
      {!isCompact && (
        <FlexWidget style={WIDGET_STYLES.verseHeader}>
          <WidgetLine variant="heading" text={heading} color={palette.text} />
        </FlexWidget>
      )}
      <WidgetScripture fittedText={fittedText} color={palette.text} />
      <FlexWidget style={WIDGET_STYLES.verseFooter}>
        <WidgetLine variant="label" text={caption} color={palette.text} />
      </FlexWidget>
    </WidgetFrame>
  );
}
