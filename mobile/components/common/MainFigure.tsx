import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface MainFigureProps {
  value: string;
  caption?: string;
  /** Greys a stale value. */
  muted?: boolean;
}

export function MainFigure({ value, caption, muted }: MainFigureProps): ReactElement {
  return (
    <View accessible className="self-stretch">
      <AppText variant="figure" color={muted ? 'muted' : 'ink'} centered adjustsFontSizeToFit numberOfLines={1}>
        {value}
      </AppText>
      {!!caption && (
        <AppText color="muted" centered>
          {caption}
        </AppText>
      )}
    </View>
  );
}
