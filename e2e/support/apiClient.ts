export type ApiClient = {
  get<Body>(path: string): Promise<Body>;
  post<Body = void>(path: string, body?: object): Promise<Body>;
  put<Body = void>(path: string, body?: object): Promise<Body>;
  patch<Body = void>(path: string, body?: object): Promise<Body>;
  delete<Body = void>(path: string): Promise<Body>;
};

/** A JSON client for arranging scenarios. A refusal throws with the status and the response body. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  async function sendRequest<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text === '' ? (undefined as Body) : JSON.parse(text);
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}
