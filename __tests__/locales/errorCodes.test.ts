import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createI18n, LANGUAGES } from '@locales/i18n';
import { ApiError, getErrorMessage } from '@services/apiError';

const SERVER_DIRECTORY = path.join(__dirname, '../../server/swath');
// Matches `ApiError(409, "code"` and `super().__init__(409, "code"`.
const ERROR_CODE_PATTERN = /\(\s*(?:[45]\d\d|status_code),\s*"([a-z_]+)"/g;

const serverCodes = readdirSync(SERVER_DIRECTORY, { recursive: true, encoding: 'utf8' })
  // The import screen has its own texts for these, which name rows and limits.
  .filter(file => file.endsWith('.py') && !file.startsWith('yard_import'))
  .map(file => readFileSync(path.join(SERVER_DIRECTORY, file), 'utf8'))
  .flatMap(source => [...source.matchAll(ERROR_CODE_PATTERN)].map(match => match[1]));

test.each(LANGUAGES)('every error code of the server has a text in %s', language => {
  const i18n = createI18n(language);
  const hasText = (code: string) => i18n.getResource(language, 'translation', `errors.${code}`);

  expect(serverCodes).toContain('job_already_in_progress');
  expect(serverCodes.filter(code => !hasText(code))).toEqual([]);
});

test('an unknown code gets the general text', () => {
  const { t } = createI18n('en');
  expect(getErrorMessage(new ApiError('added_later', 409), t)).toBe(t('errors.unknown'));
});
