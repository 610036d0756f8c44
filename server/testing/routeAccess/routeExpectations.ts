// One entry per route of /openapi.json. A value such as ':barn' is replaced with the id of that record.

/** In ascending order of privilege. `anonymous` has no token; `outsider` is the admin of another company. */
export const CALLER_NAMES = ['anonymous', 'outsider', 'viewer', 'operator', 'admin'] as const;
type CallerName = (typeof CALLER_NAMES)[number];

const ADMINS: CallerName[] = ['admin'];
const OPERATORS: CallerName[] = ['operator', 'admin'];
const MEMBERS: CallerName[] = ['viewer', 'operator', 'admin'];
const SIGNED_IN: CallerName[] = ['outsider', 'viewer', 'operator', 'admin'];
const EVERYONE: CallerName[] = ['anonymous', 'outsider', 'viewer', 'operator', 'admin'];

interface RouteExpectation {
  permitted: CallerName[];
  /** The status for a permitted caller and the first body. */
  status: number;
  /** Together they must contain every id field of the route's body schema. */
  bodies?: object[];
  query?: string;
}

const DEVICE_REFERENCES = { barnId: ':barn', floorId: ':floor', controllerId: ':controller' };
const DEVICE = { ...DEVICE_REFERENCES, type: 'fan', name: 'New fan', hardwareId: 'new-fan' };
const GROUP = { barnId: ':barn', name: 'New group', fanIds: [':device'] };
const PROGRAM = { name: 'New program', sensorIds: [':sensor'], rules: [{ thresholdC: 25, speedPct: 50 }] };
const SPRINKLER = {
  deviceId: ':sprinkler',
  additionalDeviceIds: [':secondSprinkler'],
  aboveC: 28,
  runMin: 2,
  cooldownMin: 10,
};
const PROGRAMS = [
  { ...PROGRAM, targetGroupId: null, targetFanIds: [':device'], sprinkler: SPRINKLER },
  { ...PROGRAM, targetGroupId: ':group', targetFanIds: [] },
];

export const ROUTE_EXPECTATIONS: Record<string, RouteExpectation> = {
  'GET /openapi.json': { permitted: EVERYONE, status: 200 },
  'GET /health': { permitted: EVERYONE, status: 200 },
  'GET /open': { permitted: EVERYONE, status: 200 },
  'GET /invitation': { permitted: EVERYONE, status: 200, query: 'code=AAAABBBBCCCCDDDD' },
  'GET /reset': { permitted: EVERYONE, status: 200, query: 'code=AAAABBBBCCCCDDDD' },
  'POST /auth/login': { permitted: EVERYONE, status: 400 },
  'POST /auth/refresh': { permitted: EVERYONE, status: 400 },
  'POST /auth/logout': { permitted: EVERYONE, status: 400 },
  'POST /auth/reset': { permitted: EVERYONE, status: 400 },
  'POST /auth/reset/confirm': { permitted: EVERYONE, status: 400 },
  'POST /auth/invitation/preview': { permitted: EVERYONE, status: 400 },
  'POST /auth/invitation/accept': { permitted: EVERYONE, status: 400 },

  'GET /profile': { permitted: SIGNED_IN, status: 200 },
  'PATCH /profile': { permitted: SIGNED_IN, status: 200, bodies: [{ tempUnit: 'F' }] },
  'POST /profile/password': { permitted: SIGNED_IN, status: 400 },
  'GET /memberships': { permitted: SIGNED_IN, status: 200 },

  'GET /company': { permitted: MEMBERS, status: 200 },
  'PATCH /company': { permitted: ADMINS, status: 200, bodies: [{ name: 'New name' }] },
  'GET /members': { permitted: ADMINS, status: 200 },
  'PATCH /members/:member': { permitted: ADMINS, status: 200, bodies: [{ role: 'admin' }] },
  'DELETE /members/:member': { permitted: ADMINS, status: 204 },
  'PATCH /membership': { permitted: OPERATORS, status: 200, bodies: [{ alarmMailEnabled: true }] },
  'GET /invitations': { permitted: ADMINS, status: 200 },
  'POST /invitations': { permitted: ADMINS, status: 201, bodies: [{ email: 'new@example.com', role: 'viewer' }] },
  'POST /invitations/:invitation/resend': { permitted: ADMINS, status: 200 },
  'DELETE /invitations/:invitation': { permitted: ADMINS, status: 204 },

  'GET /barns': { permitted: MEMBERS, status: 200 },
  'POST /barns': { permitted: ADMINS, status: 201, bodies: [{ name: 'New barn', species: 'sheep' }] },
  'GET /barns/:barn': { permitted: MEMBERS, status: 200 },
  'PATCH /barns/:barn': { permitted: ADMINS, status: 200, bodies: [{ name: 'New name' }] },
  'DELETE /barns/:emptyBarn': { permitted: ADMINS, status: 204 },
  'POST /barns/:barn/floors': { permitted: ADMINS, status: 201, bodies: [{ label: 'Loft' }] },
  'PATCH /floors/:floor': { permitted: ADMINS, status: 200, bodies: [{ label: 'Loft' }] },
  'DELETE /floors/:floor': { permitted: ADMINS, status: 204 },
  'PATCH /floors/:floor/positions': {
    permitted: ADMINS,
    status: 204,
    bodies: [{ positions: [{ deviceId: ':device', posX: 0.5, posY: 0.5 }] }],
  },
  'POST /floors/:floor/plan': { permitted: ADMINS, status: 200 },
  'GET /floors/:floor/plan': { permitted: MEMBERS, status: 200 },

  'GET /controllers': { permitted: ADMINS, status: 200 },
  'POST /controllers': { permitted: ADMINS, status: 201, bodies: [{ name: 'New controller', protocol: 'native' }] },
  'PATCH /controllers/:controller': { permitted: ADMINS, status: 200, bodies: [{ name: 'New name' }] },
  'DELETE /controllers/:controller': { permitted: ADMINS, status: 204 },
  'POST /controllers/:controller/password': { permitted: ADMINS, status: 200 },
  'GET /discovered-devices': { permitted: ADMINS, status: 200 },

  'GET /devices': { permitted: MEMBERS, status: 200 },
  'POST /devices': { permitted: ADMINS, status: 201, bodies: [DEVICE] },
  'POST /devices/bulk': { permitted: ADMINS, status: 201, bodies: [{ devices: [DEVICE] }] },
  'GET /devices/:device': { permitted: MEMBERS, status: 200 },
  'PATCH /devices/:device': { permitted: ADMINS, status: 200, bodies: [DEVICE_REFERENCES] },
  'DELETE /devices/:device': { permitted: ADMINS, status: 204 },
  'GET /devices/:device/readings': { permitted: MEMBERS, status: 200 },
  'GET /devices/:device/commands': { permitted: MEMBERS, status: 200 },
  'POST /devices/:device/commands': { permitted: OPERATORS, status: 201, bodies: [{ action: 'on' }] },
  'GET /commands/:command': { permitted: MEMBERS, status: 200 },
  'DELETE /devices/:device/override': { permitted: OPERATORS, status: 200 },
  'PUT /devices/:device/maintenance-lock': { permitted: OPERATORS, status: 200, bodies: [{ note: 'Belt' }] },
  'DELETE /devices/:device/maintenance-lock': { permitted: OPERATORS, status: 200 },

  'GET /groups': { permitted: MEMBERS, status: 200 },
  'POST /groups': { permitted: ADMINS, status: 201, bodies: [GROUP] },
  'GET /groups/:group': { permitted: MEMBERS, status: 200 },
  'PATCH /groups/:group': { permitted: ADMINS, status: 200, bodies: [GROUP] },
  'DELETE /groups/:group': { permitted: ADMINS, status: 204 },
  'POST /groups/:group/actions': { permitted: OPERATORS, status: 201, bodies: [{ action: 'on' }] },

  'GET /programs': { permitted: MEMBERS, status: 200 },
  'POST /programs': { permitted: ADMINS, status: 201, bodies: PROGRAMS },
  'GET /programs/:program': { permitted: MEMBERS, status: 200 },
  'PATCH /programs/:program': {
    permitted: ADMINS,
    status: 200,
    bodies: PROGRAMS.map((program) => ({ ...program, version: 1 })),
  },
  'DELETE /programs/:program': { permitted: ADMINS, status: 204 },
  'POST /programs/:program/test': { permitted: OPERATORS, status: 200, bodies: [{ tempC: 27 }] },
  'POST /programs/:program/activate': { permitted: OPERATORS, status: 409 },
  'POST /programs/:program/deactivate': { permitted: OPERATORS, status: 200 },

  'GET /dashboard': { permitted: MEMBERS, status: 200, query: 'barnId=:barn' },
  'GET /alarms': { permitted: MEMBERS, status: 200, query: 'barnId=:barn' },
  'POST /alarms/:alarm/acknowledge': { permitted: OPERATORS, status: 200 },
  'POST /alarms/acknowledge': { permitted: OPERATORS, status: 200, bodies: [{ alarmIds: [':alarm'] }] },
  'POST /alarms/test': { permitted: ADMINS, status: 200 },
};
