import type { Species } from '@fanstead/domain/schemas/barn';
import type { Generated, GeneratedAlways } from 'kysely';

export interface BarnTables {
  barns: {
    id: Generated<string>;
    companyId: string;
    name: string;
    species: Species;
    thiThreshold: number | null;
    lowTempThresholdC: number | null;
  };
  floors: {
    id: Generated<string>;
    companyId: string;
    barnId: string;
    sequenceNumber: GeneratedAlways<number>;
    label: string;
  };
  floorPlans: {
    floorId: string;
    companyId: string;
    /** Random for each upload. It is part of the plan's URL, so a client may cache the image by URL. */
    version: string;
    widthPx: number;
    heightPx: number;
    jpeg: Buffer;
  };
}
