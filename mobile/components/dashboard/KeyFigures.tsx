import type { Barn } from '@fanstead/domain/schemas/barn';
import type { Device } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { SectionLabel } from '@/components/common/SectionLabel';
import { FigureTiles } from './FigureTiles';
import { HeatStressCard } from './HeatStressCard';
import { useLiveFigures } from './useLiveFigures';

interface KeyFiguresProps {
  barns: Barn[];
  devices: Device[];
  barnId: string | undefined;
}

export function KeyFigures({ barns, devices, barnId }: KeyFiguresProps): ReactElement {
  const { t } = useTranslation();
  const figures = useLiveFigures(barns, devices, barnId);
  const thiBarn = barns.find(({ id }) => id === figures.thiBarnId);
  return (
    <>
      {thiBarn && figures.thi !== null ? (
        <HeatStressCard
          barn={thiBarn}
          thi={figures.thi}
          isWorstBarn={barnId === undefined && barns.length > 1}
          isStale={figures.areSensorsStale}
        />
      ) : (
        <Notice title={t('dashboard.thiUnknown')} message={t('dashboard.thiUnknownHint')} />
      )}
      <SectionLabel label={t('dashboard.keyFigures')} />
      <FigureTiles barnId={barnId} figures={figures} />
    </>
  );
}
