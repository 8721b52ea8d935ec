// Drive's default for a request without pageSize.
const PAGE_SIZE = 100;

function createErrorResponse(status, reason) {
  const error = {
    code: status,
    message: reason,
    errors: [{reason}],
    status: status === 401 ? 'UNAUTHENTICATED' : undefined,
  };
  return Response.json({error}, {status});
}

/** A `fetch` that answers as version 3 of Drive's API does for the app data directory. */
export function createFakeDriveApi() {
  const filesById = new Map();
  const requests = [];
  // `failure` is `{method, status, reason}`.
  const conditions = {validToken: 'token-1', isOffline: false, failure: null};
  let createdFileCount = 0;

  function addFile(name, content) {
    const id = `file-${++createdFileCount}`;
    filesById.set(id, {id, name, content});
    return id;
  }

  function listFiles(parameters) {
    const selectedName = /name = '(.+?)'/.exec(parameters.get('q'))?.[1];
    const files = Array.from(filesById.values())
      .filter(({name}) => !selectedName || name === selectedName)
      .map(({id, name}) => ({id, name, mimeType: 'text/plain'}));
    const startIndex = Number(parameters.get('pageToken'));
    const endIndex = startIndex + PAGE_SIZE;
    return Response.json({
      files: files.slice(startIndex, endIndex),
      nextPageToken: endIndex < files.length ? String(endIndex) : undefined,
    });
  }

  function uploadFile({headers, body}) {
    const [, boundary] = headers['Content-Type'].split('boundary=');
    const [metadata, content] = `\r\n${body}`
      .split(`\r\n--${boundary}`)
      .slice(1)
      .map(part => part.split('\r\n\r\n')[1]);
    const {name, parents} = JSON.parse(metadata);
    return parents[0] === 'appDataFolder'
      ? Response.json({id: addFile(name, content)})
      : createErrorResponse(403, 'insufficientPermissions');
  }

  function handleFileRequest(method, id) {
    if (!filesById.has(id)) {
      return createErrorResponse(404, 'notFound');
    }
    if (method === 'DELETE') {
      filesById.delete(id);
      return new Response(null, {status: 204});
    }
    return new Response(filesById.get(id).content);
  }

  async function fetch(url, {method = 'GET', ...request}) {
    requests.push({method, url});
    if (conditions.isOffline) {
      throw new TypeError('Network request failed');
    }
    if (request.headers.Authorization !== `Bearer ${conditions.validToken}`) {
      return createErrorResponse(401, 'authError');
    }
    if (conditions.failure?.method === method) {
      return createErrorResponse(
        conditions.failure.status,
        conditions.failure.reason,
      );
    }
    const {pathname, searchParams} = new URL(url);
    if (pathname.endsWith('/files')) {
      return method === 'POST' ? uploadFile(request) : listFiles(searchParams);
    }
    return handleFileRequest(method, pathname.split('/').at(-1));
  }

  return {
    fetch,
    addFile,
    conditions,
    requests,
    getFiles: () => Array.from(filesById.values()),
  };
}
