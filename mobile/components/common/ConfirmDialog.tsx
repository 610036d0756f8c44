import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IllustrationProps } from '@/components/illustrations/RoundIllustration';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

export interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  illustration?: ComponentType<IllustrationProps>;
  destructive?: boolean;
  loading?: boolean;
  /** The failure of the confirmed action. A toast would be covered by the dialog. */
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const {
    message,
    confirmLabel,
    cancelLabel,
    onConfirm,
    onCancel,
    destructive,
    loading,
    error,
    children,
    ...dialogProps
  } = props;
  const { t } = useTranslation();
  return (
    <Dialog
      {...dialogProps}
      onClose={onCancel}
      footer={
        <>
          {!!error && <Notice tone="danger" message={error} />}
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="cancel" onPress={onCancel} />
        </>
      }
    >
      <AppText color="muted" centered>
        {message}
      </AppText>
      {children}
    </Dialog>
  );
}
