export const COMMANDS_SQL = `
  -- device_id and issued_by have no foreign keys: a command outlives its device and its issuer.
  CREATE TABLE commands (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL REFERENCES companies,
    device_id uuid NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    action text NOT NULL,
    value integer,
    issued_by uuid,
    issued_by_name text,
    source text NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'acked', 'failed', 'timeout')),
    failure_reason text,
    failure_detail text,
    created_at timestamptz NOT NULL,
    dispatch_at timestamptz NOT NULL
  );
  CREATE INDEX ON commands (device_id, created_at);
  CREATE UNIQUE INDEX commands_one_pending_per_device ON commands (device_id) WHERE status = 'pending';

  CREATE TABLE device_controls (
    device_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    control json NOT NULL,
    FOREIGN KEY (company_id, device_id) REFERENCES devices (company_id, id) ON DELETE CASCADE
  );
`;
