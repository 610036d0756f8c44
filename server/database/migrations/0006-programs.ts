export const PROGRAMS_SQL = `
  -- The device ids in settings have no foreign keys, so a test can report a device that was deleted.
  CREATE TABLE programs (
    id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    barn_id uuid NOT NULL,
    target_group_id uuid,
    name text NOT NULL,
    settings json NOT NULL,
    state text NOT NULL CHECK (state IN ('draft', 'testing', 'active', 'inactive')),
    version integer NOT NULL,
    last_test_passed_at timestamptz,
    evaluation json,
    cycle_state json,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, barn_id) REFERENCES barns (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, target_group_id) REFERENCES fan_groups (company_id, id)
      ON DELETE SET NULL (target_group_id)
  );

  -- The fans and sprinklers of active programs. The primary key allows one active program per device.
  CREATE TABLE active_program_devices (
    device_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    program_id uuid NOT NULL,
    FOREIGN KEY (company_id, device_id) REFERENCES devices (company_id, id),
    FOREIGN KEY (company_id, program_id) REFERENCES programs (company_id, id) ON DELETE CASCADE
  );
  CREATE INDEX ON active_program_devices (program_id);
`;
