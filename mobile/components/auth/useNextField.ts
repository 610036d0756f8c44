import { useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Returns the ref for a field, and the props that make the preceding field's return key focus it. */
export function useNextField(): [RefObject<TextInput | null>, TextInputProps] {
  const nextInput = useRef<TextInput>(null);
  return [
    nextInput,
    { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => nextInput.current?.focus() },
  ];
}
