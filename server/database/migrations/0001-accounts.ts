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
    last_ip_address text,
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

  CREATE TABLE refresh_tokens (
    token_hash text PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    predecessor_hash text
  );
  CREATE INDEX ON refresh_tokens (session_id);

  CREATE TABLE password_resets (
    code_hash text PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON password_resets (user_id);

  CREATE TABLE invitations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('admin', 'operator', 'viewer')),
    language text NOT NULL,
    code_hash text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    UNIQUE (company_id, email)
  );

  CREATE TABLE outbox_mails (
    id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
    cancellation_key text,
    recipient text NOT NULL,
    encrypted_message bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON outbox_mails (next_attempt_at);
`;
