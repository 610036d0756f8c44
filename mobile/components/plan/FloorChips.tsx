import type { Floor } from '@fanstead/domain/schemas/barn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFloorLabel } from '@/components/barns/formatFloorLabel';
import { Chip } from '@/components/common/Chip';
import { ChipRow } from '@/components/common/ChipRow';

interface FloorChipsProps {
  floors: Floor[];
  selectedId: string;
  onSelect: (floorId: string) => void;
}

export function FloorChips({ floors, selectedId, onSelect }: FloorChipsProps): ReactElement | null {
  const { t } = useTranslation();
  if (floors.length < 2) return null;
  return (
    <ChipRow>
      {floors.map((floor) => (
        <Chip
          key={floor.id}
          label={formatFloorLabel(t, floor)}
          selected={floor.id === selectedId}
          onPress={() => onSelect(floor.id)}
        />
      ))}
    </ChipRow>
  );
}
