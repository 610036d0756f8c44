import { getAlarmStatus } from '@fanstead/domain/alarms/alarmStatus';
import { indexById } from '@fanstead/domain/collections';
import { alarmStatusSchema, type Alarm } from '@fanstead/domain/schemas/alarm';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { QueryState } from '@/components/common/QueryState';
import { RecordList } from '@/components/common/RecordList';
import { NoAlarmsIllustration } from '@/components/illustrations/NoAlarmsIllustration';
import { NoResultsIllustration } from '@/components/illustrations/NoResultsIllustration';
import { useActiveAlarmCount, useClearedAlarms } from '@/hooks/useAlarms';
import { useIsOnline } from '@/hooks/useConnection';
import type { AlarmFilter } from '@/services/alarmsApi';
import { AlarmCard } from './AlarmCard';
import { AlarmFilters } from './AlarmFilters';
import { AlarmSectionHeader, type AlarmSection } from './AlarmSectionHeader';

type Row = Alarm | { id: string; section: AlarmSection };

function createRows(activeAlarms: Alarm[], clearedAlarms: Alarm[]): Row[] {
  // An alarm that changed between two requests is in both responses. The later state replaces the earlier one.
  const alarms = [...indexById([...activeAlarms, ...clearedAlarms]).values()];
  return alarmStatusSchema.options.flatMap((status): Row[] => {
    const sectionAlarms = alarms.filter((alarm) => getAlarmStatus(alarm) === status);
    const unacknowledgedIds = sectionAlarms.filter(({ ackAt }) => ackAt === null).map(({ id }) => id);
    return sectionAlarms.length > 0 ? [{ id: status, section: { status, unacknowledgedIds } }, ...sectionAlarms] : [];
  });
}

function renderRow(row: Row): ReactElement {
  return 'section' in row ? <AlarmSectionHeader {...row.section} /> : <AlarmCard alarm={row} />;
}

interface AlarmListProps {
  /** The active alarms that match `filter`. */
  activeAlarms: Alarm[];
  filter: AlarmFilter;
  onFilterChange: (changedFields: AlarmFilter) => void;
}

export function AlarmList({ activeAlarms, filter, onFilterChange }: AlarmListProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const clearedQuery = useClearedAlarms(filter);
  const { data: clearedAlarms, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = clearedQuery;
  const rows = createRows(activeAlarms, clearedAlarms ?? []);
  const isFiltered = filter.kind !== undefined || filter.barnId !== undefined;
  const farmActiveCount = useActiveAlarmCount();
  const hiddenActiveCount = farmActiveCount - activeAlarms.length;
  const showsAllClear = isOnline && farmActiveCount === 0 && rows.length > 0;

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  const emptyState = isFiltered ? (
    <EmptyState
      illustration={NoResultsIllustration}
      message={t('alarms.noMatches')}
      action={{
        label: t('devices.filters.clear'),
        variant: 'link',
        onPress: () => onFilterChange({ kind: undefined, barnId: undefined }),
      }}
    />
  ) : (
    <EmptyState illustration={NoAlarmsIllustration} title={t('alarms.empty')} message={t('alarms.emptyHint')} />
  );

  return (
    <RecordList
      records={rows}
      renderRecord={renderRow}
      onRefresh={() => queryClient.refetchQueries({ queryKey: ['alarms'], type: 'active' })}
      onEndReached={loadNextPage}
      empty={clearedAlarms && emptyState}
      header={
        <>
          {(isFiltered || rows.length > 0) && <AlarmFilters filter={filter} onChange={onFilterChange} />}
          {hiddenActiveCount > 0 && (
            <Notice tone="warning" message={t('alarms.hiddenByFilter', { hiddenActiveCount })} />
          )}
          {showsAllClear && <Notice tone="success" message={t('alarms.noneActive')} />}
        </>
      }
      footer={
        <QueryState query={clearedQuery}>
          {() =>
            hasNextPage && (
              <Button
                variant="link"
                label={t('alarms.loadMore')}
                loading={isFetchingNextPage}
                disabled={!isOnline}
                onPress={loadNextPage}
              />
            )
          }
        </QueryState>
      }
    />
  );
}
