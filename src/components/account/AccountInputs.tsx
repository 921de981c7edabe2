import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ComponentProps, JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { FormInput } from '@components/inputs/FormInput';
import { MIN_PASSWORD_LENGTH } from '@utils/accountSchemas';

type InputProps = Partial<ComponentProps<typeof FormInput>>;

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function NameInput(props: InputProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <FormInput
      icon={UserRound}
      label={t('auth.fields.name')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CompanyNameInput(props: InputProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <FormInput
      icon={Store}
      label={t('auth.fields.companyName')}
      autoCapitalize="words"
      autoComplete="organization"
      {...props}
    />
  );
}

export function EmailInput(props: InputProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <FormInput
      icon={Mail}
      label={t('auth.fields.email')}
      inputMode="email"
      autoComplete="email"
      {...VERBATIM}
      {...props}
    />
  );
}

export function PasswordInput(props: InputProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <FormInput
      secureTextEntry
      icon={Lock}
      label={t('auth.fields.password')}
      autoComplete="current-password"
      enterKeyHint="go"
      {...VERBATIM}
      {...props}
    />
  );
}

export function NewPasswordInput(props: InputProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <PasswordInput
      autoComplete="new-password"
      hint={t('auth.fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}

export function CodeInput(props: InputProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <FormInput
      icon={KeyRound}
      label={t('auth.fields.code')}
      hint={t('auth.fields.codeHint')}
      autoComplete="off"
      {...VERBATIM}
      {...props}
    />
  );
}
