// Reaches the page's audio, which expo-av never puts in the document.
import { press } from './actions.js';

/** A device whose latest audio element is `window.audio`. */
export async function openWithAudio(open, options) {
  const page = await open(options);
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.audio = this;
      return play.call(this);
    };
  });
  await page.reload();
  return page;
}

/** Presses Start, and lets the real audio run fast until it reaches `seconds`, then crawl. */
export async function listenUntil(page, seconds) {
  await press(page, 'Start');
  await page.getByRole('button', { name: 'Pause' }).waitFor();
  await page.waitForFunction(
    (mark) => {
      const left = mark - window.audio.currentTime;
      window.audio.playbackRate = Math.min(8, Math.max(0.07, left > 0 ? left + 0.5 : 0));
      return left <= 0;
    },
    seconds,
    { polling: 20, timeout: 90_000 },
  );
  await page.waitForTimeout(300); // For the next report of progress.
}
