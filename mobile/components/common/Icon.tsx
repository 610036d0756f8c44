// The package's root module would bundle the font of every icon set.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { Rotor } from '@/components/illustrations/shapes/Rotor';
import { useIsRtl } from '@/hooks/useIsRtl';
import { colors, type ColorToken } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap | 'barn' | 'fan';

const DIRECTIONAL_NAME_PATTERN = /^(chevron|arrow)-(back|forward)|^(log-in|log-out|send)/;
const BARN_PATH = 'M50 4L82 19L97 52H89V94H65V60H35V94H11V52H3L18 19ZM50 27A10 10 0 1 0 50 47A10 10 0 1 0 50 27Z';
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Screen readers skip an icon: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactElement {
  const isMirrored = useIsRtl() && DIRECTIONAL_NAME_PATTERN.test(name);
  // Ionicons has neither a barn nor a fan.
  if (name === 'barn' || name === 'fan') {
    return (
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        {name === 'barn' && <Path d={BARN_PATH} fill={colors[color]} fillRule="evenodd" />}
        {name === 'fan' && <Rotor x={50} y={50} color={colors[color]} hubColor={colors[color]} />}
      </Svg>
    );
  }
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={isMirrored && MIRRORED_STYLE} />;
}
