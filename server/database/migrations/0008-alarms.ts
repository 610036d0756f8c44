export const ALARMS_SQL = `
  CREATE TABLE alarms (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    cleared_at timestamptz
  );
`;
