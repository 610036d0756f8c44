import type { Member } from '@fanstead/domain/schemas/member';
import { AcceptInvitationScreen } from '@/components/auth/AcceptInvitationScreen';
import { LanguageScreen } from '@/components/auth/LanguageScreen';
import { RequestResetScreen } from '@/components/auth/RequestResetScreen';
import { SetPasswordScreen } from '@/components/auth/SetPasswordScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { CompanyFormScreen } from '@/components/companies/CompanyFormScreen';
import { CompanyPickerScreen } from '@/components/companies/CompanyPickerScreen';
import { InviteUserScreen } from '@/components/members/InviteUserScreen';
import { MemberFormScreen } from '@/components/members/MemberFormScreen';
import { MembersScreen } from '@/components/members/MembersScreen';
import { ChangeNameScreen } from '@/components/profile/ChangeNameScreen';
import { ChangePasswordScreen } from '@/components/profile/ChangePasswordScreen';
import { ProfileScreen } from '@/components/profile/ProfileScreen';
import type { ScreenMap } from '../types';

export type AccountParamList = {
  Language: undefined;
  SignIn: { email?: string } | undefined;
  RequestReset: { email?: string } | undefined;
  /** `email` is the address that a code was just requested for; `code` comes from a link. */
  SetPassword: { email?: string; code?: string } | undefined;
  AcceptInvitation: { code?: string } | undefined;
  CompanyPicker: undefined;
  CompanyForm: undefined;
  Profile: undefined;
  ChangeName: undefined;
  ChangePassword: undefined;
  Members: undefined;
  MemberForm: { member: Member };
  InviteUser: undefined;
};

/** Every group includes these screens, because a mailed link can arrive in any state. */
const mailedCodeScreens: ScreenMap<AccountParamList> = {
  RequestReset: RequestResetScreen,
  SetPassword: SetPasswordScreen,
  AcceptInvitation: AcceptInvitationScreen,
};

export const signedOutScreens: ScreenMap<AccountParamList> = { SignIn: SignInScreen, ...mailedCodeScreens };

export const firstRunScreens: ScreenMap<AccountParamList> = { Language: LanguageScreen, ...signedOutScreens };

export const companyPickerScreens: ScreenMap<AccountParamList> = {
  CompanyPicker: CompanyPickerScreen,
  ...mailedCodeScreens,
};

export const accountScreens: ScreenMap<AccountParamList> = {
  Profile: ProfileScreen,
  ChangeName: ChangeNameScreen,
  ChangePassword: ChangePasswordScreen,
  CompanyForm: CompanyFormScreen,
  Members: MembersScreen,
  MemberForm: MemberFormScreen,
  InviteUser: InviteUserScreen,
  ...companyPickerScreens,
};
