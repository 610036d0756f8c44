import type { Controller } from '@fanstead/domain/schemas/controller';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EditButton } from '@/components/common/EditButton';
import { RecordState } from '@/components/common/RecordState';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useCanManage } from '@/hooks/usePermission';
import type { ScreenProps } from '@/navigation/types';
import { regeneratePassword } from '@/services/controllersApi';
import { ConnectionState } from './ConnectionState';
import { ControllerSettings } from './ControllerSettings';
import { DiscoveryLink } from './DiscoveryLink';
import { useControllers } from './useControllers';

function ControllerDetail({ controller }: { controller: Controller }): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const canManage = useCanManage();
  const [password, setPassword] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const passwordMutation = useApiMutation(['controllers'], async (api) => {
    const credential = await regeneratePassword(api, controller.id);
    setPassword(credential.password);
    setIsConfirming(false);
  });
  return (
    <ScrollContent>
      <ConnectionState controller={controller} />
      <DiscoveryLink controller={controller} />
      <SectionLabel label={t('controllers.settings')} />
      <ControllerSettings controller={controller} password={password} />
      <Button
        compact
        variant="outline"
        icon="key-outline"
        label={t('controllers.newPassword.action')}
        disabled={!canManage}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        title={t('controllers.newPassword.title')}
        message={t('controllers.newPassword.message')}
        confirmLabel={t('controllers.newPassword.action')}
        destructive
        loading={passwordMutation.isPending}
        error={passwordMutation.error && getErrorMessage(passwordMutation.error)}
        onConfirm={() => passwordMutation.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </ScrollContent>
  );
}

export function ControllerDetailScreen({ route, navigation }: ScreenProps<'ControllerDetail'>): ReactElement {
  const { t } = useTranslation();
  const controllersQuery = useControllers();
  const controller = controllersQuery.data?.find(({ id }) => id === route.params.controllerId);
  return (
    <Screen
      live
      title={controller?.name}
      subtitle={controller && t(`controllers.protocols.${controller.protocol}.name`)}
      headerAction={
        controller && (
          <EditButton
            label={t('controllers.edit')}
            onPress={() => navigation.navigate('ControllerForm', route.params)}
          />
        )
      }
    >
      <RecordState query={controllersQuery} record={controller}>
        {(record) => <ControllerDetail controller={record} />}
      </RecordState>
    </Screen>
  );
}
