/** RPM is proportional to the speed setpoint. Returns null without a speed or a rating. */
export function estimateRpm(maxRpm: number | null, speedPct: number | null): number | null {
  return maxRpm === null || speedPct === null ? null : Math.round((maxRpm * speedPct) / 100);
}

/** Power follows the cube of the speed (fan affinity law). Returns null without a speed or a rating. */
export function estimatePowerW(ratedPowerW: number | null, speedPct: number | null): number | null {
  return ratedPowerW === null || speedPct === null ? null : (ratedPowerW * speedPct ** 3) / 100 ** 3;
}
