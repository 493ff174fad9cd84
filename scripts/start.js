import { join } from 'node:path';
import { installIfNeeded, ROOT } from './project.js';
import { buildWebIfStale } from './webBuild.js';

installIfNeeded();
await buildWebIfStale();

// In this process, so that a signal sent to it reaches the server.
process.env.DATA_DIR ??= join(ROOT, 'data');
process.argv.push('--local');
await import('../server/cli.js');
