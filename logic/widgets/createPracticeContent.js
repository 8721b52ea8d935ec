import {getEpochDay} from '../dates/localDates';
import {PRACTICE_LINK, TODAY_LINK} from '../links/appLinks';
import {translate} from '../localization/translate';
import {getFirstLetters} from '../memorization/getFirstLetters';
import {getDueVerses} from '../memorization/reviewSchedule';
import {getWidgetText} from './widgetText';

function translatePractice(name, values) {
  return translate(`widgets.practice.${name}`, values);
}

function describeState(stateName) {
  const text = translatePractice(`${stateName}Message`);
  return {
    heading: '',
    title: translatePractice(`${stateName}Title`),
    steps: [{text, actionLabel: null}],
    buttonLabel: translate('widgets.openApp'),
    url: TODAY_LINK,
  };
}

function createStep(text, actionName) {
  return {text, actionLabel: translatePractice(actionName)};
}

function describeVerse(memoryVerse, heading) {
  const text = getWidgetText(memoryVerse);
  return {
    heading,
    title: memoryVerse.reference,
    steps: [
      createStep(translatePractice('prompt'), 'showLetters'),
      createStep(getFirstLetters(text), 'showText'),
      createStep(text, 'hideText'),
    ],
    buttonLabel: translatePractice('open'),
    url: PRACTICE_LINK,
  };
}

/** Returns the practice widget's content. Each tap shows the next of its `steps`. */
export function createPracticeContent(
  {memorizedVerses, isPracticeEnabled},
  localDate,
) {
  if (!isPracticeEnabled) {
    return describeState('off');
  }
  if (memorizedVerses.length === 0) {
    return describeState('empty');
  }
  const dueVerses = getDueVerses(memorizedVerses, localDate);
  if (dueVerses.length > 0) {
    const heading = translatePractice('dueCount', {count: dueVerses.length});
    return describeVerse(dueVerses[0], heading);
  }
  const index = getEpochDay(localDate) % memorizedVerses.length;
  return describeVerse(memorizedVerses[index], translatePractice('noneDue'));
}
