// Draws the app's icons from one mark: `node scripts/icons.js`.
import { join } from 'node:path';
import { launchChromium } from '../e2e/support/chromium.js';
import { MOBILE } from './project.js';

const mark = ({ ring, track, tick, scale }) => `
  <g transform="translate(512 512) scale(${scale})" fill="none" stroke-linecap="round" stroke-linejoin="round">
    <circle r="290" stroke="${track}" stroke-width="84"/>
    <circle r="290" stroke="${ring}" stroke-width="84" pathLength="100" stroke-dasharray="78 100" transform="rotate(-90)"/>
    <path d="M-112 6 -34 84 116 -76" stroke="${tick}" stroke-width="68"/>
  </g>`;

const colours = { ring: '#34D860', track: '#292C34', tick: '#F5F5F7' };
const pictures = [
  {
    name: 'icon',
    size: 1024,
    art: `<rect width="1024" height="1024" fill="#0B0B0E"/>${mark({ ...colours, scale: 1.05 })}`,
  },
  // Android masks all but the middle two thirds.
  { name: 'mark', size: 1024, art: mark({ ...colours, scale: 0.8 }) },
  { name: 'notification', size: 96, art: mark({ ring: '#fff', track: 'none', tick: '#fff', scale: 1.4 }) },
];

const browser = await launchChromium();
for (const { name, size, art } of pictures) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${art}</svg>`);
  await page.screenshot({ path: join(MOBILE, 'assets', `${name}.png`), omitBackground: name !== 'icon' });
}
await browser.close();
