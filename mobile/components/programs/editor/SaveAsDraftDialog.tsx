import type { Program } from '@fanstead/domain/schemas/program';
import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useStopControlMessage } from '../useStopControlMessage';

interface SaveAsDraftDialogProps {
  program: Program;
  visible: boolean;
  onCancel: () => void;
}

export function SaveAsDraftDialog({ program, ...dialogProps }: SaveAsDraftDialogProps): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit, isSubmitting, status } = useFormikContext();
  const message = useStopControlMessage(program);
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('programEditor.saveAsDraftTitle')}
      message={message}
      confirmLabel={t('programEditor.saveAsDraft')}
      destructive
      loading={isSubmitting}
      error={status}
      onConfirm={handleSubmit}
    />
  );
}
