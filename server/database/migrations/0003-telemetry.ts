export const TELEMETRY_SQL = `
  -- Every report rewrites a row. The free space keeps those updates inside their page.
  CREATE TABLE device_states (
    device_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    reported json NOT NULL,
    FOREIGN KEY (company_id, device_id) REFERENCES devices (company_id, id) ON DELETE CASCADE
  ) WITH (fillfactor = 50);

  -- No foreign keys: the history of a barn outlives its devices, and that of a farm outlives its barns.
  CREATE TABLE readings (
    device_id uuid NOT NULL,
    company_id uuid NOT NULL,
    barn_id uuid NOT NULL,
    ts timestamptz NOT NULL,
    power_w double precision,
    temp_c double precision,
    humidity_pct double precision,
    rpm integer,
    PRIMARY KEY (device_id, ts)
  ) PARTITION BY RANGE (ts);

  CREATE TABLE discovered_devices (
    company_id uuid NOT NULL,
    controller_id uuid NOT NULL,
    hardware_id text NOT NULL,
    last_values jsonb NOT NULL,
    last_seen_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, controller_id, hardware_id),
    FOREIGN KEY (company_id, controller_id) REFERENCES controllers (company_id, id) ON DELETE CASCADE
  );
`;
