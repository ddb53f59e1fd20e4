export async function up(knex) {
  await knex.raw(`
    CREATE TABLE ads (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      client_id uuid UNIQUE,
      placement text NOT NULL CHECK (placement IN ('home', 'community', 'stores')),
      country_code text,
      title jsonb NOT NULL,
      subtitle jsonb NOT NULL,
      illustration text NOT NULL,
      background text NOT NULL,
      target_url text NOT NULL,
      active boolean NOT NULL,
      moderation_state moderation_state NOT NULL DEFAULT 'visible',
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON ads (placement, created_at, id) WHERE active;

    CREATE TABLE feedback (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid REFERENCES users ON DELETE CASCADE,
      client_id uuid UNIQUE,
      category text NOT NULL CHECK (category IN ('idea', 'problem', 'other', 'crash')),
      text text NOT NULL,
      app_version text,
      platform text,
      status text NOT NULL DEFAULT 'new' CHECK (status IN ('new', 'read', 'done')),
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON feedback (status, created_at, id);
    CREATE INDEX ON feedback (user_id);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE feedback, ads');
}
