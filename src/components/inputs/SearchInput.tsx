import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { IconButton } from '@components/buttons/IconButton';
import { colors } from '@theme/colors';
import { COMPACT_FONT_SCALE } from '@theme/typography';

import { FieldBox } from './FieldFrame';
import { inputStyles } from './inputStyles';

type SearchInputProps = { label: string; value: string; onChangeText: (text: string) => void };

export function SearchInput({ label, value, onChangeText }: SearchInputProps): JSX.Element {
  const { t } = useTranslation();
  return (
    <FieldBox icon={Search}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={inputStyles.input}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </FieldBox>
  );
}
