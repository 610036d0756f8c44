import type { Controller } from '@fanstead/domain/schemas/controller';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/common/AddButton';
import { Badge } from '@/components/common/Badge';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCard } from '@/components/common/ListCard';
import { QueryState } from '@/components/common/QueryState';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { STATUS_APPEARANCES } from '@/components/devices/deviceAppearance';
import { ControllerIllustration } from '@/components/illustrations/ControllerIllustration';
import { useDevices } from '@/hooks/useDevices';
import { useFormatter } from '@/hooks/useFormatter';
import { useCanManage } from '@/hooks/usePermission';
import type { ScreenProps } from '@/navigation/types';
import { useControllers } from './useControllers';

function ControllerCard({ controller: { id, name, protocol, connected } }: { controller: Controller }): ReactElement {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const navigation = useNavigation();
  const count = useDevices().data?.filter(({ controllerId }) => controllerId === id).length ?? 0;
  return (
    <ListCard
      picture={<ControllerIllustration size={56} />}
      title={name}
      subtitle={formatDetails([t(`controllers.protocols.${protocol}.name`), t('deviceSetup.deviceCount', { count })])}
      badge={
        connected ? (
          <Badge label={t('controllers.connected')} {...STATUS_APPEARANCES.running} />
        ) : (
          <Badge label={t('controllers.disconnected')} {...STATUS_APPEARANCES.offline} />
        )
      }
      onPress={() => navigation.navigate('ControllerDetail', { controllerId: id })}
    />
  );
}

export function ControllersScreen({ navigation }: ScreenProps<'Controllers'>): ReactElement {
  const { t } = useTranslation();
  const controllersQuery = useControllers();
  const canManage = useCanManage();
  return (
    <Screen live title={t('controllers.title')}>
      <QueryState query={controllersQuery}>
        {(controllers) => (
          <RecordList
            records={controllers}
            renderRecord={(controller) => <ControllerCard controller={controller} />}
            onRefresh={controllersQuery.refetch}
            hasAddButton
            empty={<EmptyState illustration={ControllerIllustration} message={t('controllers.empty')} />}
          />
        )}
      </QueryState>
      <AddButton
        label={t('controllers.add')}
        disabled={!canManage}
        onPress={() => navigation.navigate('AddController')}
      />
    </Screen>
  );
}
