import { SignInScreen } from '@/components/auth/SignInScreen';
import type { ScreenMap } from '../types';

export type AccountParamList = {
  SignIn: { email?: string } | undefined;
  RequestReset: { email?: string } | undefined;
  AcceptInvitation: { code?: string } | undefined;
};

export const firstRunScreens: ScreenMap<AccountParamList> = { SignIn: SignInScreen };
export const signedOutScreens: ScreenMap<AccountParamList> = { SignIn: SignInScreen };
export const companyPickerScreens: ScreenMap<AccountParamList> = { SignIn: SignInScreen };
export const accountScreens: ScreenMap<AccountParamList> = {};
