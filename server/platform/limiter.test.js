import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testApp } from '../testing/app.js';
import { MINUTE_MS } from './time.js';

const once = (name) => [{ name, max: 1, windowMs: MINUTE_MS }, 'someone'];

test('only an attempt that was made and failed is counted', async (t) => {
  const { limiter } = (await testApp(t, { env: { RATE_LIMITS: '' } })).app;
  const [own, shared] = [once('own'), once('shared')];
  const [hit, miss, outage] = [() => 'found', () => null, () => Promise.reject(new Error('down'))];

  assert.equal(await limiter.countFailures([own, shared], hit), 'found');
  await assert.rejects(limiter.countFailures([own, shared], outage), /down/);
  await limiter.countFailures([shared], miss);
  await assert.rejects(limiter.countFailures([own, shared], hit), { code: 'rate_limited' });

  assert.equal(await limiter.countFailures([own], miss), null);
  await assert.rejects(limiter.countFailures([own], hit), { code: 'rate_limited' });
});
