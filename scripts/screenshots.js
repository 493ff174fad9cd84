// Pictures of every screen, with seeded data, in screenshots/.
//   npm run screenshots -- [--width 320] [scene ...]
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { installIfNeeded, ROOT } from './project.js';
import { buildWebIfStale } from './webBuild.js';

const { values, positionals } = parseArgs({
  options: { width: { type: 'string', default: '390' } },
  allowPositionals: true,
});

installIfNeeded();
await buildWebIfStale();
const { sceneNames, takeTour } = await import('../e2e/support/scenes.js');
const { startWorld } = await import('../e2e/support/world.js');

const width = Number(values.width);
const device = { width, height: Math.round((width * 844) / 390), deviceScaleFactor: 2 };
const folder = join(ROOT, 'screenshots', values.width);
const world = await startWorld();
try {
  for (const name of positionals.length > 0 ? positionals : sceneNames()) {
    await takeTour(name, world, device, async (scene, page) => {
      await page.screenshot({ path: join(folder, `${scene}.png`) });
      console.log(join(folder, `${scene}.png`));
    });
  }
} finally {
  await world.stop();
}
