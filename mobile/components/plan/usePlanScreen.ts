import type { Barn, Floor } from '@fanstead/domain/schemas/barn';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { useBarns } from '@/hooks/useBarns';
import { useBarnSubscription } from '@/hooks/useBarnSubscription';

interface PlanScreenData {
  barnsQuery: UseQueryResult<Barn[]>;
  barn: Barn | undefined;
  floor: Floor | undefined;
}

/** Prepares a screen that a plan fills, and returns the records of its route. */
export function usePlanScreen({ barnId, floorId }: { barnId: string; floorId: string }): PlanScreenData {
  const navigation = useNavigation();
  const barnsQuery = useBarns();
  const barn = barnsQuery.data?.find(({ id }) => id === barnId);
  useBarnSubscription(barnId);
  // On iOS, a pan that starts near the edge of the screen would otherwise navigate back.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return { barnsQuery, barn, floor: barn?.floors.find(({ id }) => id === floorId) };
}
