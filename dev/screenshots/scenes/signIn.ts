import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'form',
    login: 'signedOut',
    open: ({ page, t }) => page.getByText(t('signIn.title')).waitFor(),
  },
  {
    name: 'error',
    login: 'signedOut',
    async open({ page, t, tapText, fillField }) {
      await fillField(t('signIn.email'), 'unknown@example.com');
      await fillField(t('signIn.password'), 'wrong-password');
      await tapText(t('signIn.submit'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'server',
    login: 'signedOut',
    async open({ page, t, tapText, fillField }) {
      await page.getByRole('button', { name: t('signIn.server', { host: '' }) }).click();
      await fillField(t('signIn.serverAddress'), '192.168.1');
      await tapText(t('common.save'));
    },
  },
];
