export const ALARMS_SQL = `
  -- Only company_id has a foreign key: an alarm outlives its subject and the member who acknowledged it.
  CREATE TABLE alarms (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    barn_id uuid NOT NULL,
    device_id uuid,
    program_id uuid,
    kind text NOT NULL,
    params json NOT NULL,
    raised_at timestamptz NOT NULL,
    cleared_at timestamptz,
    ack_by uuid,
    ack_by_name text,
    ack_at timestamptz,
    mailed_at timestamptz
  );
  CREATE UNIQUE INDEX alarms_one_active_per_subject_and_kind
    ON alarms (company_id, coalesce(device_id, program_id, barn_id), kind) WHERE cleared_at IS NULL;
  CREATE INDEX ON alarms (company_id, raised_at);
  CREATE INDEX ON alarms (company_id, (cleared_at IS NOT NULL AND ack_at IS NOT NULL), raised_at DESC);
  CREATE INDEX alarms_unacknowledged ON alarms (company_id, raised_at) WHERE ack_at IS NULL;
  CREATE INDEX alarms_heat_stress_mails ON alarms (barn_id, mailed_at) WHERE kind = 'heatStress';

  -- A row exists while the delay before raising or clearing a barn's alarm runs.
  CREATE TABLE alarm_delays (
    company_id uuid NOT NULL,
    barn_id uuid NOT NULL,
    kind text NOT NULL,
    started_at timestamptz NOT NULL,
    PRIMARY KEY (barn_id, kind),
    FOREIGN KEY (company_id, barn_id) REFERENCES barns (company_id, id) ON DELETE CASCADE
  );

  CREATE TABLE webhook_deliveries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    body text NOT NULL,
    created_at timestamptz NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
  );
`;
