import type { Device } from '@fanstead/domain/schemas/device';
import { useEffect, useEffectEvent } from 'react';
import { shallowEqual } from 'react-redux';
import { useCommandFailureMessage } from '@/hooks/useCommandFailureMessage';
import { useFormatter } from '@/hooks/useFormatter';
import { useSessionScope } from '@/hooks/useSessionScope';
import { showToast } from '@/services/toast';
import { commandResultsShown, selectUnshownResults } from '@/store/commandsSlice';
import { useAppSelector } from '@/store/hooks';

/** Reports the results of this phone's commands with haptic feedback, and failures with a toast. */
export function CommandFeedback(): null {
  const { platform, queryClient, store } = useSessionScope();
  const { formatList } = useFormatter();
  const getFailureMessage = useCommandFailureMessage();
  const commands = useAppSelector(selectUnshownResults, shallowEqual);

  // Results that arrive together share one toast, because each toast replaces the previous one.
  const reportResults = useEffectEvent(() => {
    store.dispatch(commandResultsShown(commands.map(({ id }) => id)));
    const failedCommands = commands.filter((command) => getFailureMessage(command) !== null);
    if (failedCommands.length > 0) {
      const devices = queryClient.getQueryData<Device[]>(['devices']) ?? [];
      const failedDevices = devices.filter(({ id }) => failedCommands.some(({ deviceId }) => deviceId === id));
      const messages = new Set(failedCommands.map(getFailureMessage));
      platform.playHaptic('error');
      showToast('error', [...messages].join('\n'), formatList(failedDevices.map(({ name }) => name)));
    } else if (commands.some(({ status }) => status === 'acked')) {
      platform.playHaptic('success');
    }
  });

  useEffect(() => {
    if (commands.length > 0) reportResults();
  }, [commands]);
  return null;
}
