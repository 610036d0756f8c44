export const GROUPS_SQL = `
  CREATE TABLE fan_groups (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL,
    barn_id uuid NOT NULL,
    name text NOT NULL,
    UNIQUE (company_id, id),
    FOREIGN KEY (company_id, barn_id) REFERENCES barns (company_id, id) ON DELETE CASCADE
  );

  CREATE TABLE fan_group_members (
    company_id uuid NOT NULL,
    group_id uuid NOT NULL,
    device_id uuid NOT NULL,
    PRIMARY KEY (group_id, device_id),
    FOREIGN KEY (company_id, group_id) REFERENCES fan_groups (company_id, id) ON DELETE CASCADE,
    FOREIGN KEY (company_id, device_id) REFERENCES devices (company_id, id) ON DELETE CASCADE
  );
  CREATE INDEX ON fan_group_members (device_id);
`;
