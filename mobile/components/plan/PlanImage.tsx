import { useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useApi } from '@/hooks/useApi';
import type { Size } from './planGeometry';

interface PlanImageProps {
  planImageUrl: string;
  size: Size;
  scale: SharedValue<number>;
  onError: () => void;
}

/** Give it `planImageUrl` as its key. The image is cached on disk by that URL, so it is also shown offline. */
export function PlanImage({ planImageUrl, size, scale, onError }: PlanImageProps): ReactElement {
  const api = useApi();
  const queryClient = useQueryClient();
  const [source, setSource] = useState(() => api.createImageSource(planImageUrl));
  const zoomStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // The native image loader cannot renew an expired access token, but any request of the API client does.
  async function retryWithRenewedToken(): Promise<void> {
    await queryClient.refetchQueries({ queryKey: ['barns'] });
    const renewedSource = api.createImageSource(planImageUrl);
    if (renewedSource.headers.Authorization === source.headers.Authorization) onError();
    else setSource(renewedSource);
  }

  return (
    <Animated.View style={zoomStyle}>
      <Image
        source={source}
        style={size}
        contentFit="fill"
        // A copy at the size of the view would be blurred when zoomed.
        allowDownscaling={false}
        onError={() => void retryWithRenewedToken()}
      />
    </Animated.View>
  );
}
