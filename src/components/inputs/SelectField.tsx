import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { JSX } from 'react';

import { AppText } from '@components/common/AppText';
import { Icon, type IconComponent } from '@components/common/Icon';
import { PressableSurface } from '@components/common/PressableSurface';
import { Column, Row } from '@components/layout/Stack';

import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

type SelectFieldProps = FieldProps & {
  /** The text of the current choice, or of the prompt to choose. */
  value: string;
  icon?: IconComponent;
  /** Opens an `OptionSheet` or the date picker. */
  onPress: () => void;
};

export function SelectField({ value, icon, onPress, ...field }: SelectFieldProps): JSX.Element {
  return (
    <FieldFrame {...field}>
      <PressableSurface aria-label={`${field.label}: ${value}`} onPress={() => onPress()}>
        <FieldBox icon={icon} isInvalid={Boolean(field.error)}>
          <Row padding="md" isFlexible>
            <Column isFlexible>
              <AppText>{value}</AppText>
            </Column>
            <Icon icon={ChevronDown} size={18} color="textSecondary" />
          </Row>
        </FieldBox>
      </PressableSurface>
    </FieldFrame>
  );
}
