import type { FanGroup } from '@fanstead/domain/schemas/group';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusCountBadges } from '@/components/barns/StatusCountBadges';
import { EditButton } from '@/components/common/EditButton';
import { RecordList } from '@/components/common/RecordList';
import { RecordState } from '@/components/common/RecordState';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { useBarn } from '@/hooks/useBarn';
import { useFanGroups } from '@/hooks/useFanGroups';
import type { ScreenProps } from '@/navigation/types';
import { GroupControls } from './GroupControls';
import { GroupResult } from './GroupResult';
import { useGroupAction } from './useGroupAction';
import { useGroupFans } from './useGroupFans';

function FanGroupDetail({ group }: { group: FanGroup }): ReactElement {
  const { t } = useTranslation();
  const fans = useGroupFans(group);
  const action = useGroupAction(group.id);
  return (
    <RecordList
      records={fans}
      renderRecord={(fan) => <DeviceRow device={fan} />}
      header={
        <>
          <View className="min-h-7 flex-row flex-wrap justify-center gap-1.5">
            <StatusCountBadges devices={fans} />
          </View>
          <GroupControls
            group={group}
            fans={fans}
            sendingAction={action.isPending ? action.variables.action : null}
            onAction={action.mutate}
          />
          {action.data && <GroupResult sentCommands={action.data} fans={fans} />}
          <SectionLabel label={t('barns.fanCount', { count: group.fanIds.length })} />
        </>
      }
    />
  );
}

export function FanGroupDetailScreen({ route, navigation }: ScreenProps<'FanGroupDetail'>): ReactElement {
  const { groupId } = route.params;
  const { t } = useTranslation();
  const groupsQuery = useFanGroups();
  const group = groupsQuery.data?.find(({ id }) => id === groupId);
  const barn = useBarn(group?.barnId);
  return (
    <Screen
      live
      title={group?.name}
      subtitle={barn?.name}
      headerAction={
        group && (
          <EditButton label={t('groups.edit')} onPress={() => navigation.navigate('FanGroupForm', { groupId })} />
        )
      }
    >
      <RecordState query={groupsQuery} record={group}>
        {(record) => <FanGroupDetail key={record.id} group={record} />}
      </RecordState>
    </Screen>
  );
}
