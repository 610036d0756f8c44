import type { DeviceType } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { FanIllustration } from '@/components/illustrations/FanIllustration';
import { SensorIllustration } from '@/components/illustrations/SensorIllustration';
import { SprinklerIllustration } from '@/components/illustrations/SprinklerIllustration';

interface DeviceTypeIllustrationProps {
  type: DeviceType;
  size?: number;
  running?: boolean;
}

export function DeviceTypeIllustration({ type, size = 56, running }: DeviceTypeIllustrationProps): ReactElement {
  switch (type) {
    case 'fan':
      return <FanIllustration size={size} rotating={running} />;
    case 'sprinkler':
      return <SprinklerIllustration size={size} spraying={running} />;
    case 'sensor':
      return <SensorIllustration size={size} />;
  }
}
