// Draws the starter products' pictures into server/media/files: `node scripts/productPictures.js`.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { launchChromium } from '../e2e/support/chromium.js';
import { starterImages } from '../server/store/starterProducts.js';
import { drawings } from './pictures/products.js';
import { ROOT } from './project.js';

const PIXELS = 900;

// Hue, saturation and lightness.
const COLOURS = {
  Lagoon: [186, 66, 50],
  Coral: [356, 88, 68],
  Chalk: [40, 16, 82],
  Sky: [212, 88, 64],
  Iris: [260, 72, 70],
  Mint: [154, 54, 56],
  Amber: [36, 96, 58],
  Rose: [328, 68, 72],
};

const stops = (...colours) =>
  colours.map((colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`).join('');
const blur = (id, amount) =>
  `<filter id="${id}" filterUnits="userSpaceOnUse" x="0" y="-100" width="600" height="700">
    <feGaussianBlur stdDeviation="${amount}"/></filter>`;

function stage(draw, [hue, saturation, lightness]) {
  const tone = (level, share = 1) => `hsl(${hue} ${saturation * share}% ${level}%)`;
  const tones = {
    light: tone(lightness + 13),
    base: tone(lightness),
    dark: tone(lightness - 16, 0.72),
    deep: tone(22, 0.7),
  };
  const { light, base, dark } = tones;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 600 600" stroke-linecap="round" stroke-linejoin="round">
    <radialGradient id="wall" cy=".42" r=".75">${stops(tone(25, 0.42), tone(11, 0.36))}</radialGradient>
    <linearGradient id="round">${stops(dark, light, base, base, dark, tone(lightness - 26, 0.66))}</linearGradient>
    <radialGradient id="ball" cx=".36" cy=".28" r=".85">${stops(light, base, dark)}</radialGradient>
    <linearGradient id="cloth" x2="1" y2="1">${stops(tone(lightness + 8), base, tone(lightness - 9, 0.85))}</linearGradient>
    <linearGradient id="steel">${stops('#868C98', '#F2F4F8', '#B9BEC8', '#8A909C', '#5B606B')}</linearGradient>
    ${blur('soft', 4)}${blur('haze', 12)}
    <rect width="600" height="600" fill="url(#wall)"/>
    <circle cx="300" cy="296" r="236" fill="${base}" opacity=".08"/>
    ${draw(tones)}
  </svg>`;
}

// Runs in the page.
async function toWebp([svg, size]) {
  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await image.decode();
  const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
  canvas.getContext('2d').drawImage(image, 0, 0, size, size);
  return canvas.toDataURL('image/webp', 0.92).split(',')[1];
}

const browser = await launchChromium();
const page = await browser.newPage();
for (const { productId, colour, url } of starterImages) {
  const file = join(ROOT, 'server', url.replace('/media/', 'media/files/'));
  await mkdir(dirname(file), { recursive: true });
  await writeFile(file, await page.evaluate(toWebp, [stage(drawings[productId], COLOURS[colour]), PIXELS]), 'base64');
}
await browser.close();
