// A small HTTP client for tests. It resolves with `{ status, headers, body }` for every status.

async function readBody(response) {
  if (response.headers.get('Content-Type')?.startsWith('application/json')) return response.json();
  return Buffer.from(await response.arrayBuffer());
}

export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, { body, headers } = {}) {
    const authorization = token ? { Authorization: `Bearer ${token}` } : {};
    const response = await fetch(baseUrl + path, { method, body, headers: { ...authorization, ...headers } });
    return { status: response.status, headers: Object.fromEntries(response.headers), body: await readBody(response) };
  }

  function sendJson(method, path, value, headers) {
    const jsonHeaders = { 'Content-Type': 'application/json', ...headers };
    return sendRequest(method, path, { body: JSON.stringify(value), headers: jsonHeaders });
  }

  /** `file` is `{ name, bytes }`. */
  function uploadFile(path, { file, ...fields }, headers) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) if (value !== undefined) body.append(name, value);
    if (file) body.append('file', new Blob([file.bytes]), file.name);
    return sendRequest('POST', path, { body, headers });
  }

  return {
    token,
    sendRequest,
    get: (path, headers) => sendRequest('GET', path, { headers }),
    delete: (path, headers) => sendRequest('DELETE', path, { headers }),
    post: (path, value, headers) => sendJson('POST', path, value, headers),
    put: (path, value, headers) => sendJson('PUT', path, value, headers),
    patch: (path, value, headers) => sendJson('PATCH', path, value, headers),
    upload: uploadFile,
  };
}
