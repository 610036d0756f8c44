export const ACCOUNTS_SQL = `
  CREATE TABLE companies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    timezone text NOT NULL,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    display_name text NOT NULL,
    language text NOT NULL,
    temp_unit text NOT NULL DEFAULT 'C',
    created_at timestamptz NOT NULL
  );

  CREATE TABLE memberships (
    company_id uuid NOT NULL REFERENCES companies,
    user_id uuid NOT NULL REFERENCES users,
    role text NOT NULL CHECK (role IN ('admin', 'operator', 'viewer')),
    alarm_mail_enabled boolean NOT NULL DEFAULT true,
    PRIMARY KEY (company_id, user_id)
  );
  CREATE INDEX ON memberships (user_id);

  CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    last_used_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (user_id);
`;
