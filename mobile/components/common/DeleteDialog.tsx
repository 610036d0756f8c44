import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteIllustration } from '@/components/illustrations/DeleteIllustration';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

interface DeleteDialogProps extends Omit<ConfirmDialogProps, 'confirmLabel' | 'destructive' | 'illustration'> {
  /** Defaults to "Delete". */
  confirmLabel?: string;
}

export function DeleteDialog({ confirmLabel, ...dialogProps }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={confirmLabel ?? t('common.delete')}
      illustration={DeleteIllustration}
      destructive
    />
  );
}
