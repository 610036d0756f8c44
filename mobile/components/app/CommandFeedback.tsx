import type { Device } from '@fanstead/domain/schemas/device';
import { useEffect } from 'react';
import { useCommandFailureMessage } from '@/hooks/useCommandFailureMessage';
import { useSessionScope } from '@/hooks/useSessionScope';
import { showToast } from '@/services/toast';
import { commandResultShown, selectUnshownResult } from '@/store/commandsSlice';
import { useAppSelector } from '@/store/hooks';

/** Reports the result of each single command from this phone with haptic feedback, and a failure with a toast. */
export function CommandFeedback(): null {
  const { platform, queryClient, store } = useSessionScope();
  const getFailureMessage = useCommandFailureMessage();
  const command = useAppSelector(selectUnshownResult);

  useEffect(() => {
    if (command === undefined) return;
    store.dispatch(commandResultShown(command.id));
    if (command.status === 'acked') platform.playHaptic('success');
    const failureMessage = getFailureMessage(command);
    if (failureMessage === null) return;
    const device = queryClient.getQueryData<Device[]>(['devices'])?.find(({ id }) => id === command.deviceId);
    platform.playHaptic('error');
    showToast('error', failureMessage, device?.name);
  }, [command, getFailureMessage, platform, queryClient, store]);

  return null;
}
