import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@components/buttons/IconButton';
import { goBackOrHome } from '@navigation/actions';

export function BackButton(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      onPress={() => navigation.dispatch(goBackOrHome)}
    />
  );
}
