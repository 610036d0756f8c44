import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A `Pressable` with the button role and pressed feedback. */
export function Touchable({ className = '', ...pressableProps }: PressableProps): ReactElement {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...pressableProps} />;
}
