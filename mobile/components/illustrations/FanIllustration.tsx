import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rotation } from '@/components/common/Rotation';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { FanHousing } from './shapes/FanHousing';
import { Rotor } from './shapes/Rotor';

const PLACEMENT = { x: 80, y: 80, scale: 0.88 };

export function FanIllustration({ size, rotating = false }: IllustrationProps & { rotating?: boolean }): ReactElement {
  return (
    <View className="items-center">
      <RoundIllustration size={size} background={palette.indigo}>
        <FanHousing {...PLACEMENT} />
      </RoundIllustration>
      <View className="absolute">
        <Rotation active={rotating}>
          <RoundIllustration size={size} background="transparent">
            <Rotor {...PLACEMENT} color={palette.sky} hubColor={palette.yellow} />
          </RoundIllustration>
        </Rotation>
      </View>
    </View>
  );
}
