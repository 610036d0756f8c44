import { useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';
import { ScrollContent } from './ScrollContent';
import { ErrorRevealContext, type InvalidField } from './useErrorReveal';

export interface FormContentProps {
  /** The form's buttons. They scroll with the fields, which leaves a small phone usable with the keyboard open. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Scrolling content that brings the first invalid field of a refused submission into view. */
export function FormContent({ footer, children }: FormContentProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealedSubmitCountRef = useRef(0);

  // Fields report in the order of the tree, so the first report of a submission is the topmost field.
  function revealError({ view, error, submitCount }: InvalidField): void {
    if (revealedSubmitCountRef.current === submitCount || contentRef.current === null) return;
    revealedSubmitCountRef.current = submitCount;
    AccessibilityInfo.announceForAccessibility(error);
    view.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <View ref={contentRef} className="grow gap-4">
        <ErrorRevealContext value={revealError}>{children}</ErrorRevealContext>
      </View>
      {!!footer && <View className="gap-3 pt-4">{footer}</View>}
    </ScrollContent>
  );
}
