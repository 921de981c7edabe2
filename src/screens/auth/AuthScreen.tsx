import type { ComponentProps, JSX, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { FormError } from '@components/feedback/FormError';
import { BackButton } from '@components/headers/BackButton';
import { GradientHeader } from '@components/headers/GradientHeader';
import { Screen } from '@components/layout/Screen';

type AuthScreenProps = {
  title: string;
  subtitle?: string;
  /** The main action. */
  action?: ComponentProps<typeof Button>;
  /** Shown above the action, where the keyboard cannot hide it. */
  errorMessage?: string | null;
  children: ReactNode;
};

/** The layout of the screens that open from Sign in. */
export function AuthScreen({
  title,
  subtitle,
  action,
  errorMessage,
  children,
}: AuthScreenProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <Screen
      hero={
        <GradientHeader
          eyebrow={t('common.appName')}
          title={title}
          titleVariant="display"
          subtitle={subtitle}
          toolbar={<BackButton />}
        />
      }
      footer={
        action && (
          <>
            <FormError message={errorMessage} />
            <Button {...action} />
          </>
        )
      }
    >
      {children}
    </Screen>
  );
}
