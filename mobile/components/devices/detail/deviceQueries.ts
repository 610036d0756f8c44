import type { Command } from '@fanstead/domain/schemas/command';
import type { ChartRange } from '@fanstead/domain/schemas/common';
import type { Reading } from '@fanstead/domain/schemas/reading';
import { SECOND_MS } from '@fanstead/domain/time';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { useApiMutation } from '@/hooks/useApiMutation';
import {
  deleteOverride,
  fetchLatestCommands,
  fetchReadings,
  lockDevice,
  unlockDevice,
} from '@/services/deviceDetailApi';

const READINGS_REFETCH_INTERVAL_MS = 30 * SECOND_MS;
const LATEST_COMMAND_COUNT = 8;

export function useReadings(deviceId: string, range: ChartRange): UseQueryResult<Reading[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['readings', deviceId, range],
    queryFn: () => fetchReadings(api, deviceId, range),
    refetchInterval: READINGS_REFETCH_INTERVAL_MS,
  });
}

export function useLatestCommands(deviceId: string): UseQueryResult<Command[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['commands', deviceId],
    queryFn: () => fetchLatestCommands(api, deviceId, LATEST_COMMAND_COUNT),
  });
}

export function useResumeAutomatic(deviceId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => deleteOverride(api, deviceId), meta: { invalidates: ['devices'] } });
}

/** The mutation's variable is the note. */
export function useLockDevice(deviceId: string): UseMutationResult<unknown, Error, string> {
  return useApiMutation(['devices'], (api, note) => lockDevice(api, deviceId, note));
}

export function useUnlockDevice(deviceId: string): UseMutationResult<unknown, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: () => unlockDevice(api, deviceId), meta: { invalidates: ['devices'] } });
}
