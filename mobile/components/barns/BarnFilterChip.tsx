import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '@/components/common/FilterChip';
import { useBarnOptions } from './useBarnOptions';

interface BarnFilterChipProps {
  /** undefined matches every barn. */
  barnId: string | undefined;
  onChange: (filter: { barnId: string | undefined }) => void;
}

export function BarnFilterChip({ barnId, onChange }: BarnFilterChipProps): ReactElement {
  const { t } = useTranslation();
  const { barnOptions } = useBarnOptions();
  return (
    <FilterChip
      label={t('devices.filters.barn')}
      allLabel={t('devices.filters.allBarns')}
      options={barnOptions}
      value={barnId ?? null}
      onChange={(selectedId) => onChange({ barnId: selectedId ?? undefined })}
    />
  );
}
