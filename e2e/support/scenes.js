// Each file in e2e/scenes exports `async tour({ world, open, show })`, which visits its screens and calls
// `await show(name, page)` at each. The screenshots and the accessibility test both take these tours.
import { readdirSync } from 'node:fs';
import { parse } from 'node:path';

const FOLDER = new URL('../scenes/', import.meta.url);

export const sceneNames = () => readdirSync(FOLDER).map((file) => parse(file).name);

export async function takeTour(name, world, device, show) {
  const { tour } = await import(new URL(`${name}.js`, FOLDER));
  async function settled(scene, page) {
    await page.evaluate(() => document.fonts.ready);
    await page.waitForTimeout(500); // Sheets slide in.
    await show(scene, page);
  }
  await tour({ world, open: (options) => world.open({ ...device, ...options }), show: settled });
  await world.closeDevices();
}
