import * as v from 'valibot';

import { createI18n } from '@locales/i18n';
import {
  createEmailSchema,
  createLinkTokenSchema,
  createNewPasswordSchema,
} from '@utils/accountSchemas';

const { t } = createI18n('en');
const TOKEN = '0123456789abcdef0123456789abcdef';

test('an e-mail address is trimmed and lowercased', () => {
  expect(v.parse(createEmailSchema(t), " O'Brien@Example.com ")).toBe("o'brien@example.com");
});

test.each([
  ['7 characters', 'x'.repeat(7), false],
  ['8 characters', 'x'.repeat(8), true],
  ['4 emoji', '🌱'.repeat(4), false],
  ['72 bytes', 'ñ'.repeat(36), true],
  ['74 bytes', 'ñ'.repeat(37), false],
])('a new password of %s has the validity that the server gives it', (_, password, isValid) => {
  expect(v.is(createNewPasswordSchema(t), password)).toBe(isValid);
});

test.each([
  ` ${TOKEN}\n`,
  `swath://reset/${TOKEN}`,
  `Join Maple Ridge on Swath: https://swath.example.com/invite/${TOKEN}`,
])('the token is found in %j', text => {
  expect(v.parse(createLinkTokenSchema(t), text)).toBe(TOKEN);
});

test('a partly copied token is refused', () => {
  expect(v.is(createLinkTokenSchema(t), TOKEN.slice(1))).toBe(false);
});
