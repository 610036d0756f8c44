// An average is stored as a sum and a weight, so that rollups combine by addition. NULL means no data.
const VALUE_COLUMNS_SQL = `
    temp_sum double precision,
    temp_weight integer NOT NULL,
    humidity_weight integer NOT NULL,
    humidity_sum double precision,
    rpm_sum double precision,
    rpm_weight integer NOT NULL,
    running_rpm_weight integer NOT NULL,
    running_rpm_sum double precision,
    power_sum double precision,
    power_weight double precision,
    energy_wh double precision`;

export const ROLLUPS_SQL = `
  -- Ingest only appends here, so it never waits for the rollup job and no mark is lost to a concurrent run.
  CREATE TABLE dirty_buckets (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    bucket_start timestamptz NOT NULL,
    device_ids uuid[] NOT NULL
  );

  -- No foreign keys: the history of a barn outlives its devices, and that of a farm outlives its barns.
  -- A device that was moved has one row per barn in the bucket of the move.
  CREATE TABLE device_rollups (
    company_id uuid NOT NULL,
    device_id uuid NOT NULL,
    barn_id uuid NOT NULL,
    bucket_start timestamptz NOT NULL,
    interval_min integer NOT NULL,
    ${VALUE_COLUMNS_SQL},
    PRIMARY KEY (device_id, interval_min, bucket_start, barn_id)
  ) WITH (fillfactor = 80);
  CREATE INDEX ON device_rollups (company_id, bucket_start);

  -- area_id is the id of a barn, or the id of the company for the whole farm.
  CREATE TABLE area_rollups (
    company_id uuid NOT NULL,
    area_id uuid NOT NULL,
    bucket_start timestamptz NOT NULL,
    interval_min integer NOT NULL,
    ${VALUE_COLUMNS_SQL},
    PRIMARY KEY (area_id, interval_min, bucket_start)
  ) WITH (fillfactor = 80);
`;
