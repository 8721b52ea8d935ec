import {once} from 'node:events';
import {createServer} from 'node:http';

import {createFeedBibleSource} from '../../../services/bibleSources/createFeedBibleSource';

const PASSAGE = {
  reference: '1 Thessalonians 5:16–17',
  verses: [
    {n: 16, text: 'Rejoice evermore.'},
    {n: 17, text: 'Pray without ceasing.'},
  ],
};

let server;

async function startFeed(handleRequest) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}/csb`;
}

function createHandler(status, body) {
  return jest.fn((request, response) => response.writeHead(status).end(body));
}

function requestPassage(options) {
  return createFeedBibleSource(options).getPassage('1Thess', 5, 16, 17);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('resolves to the passage that the feed returns', async () => {
  const baseUrl = await startFeed(createHandler(200, JSON.stringify(PASSAGE)));

  expect(await requestPassage({baseUrl})).toEqual(PASSAGE);
});

it.each(['', '/'])(
  'requests the verse range under a baseUrl that ends with %j',
  async suffix => {
    const handleRequest = createHandler(200, JSON.stringify(PASSAGE));
    const baseUrl = await startFeed(handleRequest);

    await requestPassage({baseUrl: baseUrl + suffix});

    expect(handleRequest.mock.lastCall[0].url).toBe(
      '/csb/1Thess/5?start=16&end=17',
    );
  },
);

it('keeps only the requested verses, single-spaced and in order', async () => {
  const verses = [
    {n: 18, text: 'In every thing give thanks.'},
    {n: 17, text: ' Pray\n  without ceasing. '},
    {n: 16, text: 'Rejoice evermore.'},
  ];
  const baseUrl = await startFeed(
    createHandler(200, JSON.stringify({...PASSAGE, verses})),
  );

  expect(await requestPassage({baseUrl})).toEqual(PASSAGE);
});

it.each([
  [401, 'unauthorized'],
  [404, 'notFound'],
  [429, 'rateLimited'],
  [500, 'serverError'],
])('rejects status %i with code %s', async (status, code) => {
  const baseUrl = await startFeed(createHandler(status, ''));

  await expect(requestPassage({baseUrl})).rejects.toMatchObject({code});
});

it.each([
  ['', 'invalidResponse'],
  ['<html>Sign in to Wi-Fi</html>', 'invalidResponse'],
  ['{"reference": "x", "verses": [{"n": 16', 'invalidResponse'],
  ['{"reference": "x", "verses": [{"n": "16"}]}', 'invalidResponse'],
  ['{"reference": "x", "verses": []}', 'notFound'],
  ['{"reference": "x", "verses": [{"n": 16, "text": " "}]}', 'notFound'],
])('rejects the body %j with code %s', async (body, code) => {
  const baseUrl = await startFeed(createHandler(200, body));

  await expect(requestPassage({baseUrl})).rejects.toMatchObject({code});
});

it.each([
  ['never answers', () => {}],
  ['stalls inside the body', (request, response) => response.write('{')],
])('times out when the feed %s', async (description, handleRequest) => {
  const baseUrl = await startFeed(handleRequest);

  await expect(requestPassage({baseUrl, timeoutMs: 50})).rejects.toMatchObject({
    code: 'timeout',
  });
});

it('rejects with code offline when the connection drops', async () => {
  const baseUrl = await startFeed(request => request.socket.destroy());

  await expect(requestPassage({baseUrl})).rejects.toMatchObject({
    code: 'offline',
  });
});
