import type { Barn } from '@fanstead/domain/schemas/barn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';

interface BarnChipsProps {
  barns: Barn[];
  /** undefined selects the whole farm. */
  barnId: string | undefined;
  onChange: (barnId: string | undefined) => void;
}

export function BarnChips({ barns, barnId, onChange }: BarnChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip label={t('dashboard.wholeFarm')} selected={barnId === undefined} onPress={() => onChange(undefined)} />
      {barns.map(({ id, name }) => (
        <Chip key={id} label={name} selected={id === barnId} onPress={() => onChange(id)} />
      ))}
    </ChipRow>
  );
}
