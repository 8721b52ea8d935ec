import {layOutVerseText} from '../../logic/widgets/widgetLayout';
import {WIDGET_STYLES} from '../../styles/widgetStyles';
import PreviewFrame from './PreviewFrame';
import PreviewLine from './PreviewLine';
import PreviewScripture from './PreviewScripture';

export default function VerseWidgetPreview({entry, palette, size}) {
  const {heading, text, caption} = entry.verse;
  const {fittedText} = layOutVerseText(text, size);
  return (
    <PreviewFrame
      testID="widgetsPage.versePreview"
      palette={palette}
      size={size}
      hasSun>
      <PreviewLine
        variant="heading"
        text={heading}
        color={palette.text}
        style={WIDGET_STYLES.verseHeader}
      />
      <PreviewScripture fittedText={fittedText} color={palette.text} />
      <PreviewLine
        variant="label"
        text={caption}
        color={palette.text}
        style={WIDGET_STYLES.verseFooter}
      />
    </PreviewFrame>
  );
}
