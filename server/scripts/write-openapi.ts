import { writeFile } from 'node:fs/promises';
import { features, routes } from '../src/features/index.ts';
import { createOpenApiDocument } from '../src/http/openapi.ts';

const socketSchemas = features.flatMap((feature) => feature.socketSchemas ?? []);
const document = createOpenApiDocument(routes, socketSchemas);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
