import { useEffect, useId, useState } from 'react';

/** Dialogs whose native modal is on screen. */
const displayedIds = new Set<string>();

/** Dialogs whose `visible` prop is true, each with the callback that presents it. */
const presentCallbacksById = new Map<string, () => void>();

function presentRequestedDialogs(): void {
  const isDialogClosing = [...displayedIds].some((id) => !presentCallbacksById.has(id));
  if (!isDialogClosing) presentCallbacksById.forEach((presentDialog) => presentDialog());
}

function releaseDialog(id: string): void {
  if (displayedIds.delete(id)) presentRequestedDialogs();
}

interface DialogPresentation {
  isPresented: boolean;
  markDisplayed: () => void;
  markHidden: () => void;
}

/** Delays a dialog until no other is closing, because iOS drops a modal that is presented during a dismissal. */
export function useDialogPresentation(visible: boolean): DialogPresentation {
  const id = useId();
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    if (!visible) return undefined;
    presentCallbacksById.set(id, () => setIsPresented(true));
    presentRequestedDialogs();
    return () => {
      presentCallbacksById.delete(id);
      setIsPresented(false);
    };
  }, [id, visible]);

  useEffect(() => () => releaseDialog(id), [id]);

  return { isPresented, markDisplayed: () => displayedIds.add(id), markHidden: () => releaseDialog(id) };
}
