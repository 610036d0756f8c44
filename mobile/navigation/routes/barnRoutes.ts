import { BarnDetailScreen } from '@/components/barns/BarnDetailScreen';
import { BarnFormScreen } from '@/components/barns/BarnFormScreen';
import { FloorFormScreen } from '@/components/barns/FloorFormScreen';
import { FanGroupDetailScreen } from '@/components/groups/FanGroupDetailScreen';
import { FanGroupFormScreen } from '@/components/groups/FanGroupFormScreen';
import { PhotoPermissionScreen } from '@/components/plan/PhotoPermissionScreen';
import { PlanEditorScreen } from '@/components/plan/PlanEditorScreen';
import { PlanScreen } from '@/components/plan/PlanScreen';
import type { ScreenMap } from '../types';

export type BarnParamList = {
  BarnDetail: { barnId: string };
  BarnForm: { barnId?: string } | undefined;
  FloorForm: { barnId: string; floorId?: string };
  Plan: { barnId: string; floorId: string };
  PlanEditor: { barnId: string; floorId: string };
  PhotoPermission: undefined;
  FanGroupDetail: { groupId: string };
  FanGroupForm: { groupId?: string } | undefined;
};

export const barnScreens: ScreenMap<BarnParamList> = {
  BarnDetail: BarnDetailScreen,
  BarnForm: BarnFormScreen,
  FloorForm: FloorFormScreen,
  Plan: PlanScreen,
  PlanEditor: PlanEditorScreen,
  PhotoPermission: PhotoPermissionScreen,
  FanGroupDetail: FanGroupDetailScreen,
  FanGroupForm: FanGroupFormScreen,
};
