export interface ApiClient {
  request<Reply = { id: string }>(method: string, path: string, body?: object): Promise<Reply>;
}

/** A client of the API at `baseUrl`. A Buffer body is sent as binary, any other as JSON. */
export function createApiClient(baseUrl: string, token?: string): ApiClient {
  return {
    async request(method, path, body) {
      const isBinary = Buffer.isBuffer(body);
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
          ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
      return text ? JSON.parse(text) : undefined;
    },
  };
}
