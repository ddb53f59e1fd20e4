export async function up(knex) {
  await knex.raw(`
    CREATE TABLE notifications (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      sequence_number bigint GENERATED ALWAYS AS IDENTITY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      actor_id uuid REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL,
      data jsonb NOT NULL,
      link text,
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON notifications (user_id, sequence_number);
    CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
    CREATE INDEX ON notifications (actor_id, user_id);

    -- One row for each open socket on any instance.
    CREATE TABLE socket_connections (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      renewed_at timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON socket_connections (session_id);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE socket_connections, notifications');
}
