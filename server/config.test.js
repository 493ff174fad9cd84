import assert from 'node:assert/strict';
import { homedir } from 'node:os';
import { test } from 'node:test';
import { readConfig } from './config.js';
import { LIVE_SETTINGS } from './testing/app.js';

test("local mode needs no settings, listens on loopback and keeps data in the user's folder", () => {
  const config = readConfig({ PORT: '', MODEL_URL: ' ' }, { local: true });
  assert.deepEqual([config.host, config.port, config.rateLimits], ['127.0.0.1', 3000, true]);
  assert.deepEqual([config.model.url, config.model.waitMs, config.trustProxy], [undefined, 15_000, false]);
  assert.ok(config.sqliteFile.startsWith(homedir()));
});

test('live mode names everything that is missing at once', () => {
  assert.throws(() => readConfig({}), /PUBLIC_URL.*\n.*SMTP_URL/);
});

test('a wrong setting is named, and its value is not repeated', () => {
  const wrong = [
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'http://habits.example.com/'],
    ['PUBLIC_URL', 'https://habits.example.com/app'],
    ['PUBLIC_URL', 'not an address'],
    ['DATABASE_URL', 'mysql://user:secret@db/app'],
    ['SMTP_URL', 'mail.example.com'],
    ['MODEL_URL', 'http://127.0.0.1:8080'],
    ['MODEL_WAIT_S', '-1'],
    ['TRUST_PROXY', 'yes please'],
    ['RATE_LIMITS', 'off'],
  ];
  for (const [name, value] of wrong) {
    assert.throws(
      () => readConfig({ ...LIVE_SETTINGS, [name]: value }),
      ({ message }) => message.includes(name) && !message.includes('secret'),
      name,
    );
  }
});
