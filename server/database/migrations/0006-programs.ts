export const PROGRAMS_SQL = `
  CREATE TABLE programs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    UNIQUE (company_id, id)
  );

  -- The fans and sprinklers of active programs. The primary key allows one active program per device.
  CREATE TABLE active_program_devices (
    device_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    program_id uuid NOT NULL,
    FOREIGN KEY (company_id, device_id) REFERENCES devices (company_id, id),
    FOREIGN KEY (company_id, program_id) REFERENCES programs (company_id, id) ON DELETE CASCADE
  );
`;
