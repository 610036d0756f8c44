import type { FanGroup } from '@fanstead/domain/schemas/group';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusCountBadges } from '@/components/barns/StatusCountBadges';
import { AddButton } from '@/components/common/AddButton';
import { EmptyState } from '@/components/common/EmptyState';
import { ListCard } from '@/components/common/ListCard';
import { QueryState } from '@/components/common/QueryState';
import { RecordList } from '@/components/common/RecordList';
import { FanGroupIllustration } from '@/components/illustrations/FanGroupIllustration';
import { useBarn } from '@/hooks/useBarn';
import { useIsOnline } from '@/hooks/useConnection';
import { useFanGroups } from '@/hooks/useFanGroups';
import { useFormatter } from '@/hooks/useFormatter';
import { usePermission } from '@/hooks/usePermission';
import { useGroupFans } from './useGroupFans';

function FanGroupCard({ group }: { group: FanGroup }): ReactElement {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const navigation = useNavigation();
  const barn = useBarn(group.barnId);
  const fans = useGroupFans(group);
  return (
    <ListCard
      picture={<FanGroupIllustration size={56} />}
      title={group.name}
      subtitle={formatDetails([barn?.name, t('barns.fanCount', { count: group.fanIds.length })])}
      badge={<StatusCountBadges devices={fans} />}
      onPress={() => navigation.navigate('FanGroupDetail', { groupId: group.id })}
    />
  );
}

export function FanGroupList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groupsQuery = useFanGroups();
  const isAdmin = usePermission('manage');
  const isOnline = useIsOnline();
  return (
    <>
      <QueryState query={groupsQuery}>
        {(groups) => (
          <RecordList
            records={groups}
            renderRecord={(group) => <FanGroupCard group={group} />}
            onRefresh={groupsQuery.refetch}
            hasAddButton={isAdmin}
            empty={
              <EmptyState
                illustration={FanGroupIllustration}
                message={isAdmin ? t('groups.emptyForAdmin') : t('groups.empty')}
              />
            }
          />
        )}
      </QueryState>
      {isAdmin && (
        <AddButton label={t('groups.add')} disabled={!isOnline} onPress={() => navigation.navigate('FanGroupForm')} />
      )}
    </>
  );
}
