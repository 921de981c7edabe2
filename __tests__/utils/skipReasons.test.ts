import { createI18n } from '@locales/i18n';
import { translateSkipReason } from '@utils/skipReasons';

const { t } = createI18n('en');

it('translates a preset that was chosen in another language', () => {
  expect(translateSkipReason('Muy mojado', t)).toBe('Too wet');
});

it('leaves a typed reason unchanged', () => {
  expect(translateSkipReason('Hay una fiesta', t)).toBe('Hay una fiesta');
});
