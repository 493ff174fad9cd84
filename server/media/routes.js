// Pictures and audio. `/media/<path>` is a file of the editor's folder, or else one that ships in `files/`.
import { join } from 'node:path';
import serveFiles from '@fastify/static';

const STARTER_FILES = join(import.meta.dirname, 'files');

export async function mediaRoutes(app) {
  await app.register(serveFiles, {
    root: [app.config.mediaDir, STARTER_FILES],
    serve: false,
    index: false,
    dotfiles: 'ignore',
    maxAge: '1h',
    suppressWarning: true, // The editor's folder need not exist.
  });

  const schema = { summary: 'A picture or audio file, whole or by range' };
  app.get('/media/*', { config: { public: true }, schema }, (request, reply) => reply.sendFile(request.params['*']));
}
