import type { Site } from '../../simulator/climateModel';

export const VALLEY_SITE: Site = { meanTempC: 25, utcOffsetHours: 3 };
export const HILL_SITE: Site = { meanTempC: 19, utcOffsetHours: 1 };
