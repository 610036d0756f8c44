import { SPEED_STEP_PCT } from '@fanstead/domain/schemas/command';
import type { ReactElement } from 'react';
import { useFormatter } from '@/hooks/useFormatter';
import { StepSlider, type SliderControlProps } from './StepSlider';

interface SpeedSliderProps extends SliderControlProps {
  minimumPct?: number;
}

export function SpeedSlider({ minimumPct = 0, ...sliderProps }: SpeedSliderProps): ReactElement {
  const { formatPercent } = useFormatter();
  return (
    <StepSlider {...sliderProps} minimum={minimumPct} maximum={100} step={SPEED_STEP_PCT} formatValue={formatPercent} />
  );
}
