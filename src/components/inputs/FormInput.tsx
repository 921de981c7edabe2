import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ComponentProps, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { IconButton } from '@components/buttons/IconButton';
import type { IconComponent } from '@components/common/Icon';
import { colors } from '@theme/colors';
import { MAX_FONT_SCALE } from '@theme/typography';

import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { inputStyles } from './inputStyles';

type FormInputProps = FieldProps &
  Omit<ComponentProps<typeof TextInput>, 'style'> & {
    icon?: IconComponent;
    /** Shows a long single value, such as an address, on two lines. */
    isWrapping?: boolean;
  };

const WRAPPING_PROPS = { multiline: true, submitBehavior: 'blurAndSubmit' } as const;

export function FormInput({
  label,
  hint,
  error,
  isOptional,
  icon,
  isWrapping = false,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: FormInputProps): JSX.Element {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error} isOptional={isOptional}>
      <FieldBox icon={icon} isFocused={isFocused} isInvalid={Boolean(error)}>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...(isWrapping && WRAPPING_PROPS)}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            inputStyles.input,
            inputProps.multiline && inputStyles.multiline,
            isWrapping && inputStyles.wrapping,
          ]}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}
