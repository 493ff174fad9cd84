import { buildWebIfStale } from './webBuild.js';

await buildWebIfStale();
