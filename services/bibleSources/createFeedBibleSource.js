import * as v from 'valibot';

import {BibleSourceError} from '../../logic/bible/BibleSourceError';
import {selectVerses} from '../../logic/bible/createPassage';
import {translate} from '../../logic/localization/translate';

const DEFAULT_TIMEOUT_MS = 10000;

const ERROR_CODES_BY_STATUS = {
  401: 'unauthorized',
  403: 'unauthorized',
  404: 'notFound',
  429: 'rateLimited',
};

const responseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    reference: v.string(),
    verses: v.array(
      v.object({
        n: v.pipe(v.number(), v.integer()),
        text: v.pipe(
          v.string(),
          v.transform(text => text.replace(/\s+/g, ' ').trim()),
        ),
      }),
    ),
  }),
);

// Android's fetch has no timeout. This one also covers reading the body.
async function fetchResponse(url, timeoutMs) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(url, {
      credentials: 'omit',
      headers: {Accept: 'application/json'},
      signal: controller.signal,
    });
    return {status: response.status, body: await response.text()};
  } catch (error) {
    const code = controller.signal.aborted ? 'timeout' : 'offline';
    throw new BibleSourceError(code, `GET ${url} failed: ${error.message}`);
  } finally {
    clearTimeout(timeoutId);
  }
}

function parseResponseBody(body, verseRange) {
  const result = v.safeParse(responseSchema, body);
  if (!result.success) {
    throw new BibleSourceError('invalidResponse', v.summarize(result.issues));
  }
  const verses = selectVerses(result.output.verses, verseRange)
    .filter(verse => verse.text !== '')
    .sort((first, second) => first.n - second.n);
  if (verses.length === 0) {
    throw new BibleSourceError(
      'notFound',
      `response has no text for verses ${verseRange.verseStart} to ${verseRange.verseEnd}`,
    );
  }
  return {reference: result.output.reference, verses};
}

/** The BibleSource for a licensed CSB feed. docs/bible-text.md describes the protocol. */
export function createFeedBibleSource({
  baseUrl,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}) {
  const feedUrl = baseUrl.replace(/\/+$/, '');

  function getPassageUrl(book, chapter, verseStart, verseEnd) {
    return `${feedUrl}/${book}/${chapter}?start=${verseStart}&end=${verseEnd}`;
  }

  async function getPassage(book, chapter, verseStart, verseEnd) {
    const url = getPassageUrl(book, chapter, verseStart, verseEnd);
    const {status, body} = await fetchResponse(url, timeoutMs);
    if (status !== 200) {
      throw new BibleSourceError(
        ERROR_CODES_BY_STATUS[status] ?? 'serverError',
        `GET ${url} returned status ${status}`,
      );
    }
    return parseResponseBody(body, {verseStart, verseEnd});
  }

  return {
    translation: {
      id: 'CSB',
      name: translate('translations.CSB.name'),
      notice: translate('translations.CSB.notice'),
      isBuiltIn: false,
      // Both values must agree with the feed's license.
      allowsSpeech: false,
      cacheLifetimeDays: 30,
    },
    getPassage,
    getPassageUrl,
  };
}
