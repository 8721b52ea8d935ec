import {FlexWidget} from 'react-native-android-widget';

import {layOutPracticeText} from '../logic/widgets/widgetLayout';
import {WIDGET_STYLES} from '../styles/widgetStyles';
import WidgetButton from './WidgetButton';
import WidgetFrame from './WidgetFrame';
import WidgetLine from './WidgetLine';
import WidgetScripture from './WidgetScripture';

/** A tap sends the next `stepIndex` to the task handler, so no state is stored. */
export default function PracticeWidget({practice, stepIndex, palette, size}) {
  const {heading, title, steps, buttonLabel, url} = practice;
  const {text, actionLabel} = steps[stepIndex % steps.length];
  const color = palette.text;
  const clickProps = actionLabel
    ? {clickAction: 'REVEAL_STEP', clickActionData: {stepIndex: stepIndex + 1}}
    : {clickAction: 'OPEN_URI', clickActionData: {uri: url}};
  return (
    <WidgetFrame
      palette={palette}
      size={size}
      accessibilityLabel={[title, heading, text, actionLabel].join('\n')}
      {...clickProps}>
      <FlexWidget style={styles.header}>
        <FlexWidget style={WIDGET_STYLES.flexible}>
          <WidgetLine variant="title" text={title} color={color} />
        </FlexWidget>
        <WidgetLine variant="heading" text={heading} color={color} />
      </FlexWidget>
      <WidgetScripture
        fittedText={layOutPracticeText(text, size)}
        color={color}
      />
      <FlexWidget style={styles.footer}>
        <FlexWidget style={WIDGET_STYLES.flexible}>
          <WidgetLine variant="label" text={actionLabel ?? ''} color={color} />
        </FlexWidget>
        <WidgetButton label={buttonLabel} url={url} palette={palette} />
      </FlexWidget>
    </WidgetFrame>
  );
}

const styles = {
  header: {...WIDGET_STYLES.practiceHeader, width: 'match_parent'},
  footer: {...WIDGET_STYLES.practiceFooter, width: 'match_parent'},
};
