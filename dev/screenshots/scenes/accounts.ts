import type { Invitation, InvitationPreview } from '@fanstead/domain/schemas/member';
import { DAY_MS, formatTimestamp } from '@fanstead/domain/time';
import { DISPLAY_NAME_BY_LOGIN } from '../../demo/demoLogins';
import { replaceResponse } from '../mockResponses';
import type { Scene, SceneContext } from '../scene';

const CODE = '7K3M-9QXD-2HFT-W8RB';

async function openInvitation(context: SceneContext, hasAccount: boolean): Promise<void> {
  const { t, tapText, fillField } = context;
  const preview: InvitationPreview = {
    email: 'vet@example.com',
    companyName: 'Green Valley Farm',
    role: 'operator',
    hasAccount,
  };
  await replaceResponse(context.page, 'POST', '/auth/invitation/preview', preview);
  await tapText(t('signIn.haveInvitation'));
  await fillField(t('accountLink.code'), CODE);
  await tapText(t('common.next'));
}

async function openProfileRow({ t, tapText }: SceneContext, labelKey: string): Promise<void> {
  await tapText(t('profile.title'));
  await tapText(t(labelKey));
}

async function openMembers(context: SceneContext): Promise<void> {
  const invitations: Omit<Invitation, 'companyId' | 'language'>[] = [
    { id: '1', email: 'vet@example.com', role: 'operator', expiresAt: formatTimestamp(Date.now() + 5 * DAY_MS) },
    { id: '2', email: 'feed.adviser@example.com', role: 'viewer', expiresAt: formatTimestamp(Date.now() - DAY_MS) },
  ];
  await replaceResponse(context.page, 'GET', '/invitations', invitations);
  await openProfileRow(context, 'members.title');
}

async function openMemberForm(context: SceneContext): Promise<void> {
  await openMembers(context);
  await context.tapText(context.t('members.editNamed', { name: DISPLAY_NAME_BY_LOGIN.operator }));
}

export const scenes: Scene[] = [
  { name: 'firstRun', login: 'firstRun' },
  { name: 'requestReset', login: 'signedOut', open: ({ t, tapText }) => tapText(t('signIn.forgotPassword')) },
  {
    name: 'setPassword',
    login: 'signedOut',
    async open(context) {
      const { t, tapText, fillField } = context;
      await replaceResponse(context.page, 'POST', '/auth/reset', {});
      await fillField(t('signIn.email'), 'vet@example.com');
      await tapText(t('signIn.forgotPassword'));
      await tapText(t('password.sendLink'));
    },
  },
  { name: 'invitationCode', login: 'signedOut', open: ({ t, tapText }) => tapText(t('signIn.haveInvitation')) },
  { name: 'invitationNewUser', login: 'signedOut', open: (context) => openInvitation(context, false) },
  { name: 'invitationExistingUser', login: 'consultant', open: (context) => openInvitation(context, true) },
  {
    name: 'linkConfirmation',
    async open({ page }) {
      await page.goto(`${page.url()}#fanstead://invitation?code=${CODE}&server=https%3A%2F%2Ffarm.example.com`);
    },
  },
  { name: 'companyPicker', login: 'consultant' },
  { name: 'profile', open: ({ t, tapText }) => tapText(t('profile.title')) },
  { name: 'language', open: (context) => openProfileRow(context, 'signIn.language') },
  { name: 'changeName', open: (context) => openProfileRow(context, 'profile.name') },
  { name: 'changePassword', open: (context) => openProfileRow(context, 'password.change') },
  { name: 'signOut', open: (context) => openProfileRow(context, 'profile.signOut') },
  { name: 'company', login: 'admin', open: (context) => openProfileRow(context, 'companies.details') },
  {
    name: 'timezone',
    login: 'admin',
    async open(context) {
      await openProfileRow(context, 'companies.details');
      await context.tapText(context.t('companies.timezone'));
    },
  },
  { name: 'users', login: 'admin', open: openMembers },
  {
    name: 'inviteUser',
    login: 'admin',
    async open(context) {
      await openMembers(context);
      await context.tapText(context.t('members.invite'));
    },
  },
  { name: 'editUser', login: 'admin', open: openMemberForm },
  {
    name: 'removeUser',
    login: 'admin',
    async open(context) {
      await openMemberForm(context);
      await context.tapText(context.t('members.remove'));
    },
  },
  {
    name: 'withdrawInvitation',
    login: 'admin',
    async open(context) {
      await openMembers(context);
      await context.tapText(context.t('members.withdraw'));
    },
  },
];
