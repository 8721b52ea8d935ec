import {balanceQuotationMarks} from '../bible/balanceQuotationMarks';
import {formatCitation} from '../bible/formatCitation';
import {formatDate} from '../dates/formatDates';
import {translate} from '../localization/translate';

// A card's content is `{sections: [{label?, text}], caption?}`.

// With more lines than this, their breaks would make the text too small to read.
const MAX_LINE_COUNT = 8;

function compactLines(text) {
  const lines = text
    .split('\n')
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(line => line !== '');
  return lines.join(lines.length > MAX_LINE_COUNT ? ' ' : '\n');
}

export function createPassageContent(passage) {
  return {
    sections: [{text: balanceQuotationMarks(passage.text)}],
    caption: formatCitation(passage),
  };
}

/** Notes are never shared, and the person's name only with `showsName`. */
export function createRequestContent(prayerRequest, {showsName}) {
  const {status, text, personName, answerText, answeredAt} = prayerRequest;
  const labelName = showsName ? 'named' : 'unnamed';
  const requestSection = {
    label: translate(`shareCard.${status}Request.${labelName}`, {
      name: personName,
    }),
    text: compactLines(text),
  };
  if (status === 'open') {
    return {sections: [requestSection]};
  }
  const answerSection = {
    label: translate('shareCard.answer', {
      date: formatDate(answeredAt, 'longDate'),
    }),
    text: compactLines(answerText),
  };
  return {sections: [requestSection, answerSection]};
}

export function formatContentAsText({sections, caption}) {
  const paragraphs = sections.map(({label, text}) =>
    [label, text].filter(Boolean).join(': '),
  );
  return [...paragraphs, caption].filter(Boolean).join('\n\n');
}
