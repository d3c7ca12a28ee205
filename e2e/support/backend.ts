import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import pg from 'pg';

/** Starts the dev server on a temporary database. */
export async function startBackend(environment = {}) {
  const child = fork('dev/temporary-main.ts', {
    cwd: path.join(__dirname, '../../server'),
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, SEED_DEMO_DATA: 'false', ...environment },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const { port, databaseUrl } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`Server exited with code=${exitCode}`)));
  });
  const url = `http://localhost:${port}`;
  const pool = new pg.Pool({ connectionString: databaseUrl });

  /** Calls the API and returns the JSON reply. A Buffer `body` is sent as binary. */
  async function sendRequest(token, method, route, body?) {
    const isBinary = Buffer.isBuffer(body);
    const response = await fetch(url + route, {
      method,
      headers: {
        'Content-Type': isBinary ? 'application/octet-stream' : 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: isBinary ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    url,
    /** An API client for `token`, or for a guest. */
    createApi: (token?) => ({
      get: (route) => sendRequest(token, 'GET', route),
      post: (route, body?) => sendRequest(token, 'POST', route, body),
      put: (route, body?) => sendRequest(token, 'PUT', route, body),
      patch: (route, body?) => sendRequest(token, 'PATCH', route, body),
      delete: (route) => sendRequest(token, 'DELETE', route),
    }),
    query: async (text, values?) => (await pool.query(text, values)).rows,
    async stop() {
      await pool.end();
      child.kill();
      await once(child, 'exit');
    },
  };
}
