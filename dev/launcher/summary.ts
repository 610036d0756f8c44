import { DEMO_COMPANIES } from '../demo/demoCompanies';
import { DEMO_LOGINS, DEMO_PASSWORD, formatDemoEmail, type DemoLogin } from '../demo/demoLogins';

const LABEL_WIDTH = 27;

export type SummaryRow = [label: string, value: string];

function describeRoles(login: DemoLogin): string {
  return DEMO_COMPANIES.flatMap(({ name, members }) =>
    members.filter((member) => member.login === login).map(({ role }) => `${role} of ${name}`),
  ).join(', ');
}

function formatRows(rows: SummaryRow[]): string {
  return rows.map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`).join('\n');
}

export function printSummary(addresses: SummaryRow[]): void {
  const logins = DEMO_LOGINS.map((login): SummaryRow => [formatDemoEmail(login), describeRoles(login)]);
  console.log(`\nFanstead is running. Ctrl-C stops it.\n${formatRows(addresses)}`);
  console.log(`\nTest logins, all with the password ${DEMO_PASSWORD}\n${formatRows(logins)}\n`);
}
