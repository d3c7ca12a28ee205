// Serves the exported preview to the end-to-end tests. Usage: tsx serve.ts <port>
import { createServer } from 'node:http';
import serveDirectory from 'serve-handler';

const options = { public: 'dist', rewrites: [{ source: '**', destination: '/index.html' }] };

createServer((request, response) => serveDirectory(request, response, options)).listen(
  Number(process.argv[2]),
  'localhost',
);
