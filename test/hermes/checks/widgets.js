import {findTimelineEntry} from '../../../logic/widgets/findTimelineEntry';
import {layOutVerseText} from '../../../logic/widgets/widgetLayout';
import {createWidgetTimeline} from '../../factories/createWidgetTimeline';

export default [
  {
    name: "finds tomorrow's verse in the widget timeline",
    run: () =>
      findTimelineEntry(createWidgetTimeline(), '2027-01-09').verse.text,
    expected: 'Always rejoice.',
  },
  {
    name: 'gives the practice widget first letters',
    run: () => createWidgetTimeline().entries[0].practice.steps[1].text,
    expected: 'P w c.',
  },
  {
    name: 'fits a verse to a widget',
    run: () =>
      layOutVerseText('Jesus wept.', {width: 340, height: 160}).fittedText
        .fontSize,
    expected: 22,
  },
];
