import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { useErrorReveal } from './useErrorReveal';

export interface FieldTexts {
  label: string;
  error?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
}

/** Lays out a form control with its label above and its error or hint below. */
export function Field({ label, error, hint, children }: Partial<FieldTexts> & { children: ReactNode }): ReactElement {
  const viewRef = useErrorReveal(error);
  return (
    <View ref={viewRef} className="gap-1.5">
      {!!label && <AppText variant="label">{label}</AppText>}
      {children}
      {!!error && (
        <AppText role="alert" variant="small" color="danger">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
