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
}
