import { useRef, type ComponentRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type FieldRef = RefObject<ComponentRef<typeof TextInput> | null>;

/** Returns a ref for a field, and the props that make the previous field's Next key focus it. */
export function useNextField(): [FieldRef, TextInputProps] {
  const fieldRef: FieldRef = useRef(null);
  return [
    fieldRef,
    {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => fieldRef.current?.focus(),
    },
  ];
}
