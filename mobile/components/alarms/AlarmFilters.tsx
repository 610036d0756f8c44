import { ALARM_KINDS_BY_PRIORITY } from '@fanstead/domain/alarms/alarmPriority';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarnFilterChip } from '@/components/barns/BarnFilterChip';
import { ChipRow } from '@/components/common/ChipRow';
import { FilterChip } from '@/components/common/FilterChip';
import type { AlarmFilter } from '@/services/alarmsApi';

interface AlarmFiltersProps {
  filter: AlarmFilter;
  onChange: (changedFields: AlarmFilter) => void;
}

export function AlarmFilters({ filter, onChange }: AlarmFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <FilterChip
        label={t('devices.filters.type')}
        allLabel={t('devices.filters.allTypes')}
        options={ALARM_KINDS_BY_PRIORITY.map((kind) => ({ value: kind, label: t(`alarms.kinds.${kind}`) }))}
        value={filter.kind ?? null}
        onChange={(kind) => onChange({ kind: kind ?? undefined })}
      />
      <BarnFilterChip barnId={filter.barnId} onChange={onChange} />
    </ChipRow>
  );
}
