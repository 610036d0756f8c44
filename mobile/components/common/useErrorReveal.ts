import { FormikContext } from 'formik';
import { createContext, useContext, useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

export interface InvalidField {
  view: View;
  error: string;
  submitCount: number;
}

/** `FormScreen` provides the function that scrolls an invalid field into view. */
export const ErrorRevealContext = createContext<((field: InvalidField) => void) | null>(null);

/** Returns the ref for a field's view. After each submission that leaves it with `error`, the field is reported. */
export function useErrorReveal(error: string | undefined): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const revealError = useContext(ErrorRevealContext);
  // The context is undefined for a field outside a form.
  const { submitCount = 0, isSubmitting = false } = useContext(FormikContext) ?? {};

  const reportError = useEffectEvent(() => {
    if (error && viewRef.current) revealError?.({ view: viewRef.current, error, submitCount });
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) reportError();
  }, [submitCount, isSubmitting]);

  return viewRef;
}
