import type { Command } from '@fanstead/domain/schemas/command';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** The returned function gives null for a command that is pending, acked or superseded by a newer one. */
export function useCommandFailureMessage(): (command: Command) => string | null {
  const { t } = useTranslation();
  return useCallback(
    ({ status, failureReason, failureDetail }) => {
      if (status === 'timeout') return t('commandFailures.timeout');
      if (failureReason === null || failureReason === 'superseded') return null;
      if (failureDetail !== null) return t('commandFailures.deviceErrorWithDetail', { detail: failureDetail });
      return t(`commandFailures.${failureReason}`);
    },
    [t],
  );
}
