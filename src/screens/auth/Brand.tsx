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
  const name = (
    <AppText role="heading" variant="display" color="textOnDark">
      {t('common.appName')}
    </AppText>
  );

  if (isNarrow) {
    return (
      <Row justify="center">
        <Logo size={44} />
        {name}
      </Row>
    );
  }
  return (
    <Column align="center" padding="sm">
      <Logo />
      <Column align="center" gap="xs">
        {name}
        <AppText color="textSecondaryOnDark" align="center">
          {t('auth.signIn.tagline')}
        </AppText>
      </Column>
    </Column>
  );
}
