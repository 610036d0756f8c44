import type { DeviceStatus } from '@fanstead/domain/devices/deviceStatus';
import { deviceTypeSchema, type DeviceType } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarnFilterChip } from '@/components/barns/BarnFilterChip';
import { ChipRow } from '@/components/common/ChipRow';
import { FilterChip } from '@/components/common/FilterChip';
import { DEVICE_STATUSES } from './deviceAppearance';

/** An absent field matches every device. */
export interface DeviceFilter {
  type?: DeviceType;
  status?: DeviceStatus;
  barnId?: string;
}

interface DeviceFiltersProps {
  filter: DeviceFilter;
  onChange: (changedFields: DeviceFilter) => void;
}

export function DeviceFilters({ filter, onChange }: DeviceFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <FilterChip
        label={t('devices.filters.type')}
        allLabel={t('devices.filters.allTypes')}
        options={deviceTypeSchema.options.map((type) => ({ value: type, label: t(`deviceTypes.${type}`) }))}
        value={filter.type ?? null}
        onChange={(type) => onChange({ type: type ?? undefined })}
      />
      <FilterChip
        label={t('devices.filters.status')}
        allLabel={t('devices.filters.allStatuses')}
        options={DEVICE_STATUSES.map((status) => ({ value: status, label: t(`deviceStatuses.${status}`) }))}
        value={filter.status ?? null}
        onChange={(status) => onChange({ status: status ?? undefined })}
      />
      <BarnFilterChip barnId={filter.barnId} onChange={onChange} />
    </ChipRow>
  );
}
