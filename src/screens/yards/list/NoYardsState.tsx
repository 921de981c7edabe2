import { useNavigation } from '@react-navigation/native';
import Fence from 'lucide-react-native/icons/fence';
import Plus from 'lucide-react-native/icons/plus';
import Upload from 'lucide-react-native/icons/upload';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@components/buttons/Button';
import { EmptyState } from '@components/feedback/EmptyState';

export function NoYardsState(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon={Fence} title={t('yards.empty.title')} message={t('yards.empty.message')}>
      <Button
        icon={Plus}
        label={t('yards.addYard')}
        onPress={() => navigation.navigate('YardForm')}
      />
      <Button
        variant="secondary"
        icon={Upload}
        label={t('yards.importSpreadsheet')}
        onPress={() => navigation.navigate('YardImport')}
      />
    </EmptyState>
  );
}
