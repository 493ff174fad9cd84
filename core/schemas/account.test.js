import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fieldErrors, profileSchema, signInSchema, signUpSchema } from '../index.js';

test('an e-mail address ignores case and surrounding spaces, and a password keeps both', () => {
  assert.deepEqual(signUpSchema.parse({ email: ' Ada@Example.COM\n', password: ' Long enough ' }), {
    email: 'ada@example.com',
    password: ' Long enough ',
  });
});

test('each refused field gets its own message', () => {
  assert.deepEqual(fieldErrors(signUpSchema.safeParse({ email: 'ada', password: 'short' }).error), {
    email: 'Enter an e-mail address such as name@example.com.',
    password: 'Use at least 8 characters.',
  });
  assert.deepEqual(fieldErrors(signInSchema.safeParse({ password: '' }).error), {
    email: 'Enter your e-mail address.',
    password: 'Enter your password.',
  });
});

test('a profile edit drops the fields that only the server sets', () => {
  const edit = { displayName: ' Ada ', dailyMessageTime: null, tier: 'pro', proUntil: '2099-01-01T00:00:00Z' };
  assert.deepEqual(profileSchema.parse(edit), { displayName: 'Ada', dailyMessageTime: null });
});

test('a profile edit refuses unknown zones, times and weekdays', () => {
  const { error } = profileSchema.safeParse({ timeZone: 'Mars/Base', dailyMessageTime: '8:00', weekStartsOn: 7 });
  assert.deepEqual(Object.keys(fieldErrors(error)).sort(), ['dailyMessageTime', 'timeZone', 'weekStartsOn']);
});
