import type { TFunction } from 'i18next';
import * as v from 'valibot';

import { parseAppLink } from '@navigation/links';

const MAX_NAME_LENGTH = 80;
export const MIN_PASSWORD_LENGTH = 8;
/** The limit of bcrypt. */
const MAX_PASSWORD_BYTES = 72;
// Looser than Valibot's `email`, which refuses valid addresses such as o'brien@example.com.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;
const TOKEN_PATTERN = /^[\w-]{32,}$/;

type TextSchema = v.GenericSchema<string>;

export function createNameSchema(t: TFunction): TextSchema {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(t('auth.validation.nameRequired')),
    v.maxLength(MAX_NAME_LENGTH, t('auth.validation.nameTooLong', { count: MAX_NAME_LENGTH })),
  );
}

export function createEmailSchema(t: TFunction): TextSchema {
  return v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.regex(EMAIL_PATTERN, t('auth.validation.emailInvalid')),
  );
}

export function createPasswordSchema(t: TFunction): TextSchema {
  return v.pipe(
    v.string(),
    v.nonEmpty(t('auth.validation.passwordRequired')),
    v.maxBytes(MAX_PASSWORD_BYTES, t('auth.validation.passwordTooLong')),
  );
}

export function createNewPasswordSchema(t: TFunction): TextSchema {
  return v.pipe(
    v.string(),
    // The server counts code points, and `length` counts an emoji twice.
    v.check(
      password => Array.from(password).length >= MIN_PASSWORD_LENGTH,
      t('auth.validation.passwordTooShort', { count: MIN_PASSWORD_LENGTH }),
    ),
    v.maxBytes(MAX_PASSWORD_BYTES, t('auth.validation.passwordTooLong')),
  );
}

/** Accepts a pasted invite or reset link, or its token alone, and outputs the token. */
export function createLinkTokenSchema(t: TFunction): TextSchema {
  return v.pipe(
    v.string(),
    v.trim(),
    v.transform(text => parseAppLink(text)?.token ?? text),
    v.regex(TOKEN_PATTERN, t('auth.validation.codeInvalid')),
  );
}
