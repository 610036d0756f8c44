import type { Program } from '@fanstead/domain/schemas/program';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { deactivateProgram } from '@/services/programsApi';
import { useStopControlMessage } from './useStopControlMessage';

interface DeactivateDialogProps {
  program: Program;
  visible: boolean;
  onClose: () => void;
}

export function DeactivateDialog({ program, visible, onClose }: DeactivateDialogProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const message = useStopControlMessage(program);
  const mutation = useApiMutation(['programs', 'devices'], deactivateProgram);

  function closeDialog(): void {
    if (mutation.isError) mutation.reset();
    onClose();
  }

  return (
    <ConfirmDialog
      visible={visible}
      title={t('programs.deactivateTitle', { name: program.name })}
      message={message}
      confirmLabel={t('programs.deactivate')}
      destructive
      loading={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(program.id, { onSuccess: onClose })}
      onCancel={closeDialog}
    />
  );
}
