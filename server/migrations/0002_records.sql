-- Conventions of the synchronized tables:
--   *_at text         an RFC 3339 timestamp as the device wrote it; timestamptz would drop its offset
--   *_instant         the same value as timestamptz, for ordering
--   local_date        the date part of that timestamp as written
--   dates             every local_date that the record has had
--   change_sequence   the position of the record's last change in its account's change feed
--
-- An index predicate on a NOT NULL column is always true. It reserves the index for statements that
-- filter by that column: until a table has statistics, the planner would otherwise prefer it to the
-- primary key, and find each id by scanning the whole account.

CREATE TABLE profiles (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  is_self boolean NOT NULL,
  name text NOT NULL,
  birth_date date,
  sex text NOT NULL CHECK (sex IN ('m', 'f', 'other', 'unset')),
  relation text NOT NULL CHECK (relation IN ('self', 'spouse', 'parent', 'child', 'other')),
  -- In the canonical form XXXX-XXXX-XXXX. A revoked code stays here, so there is no foreign key.
  clinical_link_code text,
  health_store_linked boolean NOT NULL,
  created_at text NOT NULL,
  updated_at text NOT NULL,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (account_id, id),
  CHECK (is_self = (relation = 'self')),
  CHECK (is_self OR NOT health_store_linked)
);
CREATE UNIQUE INDEX profiles_self ON profiles (account_id) WHERE is_self;
CREATE INDEX profiles_changes ON profiles (account_id, change_sequence)
  WHERE change_sequence IS NOT NULL;

CREATE TABLE vitals (
  account_id uuid NOT NULL,
  id uuid NOT NULL,
  profile_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN (
    'steps', 'glucose', 'respRate', 'bpSys_bpDia', 'spo2', 'heartRate', 'water', 'bodyTemp', 'weight'
  )),
  value1 double precision NOT NULL,
  value2 double precision,
  unit text NOT NULL,
  measured_at text NOT NULL,
  measured_instant timestamptz NOT NULL,
  local_date date NOT NULL,
  source text NOT NULL CHECK (source IN ('manual', 'healthStore')),
  external_id text,
  note text,
  updated_at text NOT NULL,
  dates date[] NOT NULL,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (account_id, id),
  FOREIGN KEY (account_id, profile_id) REFERENCES profiles ON DELETE CASCADE,
  CHECK ((type = 'bpSys_bpDia') = (value2 IS NOT NULL))
);
CREATE INDEX vitals_timeline ON vitals (account_id, profile_id, measured_instant, id)
  WHERE profile_id IS NOT NULL;
CREATE INDEX vitals_changes ON vitals (account_id, change_sequence)
  WHERE change_sequence IS NOT NULL;
CREATE INDEX vitals_point_days ON vitals (account_id, profile_id, local_date)
  WHERE type IN ('steps', 'bpSys_bpDia');
CREATE UNIQUE INDEX vitals_external_id ON vitals (account_id, profile_id, type, external_id)
  WHERE external_id IS NOT NULL;

CREATE TABLE medications (
  account_id uuid NOT NULL,
  id uuid NOT NULL,
  profile_id uuid NOT NULL,
  name text NOT NULL,
  dose_text text NOT NULL,
  times text[] NOT NULL,
  weekdays smallint[],
  as_needed boolean NOT NULL,
  start_date date NOT NULL,
  end_date date CHECK (end_date >= start_date),
  past_schedules jsonb NOT NULL,
  updated_at text NOT NULL,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (account_id, id),
  FOREIGN KEY (account_id, profile_id) REFERENCES profiles ON DELETE CASCADE
);
CREATE INDEX medications_profile ON medications (account_id, profile_id, start_date, id);
CREATE INDEX medications_changes ON medications (account_id, change_sequence)
  WHERE change_sequence IS NOT NULL;

CREATE TABLE dose_logs (
  account_id uuid NOT NULL,
  id uuid NOT NULL,
  profile_id uuid NOT NULL,
  medication_id uuid NOT NULL,
  scheduled_at text NOT NULL,
  local_date date NOT NULL,
  status text NOT NULL CHECK (status IN ('pending', 'taken', 'skipped')),
  logged_at text,
  updated_at text NOT NULL,
  dates date[] NOT NULL,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (account_id, id),
  FOREIGN KEY (account_id, medication_id) REFERENCES medications ON DELETE CASCADE
);
CREATE INDEX dose_logs_timeline ON dose_logs (account_id, profile_id, local_date)
  WHERE profile_id IS NOT NULL;
CREATE INDEX dose_logs_medication ON dose_logs (account_id, medication_id)
  WHERE medication_id IS NOT NULL;
CREATE INDEX dose_logs_changes ON dose_logs (account_id, change_sequence)
  WHERE change_sequence IS NOT NULL;

CREATE TABLE meals (
  account_id uuid NOT NULL,
  id uuid NOT NULL,
  profile_id uuid NOT NULL,
  meal_type text NOT NULL CHECK (meal_type IN ('breakfast', 'lunch', 'dinner', 'snack')),
  eaten_at text NOT NULL,
  eaten_instant timestamptz NOT NULL,
  local_date date NOT NULL,
  description text NOT NULL,
  water_ml integer,
  updated_at text NOT NULL,
  dates date[] NOT NULL,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (account_id, id),
  FOREIGN KEY (account_id, profile_id) REFERENCES profiles ON DELETE CASCADE
);
CREATE INDEX meals_timeline ON meals (account_id, profile_id, eaten_instant, id)
  WHERE profile_id IS NOT NULL;
CREATE INDEX meals_changes ON meals (account_id, change_sequence)
  WHERE change_sequence IS NOT NULL;

CREATE TABLE checks (
  account_id uuid NOT NULL,
  id uuid NOT NULL,
  profile_id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('frailty', 'basicChecklist', 'lateElderly')),
  answers smallint[] NOT NULL,
  score smallint NOT NULL,
  band text NOT NULL CHECK (band IN ('robust', 'prefrail', 'frail')),
  taken_at text NOT NULL,
  taken_instant timestamptz NOT NULL,
  local_date date NOT NULL,
  updated_at text NOT NULL,
  dates date[] NOT NULL,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (account_id, id),
  FOREIGN KEY (account_id, profile_id) REFERENCES profiles ON DELETE CASCADE
);
CREATE INDEX checks_timeline ON checks (account_id, profile_id, taken_instant, id)
  WHERE profile_id IS NOT NULL;
CREATE INDEX checks_changes ON checks (account_id, change_sequence)
  WHERE change_sequence IS NOT NULL;

CREATE TABLE point_events (
  account_id uuid NOT NULL,
  profile_id uuid NOT NULL,
  date date NOT NULL,
  reason text COLLATE "C" NOT NULL CHECK (reason IN (
    'steps5000', 'steps8000', 'bpMeasured', 'medAllTaken', 'checkDone', 'mealLogged'
  )),
  id uuid NOT NULL,
  points integer NOT NULL,
  source_ref uuid,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (account_id, profile_id, date, reason),
  FOREIGN KEY (account_id, profile_id) REFERENCES profiles ON DELETE CASCADE
);
CREATE INDEX point_events_id ON point_events (id, account_id);

CREATE TABLE tombstones (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  resource text NOT NULL,
  id uuid NOT NULL,
  -- Null if the record was never stored.
  profile_id uuid,
  deleted_at text NOT NULL,
  dates date[] NOT NULL,
  change_sequence bigint NOT NULL,
  PRIMARY KEY (account_id, resource, id)
);
CREATE INDEX tombstones_changes ON tombstones (account_id, change_sequence)
  WHERE change_sequence IS NOT NULL;

CREATE VIEW changes AS
  SELECT account_id, change_sequence, 'profiles' AS resource, id FROM profiles
  UNION ALL SELECT account_id, change_sequence, 'vitals', id FROM vitals
  UNION ALL SELECT account_id, change_sequence, 'medications', id FROM medications
  UNION ALL SELECT account_id, change_sequence, 'dose-logs', id FROM dose_logs
  UNION ALL SELECT account_id, change_sequence, 'meals', id FROM meals
  UNION ALL SELECT account_id, change_sequence, 'checks', id FROM checks
  UNION ALL SELECT account_id, change_sequence, resource, id FROM tombstones;

-- Part of every /changes cursor. Replacing it after a restore invalidates all cursors.
CREATE TABLE database_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO database_epoch DEFAULT VALUES;
