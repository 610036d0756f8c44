import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IllustrationProps } from '@/components/illustrations/RoundIllustration';
import { useIsOnline } from '@/hooks/useConnection';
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
  /** A request in progress cannot be canceled, so the dialog stays open for its result. */
  loading?: boolean;
  /** The action needs no server, so it stays enabled without a connection. */
  worksOffline?: boolean;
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
    worksOffline,
    error,
    children,
    ...dialogProps
  } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Dialog
      {...dialogProps}
      onClose={() => {
        if (!loading) onCancel();
      }}
      footer={
        <>
          {!!error && <Notice tone="danger" message={error} />}
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            loading={loading}
            disabled={!isOnline && !worksOffline}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="cancel" disabled={loading} onPress={onCancel} />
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
