export const DEMO_PASSWORD = 'fanstead-demo';

export const DEMO_LOGINS = ['admin', 'operator', 'viewer', 'consultant', 'empty'] as const;
export type DemoLogin = (typeof DEMO_LOGINS)[number];

export const DISPLAY_NAME_BY_LOGIN: Record<DemoLogin, string> = {
  admin: 'Farm Admin',
  operator: 'Barn Operator',
  viewer: 'Farm Viewer',
  consultant: 'Consultant',
  empty: 'New Admin',
};

export function formatDemoEmail(login: DemoLogin): string {
  return `${login}@fanstead.test`;
}
