// Serves the web build, when the package has one.
import { existsSync } from 'node:fs';
import { join, relative } from 'node:path';
import serveFiles from '@fastify/static';

const HASHED = /^(_expo|assets)[\\/]/;

export const hasWebBuild = ({ webDir }) => existsSync(join(webDir, 'index.html'));

export async function webBuild(app) {
  if (!hasWebBuild(app.config)) return;
  const root = app.config.webDir;
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      const hashed = HASHED.test(relative(root, path));
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
