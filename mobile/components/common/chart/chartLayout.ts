import type { ColorToken } from '@/theme/tokens';
import type { PlottedSeries } from './chartSeries';

export const PLOT_HEIGHT = 168;

export interface ChartLine extends PlottedSeries {
  color: ColorToken;
}
