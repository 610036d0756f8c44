export const BARNS_AND_DEVICES_SQL = `
  CREATE TABLE barns (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    species text NOT NULL CHECK (species IN ('cattle', 'sheep', 'mixed')),
    thi_threshold double precision,
    low_temp_threshold_c double precision,
    UNIQUE (company_id, id)
  );

  CREATE TABLE floors (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL,
    barn_id uuid NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    label text NOT NULL,
    UNIQUE (company_id, id),
    UNIQUE (company_id, barn_id, id),
    FOREIGN KEY (company_id, barn_id) REFERENCES barns (company_id, id) ON DELETE CASCADE
  );

  CREATE TABLE floor_plans (
    floor_id uuid PRIMARY KEY,
    company_id uuid NOT NULL,
    version uuid NOT NULL,
    width_px integer NOT NULL,
    height_px integer NOT NULL,
    jpeg bytea NOT NULL,
    FOREIGN KEY (company_id, floor_id) REFERENCES floors (company_id, id) ON DELETE CASCADE
  );

  CREATE TABLE controllers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL REFERENCES companies,
    name text NOT NULL,
    protocol text NOT NULL,
    username text NOT NULL UNIQUE,
    password_hash text NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id)
  );

  CREATE TABLE devices (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id uuid NOT NULL,
    barn_id uuid NOT NULL,
    floor_id uuid,
    controller_id uuid,
    type text NOT NULL CHECK (type IN ('fan', 'sprinkler', 'sensor')),
    name text NOT NULL,
    hardware_id text NOT NULL,
    pos_x double precision CHECK (pos_x BETWEEN 0 AND 1),
    pos_y double precision CHECK (pos_y BETWEEN 0 AND 1),
    rated_power_w integer,
    max_rpm integer,
    speed_control boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL,
    UNIQUE (company_id, id),
    UNIQUE (company_id, barn_id, id),
    CONSTRAINT devices_hardware_id_unique UNIQUE (company_id, hardware_id),
    FOREIGN KEY (company_id, barn_id) REFERENCES barns (company_id, id),
    FOREIGN KEY (company_id, barn_id, floor_id) REFERENCES floors (company_id, barn_id, id)
      ON DELETE SET NULL (floor_id),
    FOREIGN KEY (company_id, controller_id) REFERENCES controllers (company_id, id)
      ON DELETE SET NULL (controller_id)
  );
`;
