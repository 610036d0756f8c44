import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { barnSubscriptionChanged } from '@/store/connectionSlice';
import { useAppDispatch } from '@/store/hooks';

/** Limits `deviceState` events to one barn while the screen is focused. */
export function useBarnSubscription(barnId: string): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      dispatch(barnSubscriptionChanged(barnId));
      return () => dispatch(barnSubscriptionChanged(null));
    }, [dispatch, barnId]),
  );
}
