import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { startTransition, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { IconButton } from '@components/buttons/IconButton';
import { colors } from '@theme/colors';
import { COMPACT_FONT_SCALE } from '@theme/typography';

import { FieldBox } from './FieldFrame';
import { inputStyles } from './inputStyles';

type SearchInputProps = { label: string; onQueryChange: (query: string) => void };

/** Holds the typed text itself, so that a keystroke is painted before the results render. */
export function SearchInput({ label, onQueryChange }: SearchInputProps): JSX.Element {
  const { t } = useTranslation();
  const [text, setText] = useState('');

  function changeText(newText: string): void {
    setText(newText);
    startTransition(() => onQueryChange(newText));
  }

  return (
    <FieldBox icon={Search}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={inputStyles.input}
      />
      {text !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </FieldBox>
  );
}
