-- Up Migration

-- Only the operator commands write these tables, except for the audit rows of reads.

CREATE TABLE clinical_patients (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  name text NOT NULL,
  patient_number text UNIQUE
);

-- A revoked code stays, so that it is never issued again.
CREATE TABLE clinical_link_codes (
  code text PRIMARY KEY,
  patient_id bigint NOT NULL REFERENCES clinical_patients,
  issued_at timestamptz NOT NULL DEFAULT now(),
  revoked_at timestamptz
);

CREATE UNIQUE INDEX clinical_link_codes_valid ON clinical_link_codes (patient_id)
  WHERE revoked_at IS NULL;

-- Imports run one at a time, so a greater id is a later import.
CREATE TABLE clinical_imports (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  imported_at timestamptz NOT NULL DEFAULT now(),
  removed_at timestamptz
);

-- In the three record tables, a row is current while replaced_by_import_id is null. A replaced row
-- stays, so that removing a misfiled import restores it. sequence is the order of the source file.

CREATE TABLE clinical_test_results (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  patient_id bigint NOT NULL REFERENCES clinical_patients,
  import_id bigint NOT NULL REFERENCES clinical_imports,
  replaced_by_import_id bigint REFERENCES clinical_imports,
  test_date date NOT NULL,
  institution text,
  item text NOT NULL,
  value text NOT NULL,
  unit text,
  ref_low double precision,
  ref_high double precision,
  flag text CHECK (flag IN ('H', 'L', 'N'))
);

CREATE INDEX clinical_test_results_patient
  ON clinical_test_results (patient_id, test_date DESC, sequence);

CREATE TABLE clinical_prescriptions (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  patient_id bigint NOT NULL REFERENCES clinical_patients,
  import_id bigint NOT NULL REFERENCES clinical_imports,
  replaced_by_import_id bigint REFERENCES clinical_imports,
  prescribed_on date NOT NULL,
  institution text,
  drug_name text NOT NULL,
  dose text,
  usage text,
  days integer CHECK (days > 0)
);

CREATE INDEX clinical_prescriptions_patient
  ON clinical_prescriptions (patient_id, prescribed_on DESC, sequence);

CREATE TABLE clinical_care_wishes (
  sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  patient_id bigint NOT NULL REFERENCES clinical_patients,
  import_id bigint NOT NULL REFERENCES clinical_imports,
  replaced_by_import_id bigint REFERENCES clinical_imports,
  recorded_on date NOT NULL,
  topic text NOT NULL,
  choice text NOT NULL,
  free_text text,
  deputy_relation text
);

CREATE INDEX clinical_care_wishes_patient
  ON clinical_care_wishes (patient_id, recorded_on DESC, sequence);

-- The patients that an import names, through which remove-import finds its rows by index.
CREATE TABLE clinical_import_patients (
  import_id bigint NOT NULL REFERENCES clinical_imports,
  patient_id bigint NOT NULL REFERENCES clinical_patients,
  PRIMARY KEY (import_id, patient_id)
);

-- actor is 'account:<id>' or 'operator:<login name>'. It has no foreign key, because the record of
-- who read a patient's data must outlast the reader's account.
CREATE TABLE clinical_audit_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  occurred_at timestamptz NOT NULL DEFAULT now(),
  actor text NOT NULL,
  action text NOT NULL,
  patient_id bigint NOT NULL REFERENCES clinical_patients,
  import_id bigint REFERENCES clinical_imports
);

CREATE INDEX clinical_audit_events_patient ON clinical_audit_events (patient_id, occurred_at);

-- Down Migration

DROP TABLE clinical_audit_events, clinical_import_patients, clinical_care_wishes,
  clinical_prescriptions, clinical_test_results, clinical_imports, clinical_link_codes,
  clinical_patients;
