import { FREE_STALL_BARN } from './barns/freeStallBarn';
import { EWE_SHED, YOUNGSTOCK_BARN } from './barns/hillsideBarns';
import { LAMBING_SHED } from './barns/lambingShed';
import { MILKING_PARLOUR } from './barns/milkingParlour';
import type { DemoBarn, DemoCompany } from './demoTypes';

export const DEMO_COMPANIES: DemoCompany[] = [
  {
    name: 'Green Valley Farm',
    timezone: 'Europe/Istanbul',
    members: [
      { login: 'admin', role: 'admin' },
      { login: 'operator', role: 'operator' },
      { login: 'viewer', role: 'viewer' },
      { login: 'consultant', role: 'operator' },
    ],
    barns: [FREE_STALL_BARN, MILKING_PARLOUR, LAMBING_SHED],
  },
  {
    name: 'Hillside Sheep Farm',
    timezone: 'Europe/Berlin',
    members: [{ login: 'consultant', role: 'admin' }],
    barns: [EWE_SHED, YOUNGSTOCK_BARN],
  },
  { name: 'New Farm', timezone: 'Europe/London', members: [{ login: 'empty', role: 'admin' }], barns: [] },
];

export const DEMO_BARNS: DemoBarn[] = DEMO_COMPANIES.flatMap(({ barns }) => barns);
