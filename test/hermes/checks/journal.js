import '../../../dev/installTextEncoder';

import {createSearchSources} from '../../../dev/sampleData/createSearchSources';
import {getMonthWeeks} from '../../../logic/dates/calendar';
import {convertHtmlToMarkdown} from '../../../logic/journal/convertHtmlToMarkdown';
import {convertMarkdownToHtml} from '../../../logic/journal/convertMarkdownToHtml';
import {getJournalPrompt} from '../../../logic/journal/getJournalPrompt';
import {createRecordSearch} from '../../../logic/search/createRecordSearch';
import {createSnippet} from '../../../logic/search/createSnippet';
import {createJournalEntry} from '../../factories/createJournalEntry';

export default [
  {
    name: 'converts Android’s HTML to Markdown',
    run: () =>
      convertHtmlToMarkdown(
        '<html>\n<p><b>Caf&#233;</b> &#128591; *a*</p>\n</html>',
      ),
    expected: '**Café** 🙏 \\*a\\*',
  },
  {
    name: 'converts Markdown to the editor’s HTML',
    run: () => convertMarkdownToHtml('# <u>a</u> &amp;  b'),
    expected: '<html>\n<h1><u>a</u> &amp; \u00a0b</h1>\n</html>',
  },
  {
    name: 'finds the references that an entry quotes',
    run: () =>
      createJournalEntry('2027-01-08', '> John 3:16 (WEB)').insertedRefs,
    expected: ['John 3:16'],
  },
  {
    name: 'selects a journal prompt',
    run: () => getJournalPrompt('1970-01-01'),
    expected: 'Where do you need light for the next step?',
  },
  {
    name: 'lays out a month in weeks',
    run: () => getMonthWeeks('2027-01').length,
    expected: 6,
  },
  {
    name: 'searches entries without accents',
    run() {
      const entry = createJournalEntry('2027-01-08', 'Renée’s visit');
      const [{records}] = createRecordSearch(createSearchSources([entry]))(
        'renees',
      );
      return createSnippet(records[0].plainText, 'renees');
    },
    expected: 'Renée’s visit',
  },
];
