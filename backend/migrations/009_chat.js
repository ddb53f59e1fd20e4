export async function up(knex) {
  await knex.raw(`
    -- Every message updates its thread. With free space and no index on the changing columns,
    -- that update writes no index entry.
    CREATE TABLE threads (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      subject_type text NOT NULL,
      subject_id uuid,
      member_pair_hash text,
      is_group boolean NOT NULL GENERATED ALWAYS AS (member_pair_hash IS NULL) STORED,
      last_sequence_number integer NOT NULL DEFAULT 0,
      updated_at timestamptz(3) NOT NULL,
      UNIQUE NULLS NOT DISTINCT (subject_type, subject_id, member_pair_hash),
      CHECK ((subject_type = 'user') = (subject_id IS NULL))
    ) WITH (fillfactor = 80);

    CREATE TABLE thread_members (
      thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      read_sequence_number integer NOT NULL DEFAULT 0,
      cleared_sequence_number integer NOT NULL DEFAULT 0,
      is_reminder_sent boolean NOT NULL DEFAULT false,
      PRIMARY KEY (thread_id, user_id)
    ) WITH (fillfactor = 80);
    CREATE INDEX ON thread_members (user_id);

    CREATE TABLE messages (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
      sequence_number integer NOT NULL,
      sender_id uuid REFERENCES users ON DELETE SET NULL,
      client_id uuid NOT NULL,
      text text NOT NULL,
      moderation_state moderation_state NOT NULL DEFAULT 'visible',
      created_at timestamptz(3) NOT NULL,
      UNIQUE (thread_id, sequence_number),
      UNIQUE (sender_id, client_id)
    );
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE messages, thread_members, threads');
}
