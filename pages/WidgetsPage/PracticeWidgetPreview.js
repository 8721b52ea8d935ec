import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {View} from 'react-native';

import {layOutPracticeText} from '../../logic/widgets/widgetLayout';
import {WIDGET_STYLES} from '../../styles/widgetStyles';
import PreviewButton from './PreviewButton';
import PreviewFrame from './PreviewFrame';
import PreviewLine from './PreviewLine';
import PreviewScripture from './PreviewScripture';

export default function PracticeWidgetPreview({entry, palette, size}) {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  const {heading, title, steps, buttonLabel} = entry.practice;
  const {text, actionLabel} = steps[stepIndex % steps.length];
  const color = palette.text;

  return (
    <View style={size}>
      <PreviewFrame
        testID="widgetsPage.practicePreview"
        palette={palette}
        size={size}
        onPress={actionLabel ? () => setStepIndex(stepIndex + 1) : undefined}>
        <View style={WIDGET_STYLES.practiceHeader}>
          <PreviewLine
            variant="title"
            text={title}
            color={color}
            style={WIDGET_STYLES.flexible}
          />
          <PreviewLine variant="heading" text={heading} color={color} />
        </View>
        <PreviewScripture
          fittedText={layOutPracticeText(text, size)}
          color={color}
        />
        <View style={WIDGET_STYLES.practiceFooter}>
          <PreviewLine variant="label" text={actionLabel} color={color} />
        </View>
      </PreviewFrame>
      {actionLabel && (
        <PreviewButton
          label={buttonLabel}
          palette={palette}
          onPress={() => navigation.navigate('Practice', {scope: 'due'})}
        />
      )}
    </View>
  );
}
