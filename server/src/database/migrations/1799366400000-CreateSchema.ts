import type {MigrationInterface, QueryRunner} from 'typeorm';

export class CreateSchema1799366400000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE accounts (
        id uuid PRIMARY KEY,
        email text NOT NULL UNIQUE,
        record_version bigint NOT NULL,
        facts_received_at bigint,
        stale_from bigint,
        horizon_date text,
        horizon_expires_at bigint
      );
      CREATE INDEX accounts_stale_idx ON accounts (stale_from) WHERE stale_from IS NOT NULL;
      CREATE INDEX accounts_horizon_idx ON accounts (horizon_expires_at);

      CREATE TABLE sign_in_codes (
        id uuid PRIMARY KEY,
        email text NOT NULL,
        code_hash text NOT NULL,
        expires_at bigint NOT NULL,
        failed_attempt_count integer NOT NULL
      );
      CREATE INDEX sign_in_codes_email_idx ON sign_in_codes (email);

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        last_used_at bigint NOT NULL
      );
      CREATE INDEX sessions_account_idx ON sessions (account_id);

      CREATE TABLE rate_limit_counters (
        key text PRIMARY KEY,
        points integer NOT NULL,
        expire bigint
      );

      CREATE TABLE records (
        owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        type text NOT NULL,
        id uuid NOT NULL,
        version bigint NOT NULL,
        index_instant bigint,
        body jsonb NOT NULL,
        PRIMARY KEY (owner_id, type, id)
      );
      CREATE UNIQUE INDEX records_version_idx ON records (owner_id, version);
      CREATE INDEX records_instant_idx ON records (owner_id, type, index_instant)
        WHERE index_instant IS NOT NULL;

      CREATE TABLE dose_slots (
        owner_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        date text NOT NULL,
        id text NOT NULL,
        medication_id uuid NOT NULL,
        time text NOT NULL,
        timezone text NOT NULL,
        scheduled_at bigint NOT NULL,
        window_opens_at bigint NOT NULL,
        on_time_until bigint NOT NULL,
        window_closes_at bigint NOT NULL,
        strength text,
        dose_amount double precision NOT NULL,
        dose_unit text NOT NULL,
        compartment smallint,
        lid_event_id uuid,
        opened_at bigint,
        opening_received_at bigint,
        mark text,
        marked_at bigint,
        note text,
        status text NOT NULL,
        manual boolean NOT NULL,
        resolved_at bigint,
        status_expires_at bigint,
        missed_deadline bigint NOT NULL,
        PRIMARY KEY (owner_id, date, id)
      );
      CREATE INDEX dose_slots_expiry_idx ON dose_slots (status_expires_at)
        WHERE status_expires_at IS NOT NULL;
      CREATE INDEX dose_slots_owner_expiry_idx ON dose_slots (owner_id, status_expires_at)
        WHERE status_expires_at IS NOT NULL;

      CREATE TABLE invites (
        code text PRIMARY KEY,
        patient_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        expires_at bigint NOT NULL,
        used_by uuid REFERENCES accounts ON DELETE CASCADE
      );

      CREATE TABLE caregiver_links (
        id uuid PRIMARY KEY,
        serial_number serial,
        patient_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        caregiver_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        created_at bigint NOT NULL,
        revoked_at bigint
      );
      CREATE UNIQUE INDEX caregiver_links_active_pair_idx ON caregiver_links (patient_id, caregiver_id)
        WHERE revoked_at IS NULL;
      CREATE INDEX caregiver_links_patient_idx ON caregiver_links (patient_id);
      CREATE INDEX caregiver_links_caregiver_idx ON caregiver_links (caregiver_id);

      CREATE TABLE alerts (
        id uuid PRIMARY KEY,
        patient_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        caregiver_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        scheduled_at bigint NOT NULL,
        timezone text NOT NULL,
        missed_slot_ids text[] NOT NULL,
        message jsonb NOT NULL,
        correction jsonb
      );
      CREATE UNIQUE INDEX alerts_dose_idx ON alerts (patient_id, scheduled_at, caregiver_id);
      CREATE INDEX alerts_caregiver_idx ON alerts (caregiver_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE alerts, caregiver_links, invites, dose_slots, records,
        rate_limit_counters, sessions, sign_in_codes, accounts
    `);
  }
}
