import { maintenanceLockRequestSchema, type Device } from '@fanstead/domain/schemas/device';
import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormTextField } from '@/components/common/formFields';
import { Notice } from '@/components/common/Notice';
import { useCanControl } from '@/hooks/usePermission';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLockDevice } from './deviceQueries';

/** The button that locks `device` for maintenance, with its dialog. */
export function LockButton({ device, onLocked }: { device: Device; onLocked: () => void }): ReactElement {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const lockMutation = useLockDevice(device.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const form = useSchemaForm({
    initialValues: { note: '' },
    schema: maintenanceLockRequestSchema,
    onSubmit: async ({ note }) => {
      await lockMutation.mutateAsync(note);
      setIsDialogOpen(false);
      form.resetForm();
      onLocked();
    },
  });

  return (
    <FormikProvider value={form}>
      {device.maintenanceLock === null && (
        <Button
          compact
          variant="outline"
          icon="lock-closed-outline"
          label={t('maintenanceLock.lockAction')}
          disabled={!canControl}
          onPress={() => setIsDialogOpen(true)}
        />
      )}
      <ConfirmDialog
        visible={isDialogOpen}
        title={t('maintenanceLock.lockTitle', { name: device.name })}
        message={t('maintenanceLock.lockMessage')}
        confirmLabel={t('maintenanceLock.lockConfirm')}
        loading={form.isSubmitting}
        error={form.status}
        onConfirm={form.handleSubmit}
        onCancel={() => setIsDialogOpen(false)}
      >
        <FormTextField
          name="note"
          label={t('maintenanceLock.note')}
          placeholder={t('maintenanceLock.notePlaceholder')}
          returnKeyType="done"
        />
        <Notice tone="warning" message={t('maintenanceLock.isolatorWarning')} />
      </ConfirmDialog>
    </FormikProvider>
  );
}
