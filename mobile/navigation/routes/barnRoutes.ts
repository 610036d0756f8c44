import type { ScreenMap } from '../types';

export type BarnParamList = Record<never, never>;

export const barnScreens: ScreenMap<BarnParamList> = {};
