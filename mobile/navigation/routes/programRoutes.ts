import type { ScreenMap } from '../types';

export type ProgramParamList = Record<never, never>;

export const programScreens: ScreenMap<ProgramParamList> = {};
