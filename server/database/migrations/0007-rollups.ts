export const ROLLUPS_SQL = `
  -- Ingest only appends here, so it never waits for the rollup job and no mark is lost to a concurrent run.
  CREATE TABLE dirty_buckets (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    bucket_start timestamptz NOT NULL,
    device_ids uuid[] NOT NULL
  );
`;
