// Writes docs/openapi.json from the routes' own schemas.
import { readFile, writeFile } from 'node:fs/promises';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { startTestApp } from '../server/testing/app.js';

const { version } = JSON.parse(await readFile(new URL('../package.json', import.meta.url)));

const errorSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

const openapi = {
  openapi: '3.1.0',
  info: { title: 'Wellness Habit Builder', version, description: 'Answers and limits are described in api.md.' },
  components: {
    securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    schemas: { Error: z.toJSONSchema(errorSchema) },
  },
  security: [{ bearer: [] }],
};

const response = {
  '2xx': { description: 'Done', type: 'null' },
  default: { description: 'Refused or failed', $ref: '#/components/schemas/Error' },
};

function transform(document) {
  const { schema, url } = jsonSchemaTransform(document);
  const open = document.route.config?.public && { security: [] };
  return { url, schema: { ...schema, tags: [url.split('/')[1]], response, ...open } };
}

const { app, close } = await startTestApp({ beforeRoutes: (app) => app.register(swagger, { openapi, transform }) });
const description = app.swagger();
await close();
await writeFile(new URL('../docs/openapi.json', import.meta.url), `${JSON.stringify(description, null, 2)}\n`);
console.log(`Wrote docs/openapi.json, with ${Object.keys(description.paths).length} paths.`);
