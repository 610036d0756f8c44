import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useIsOnline } from '@/hooks/useConnection';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { ApiClient } from '@/services/apiClient';
import type { QueryName } from '@/services/query/queryClient';
import { AppText } from './AppText';
import { DeleteDialog } from './DeleteDialog';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface Deletion {
  label: string;
  /** The name of the record. */
  name: string;
  /** Replaces the question "Delete <name>?". The dialog's button then repeats `label`. */
  title?: string;
  /** The consequences of the deletion. */
  message: string;
  invalidates: QueryName[];
  sendRequest: (api: ApiClient) => Promise<void>;
  onDeleted: () => void;
}

interface DeleteButtonProps extends Deletion {
  isDialogOpen: boolean;
  onDialogToggle: (isOpen: boolean) => void;
}

export function DeleteButton(props: DeleteButtonProps): ReactElement {
  const { label, name, title, message, invalidates, sendRequest, onDeleted, isDialogOpen, onDialogToggle } = props;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const mutation = useApiMutation(invalidates, async (api) => {
    await sendRequest(api);
    onDeleted();
    onDialogToggle(false);
  });
  const color = isOnline ? 'danger' : 'muted';

  function openDialog(): void {
    mutation.reset();
    onDialogToggle(true);
  }

  return (
    <>
      <Touchable
        accessibilityLabel={label}
        disabled={!isOnline}
        onPress={openDialog}
        className="min-h-touch flex-row items-center justify-center gap-2"
      >
        <Icon name="trash-outline" size={20} color={color} />
        <AppText variant="strong" color={color} className="shrink">
          {label}
        </AppText>
      </Touchable>
      <DeleteDialog
        visible={isDialogOpen}
        title={title ?? t('common.deleteTitle', { name })}
        confirmLabel={title && label}
        message={message}
        loading={mutation.isPending}
        error={mutation.error && getErrorMessage(mutation.error)}
        onConfirm={() => mutation.mutate()}
        onCancel={() => onDialogToggle(false)}
      />
    </>
  );
}
