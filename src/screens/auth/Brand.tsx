import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@components/common/AppText';
import { Logo } from '@components/common/Logo';
import { Column, Row } from '@components/layout/Stack';
import { useIsNarrow } from '@hooks/useIsNarrow';

/** One row on a small phone, so that the buttons under the sign-in form stay in view. */
export function Brand(): JSX.Element {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();

  if (isNarrow) {
    return (
      <Row justify="center">
        <Logo size={44} />
        <AppText role="heading" variant="display" color="textOnDark">
          {t('common.appName')}
        </AppText>
      </Row>
    );
  }
  return (
    <Column align="center" padding="sm">
      <Logo />
      <Column align="center" gap="xs">
        <AppText variant="label" color="accentOnDark">
          {t('common.appName')}
        </AppText>
        <AppText role="heading" variant="display" color="textOnDark" align="center">
          {t('auth.signIn.headline')}{' '}
          <AppText variant="display" color="accentOnDark">
            {t('auth.signIn.headlineAccent')}
          </AppText>
        </AppText>
        <AppText color="textSecondaryOnDark" align="center">
          {t('auth.signIn.subtitle')}
        </AppText>
      </Column>
    </Column>
  );
}
