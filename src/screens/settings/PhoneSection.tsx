import Camera from 'lucide-react-native/icons/camera';
import Languages from 'lucide-react-native/icons/languages';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@components/common/SectionHeading';
import { Column } from '@components/layout/Stack';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import { OptionSheet } from '@components/overlays/OptionSheet';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { usePreferences } from '@hooks/usePreferences';
import { LANGUAGES } from '@locales/i18n';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
const PHOTO_QUALITIES = ['standard', 'high'] as const;

export function PhoneSection(): JSX.Element {
  const { t } = useTranslation();
  const { language, photoQuality, setLanguage, setPhotoQuality } = usePreferences();
  const languageChange = useAsyncAction(setLanguage);
  const qualityChange = useAsyncAction(setPhotoQuality);
  const [sheet, setSheet] = useState<'language' | 'photoQuality' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Column gap="sm">
      <SectionHeading title={t('settings.sections.phone')} />
      <ListGroup>
        <ListItem
          icon={Languages}
          title={t('settings.language.title')}
          subtitle={t(`settings.language.${language}`)}
          onPress={() => setSheet('language')}
        />
        <ListItem
          icon={Camera}
          title={t('settings.photoQuality.title')}
          subtitle={t(`settings.photoQuality.${photoQuality}`)}
          onPress={() => setSheet('photoQuality')}
        />
      </ListGroup>
      {sheet === 'language' && (
        <OptionSheet
          title={t('settings.language.title')}
          options={LANGUAGE_CHOICES.map(value => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          value={language}
          onSelect={languageChange.run}
          onClose={closeSheet}
        />
      )}
      {sheet === 'photoQuality' && (
        <OptionSheet
          title={t('settings.photoQuality.title')}
          options={PHOTO_QUALITIES.map(value => ({
            value,
            label: t(`settings.photoQuality.${value}`),
            description: t(`settings.photoQuality.${value}Hint`),
          }))}
          value={photoQuality}
          onSelect={qualityChange.run}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
