import {createPassageQuote} from '../../logic/journal/quotes';
import {shuffleItems} from '../../logic/random/shuffleItems';
import journalText from './text/journal.json';

const JOURNAL_STREAK_DAYS = 3;
const SKIPPED_DAY_PROBABILITY = 0.05;
const QUOTE_PROBABILITY = 0.6;
const LIST_PROBABILITY = 0.5;
const PARAGRAPH_COUNT = 5;
const LIST_ITEM_COUNT = 3;

// A block holds its Markdown and its plain text, so that no entry is parsed.
function createParagraph(markdown) {
  return {markdown, plainText: markdown.replaceAll('**', '')};
}

function createQuote(passage) {
  const {text, caption} = createPassageQuote(passage);
  return {
    markdown: `> ${text}\n>\n> **${caption}**`,
    plainText: `${text}\n${caption}`,
  };
}

function pickItems(context, items, count) {
  return shuffleItems(items, context.getRandomInteger(0, 9999)).slice(0, count);
}

function createList(context) {
  const {label, items} = context.pickItem(journalText.lists);
  const lines = pickItems(context, items, LIST_ITEM_COUNT);
  return {
    markdown: `**${label}**\n\n${lines.map(line => `- ${line}`).join('\n')}`,
    plainText: [label, ...lines].join('\n'),
  };
}

function createEntry(context, {daysAgo, opening, hasQuote}) {
  const date = context.getDate(daysAgo);
  const passages = hasQuote ? [context.getDailyPassage(date)] : [];
  const hasList = context.getRandomNumber() < LIST_PROBABILITY;
  const blocks = [
    createParagraph(opening.text),
    ...passages.map(createQuote),
    ...pickItems(context, journalText.paragraphs, PARAGRAPH_COUNT).map(
      createParagraph,
    ),
    ...(hasList ? [createList(context)] : []),
    createParagraph(context.pickItem(journalText.closings)),
  ];
  const markdown = blocks.map(block => block.markdown).join('\n\n<br>\n\n');
  const plainText = blocks.map(block => block.plainText).join('\n\n');
  return context.createRecord(
    {type: 'journalEntry', id: date, daysAgo},
    {
      date,
      body: `# ${opening.title}\n\n${markdown}`,
      insertedRefs: passages.map(passage => passage.reference),
      isDraft: false,
      plainText: `${opening.title}\n${plainText}`,
    },
  );
}

/** Returns the years since that day if it is today's anniversary, else 0. */
function getAnniversaryYears(context, daysAgo) {
  const [date, today] = [context.getDate(daysAgo), context.getDate(0)];
  return date.slice(5) === today.slice(5)
    ? today.slice(0, 4) - date.slice(0, 4)
    : 0;
}

// Anniversaries always have an entry, so that On This Day has something to show.
function isSkippedDay(context, daysAgo) {
  if (daysAgo <= JOURNAL_STREAK_DAYS + 2) {
    return daysAgo === JOURNAL_STREAK_DAYS + 1;
  }
  return (
    context.getRandomNumber() < SKIPPED_DAY_PROBABILITY &&
    getAnniversaryYears(context, daysAgo) === 0
  );
}

function selectOpening(context, daysAgo, entryIndex) {
  const {openings, nineYearsAgo} = journalText;
  return getAnniversaryYears(context, daysAgo) === 9
    ? nineYearsAgo
    : openings[entryIndex % openings.length];
}

/** Returns `context.dayCount` entries, newest first, starting yesterday. */
export function createSampleJournal(context) {
  const entries = [];
  for (let daysAgo = 1; entries.length < context.dayCount; daysAgo += 1) {
    if (!isSkippedDay(context, daysAgo)) {
      const opening = selectOpening(context, daysAgo, entries.length);
      const hasQuote =
        daysAgo === 1 || context.getRandomNumber() < QUOTE_PROBABILITY;
      entries.push(createEntry(context, {daysAgo, opening, hasQuote}));
    }
  }
  return entries;
}
