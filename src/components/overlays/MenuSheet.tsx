import type { JSX } from 'react';

import type { IconComponent } from '@components/common/Icon';
import { ListGroup } from '@components/lists/ListGroup';
import { ListItem } from '@components/lists/ListItem';
import type { Tone } from '@theme/colors';

import { ModalSheet } from './ModalSheet';

type MenuAction = {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  tone?: Tone;
  onPress: () => void;
};

type MenuSheetProps = {
  title: string;
  isTitleSingleLine?: boolean;
  subtitle?: string;
  /** `false` entries are omitted, so an action can be written as `condition && {...}`. */
  actions: (MenuAction | false)[];
  /** Also called before the chosen action. */
  onClose: () => void;
};

export function MenuSheet({ actions, ...sheet }: MenuSheetProps): JSX.Element {
  return (
    <ModalSheet {...sheet}>
      <ListGroup>
        {actions.map(
          action =>
            action && (
              <ListItem
                key={action.title}
                {...action}
                onPress={() => {
                  sheet.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </ListGroup>
    </ModalSheet>
  );
}
