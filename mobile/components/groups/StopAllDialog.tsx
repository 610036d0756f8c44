import type { FanGroup } from '@fanstead/domain/schemas/group';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarnTemperature } from '@/components/barns/BarnTemperature';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { useBarn } from '@/hooks/useBarn';

interface StopAllDialogProps {
  group: FanGroup;
  visible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function StopAllDialog({ group, ...dialogProps }: StopAllDialogProps): ReactElement {
  const { t } = useTranslation();
  const barn = useBarn(group.barnId);
  return (
    <ConfirmDialog
      {...dialogProps}
      title={t('groups.stopAll.title', { name: group.name })}
      message={t('groups.stopAll.message')}
      confirmLabel={t('groups.stopAll.confirm')}
      destructive
    >
      {barn && <BarnTemperature barn={barn} caption={barn.name} />}
    </ConfirmDialog>
  );
}
