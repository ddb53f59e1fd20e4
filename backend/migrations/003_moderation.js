export async function up(knex) {
  await knex.raw(`
    -- A case groups the reports about one target until an admin resolves it.
    CREATE TABLE report_cases (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      target_type text NOT NULL,
      target_id text NOT NULL,
      author_id uuid REFERENCES users ON DELETE CASCADE,
      link text,
      -- The state that this case has put its target in.
      content_state moderation_state NOT NULL DEFAULT 'visible',
      resolution text CHECK (resolution IN ('dismissed', 'removed', 'suspended')),
      state text NOT NULL GENERATED ALWAYS AS (
        CASE WHEN resolution IS NULL THEN 'open' ELSE 'resolved' END
      ) STORED,
      created_at timestamptz(3) NOT NULL,
      resolved_at timestamptz(3),
      CHECK ((resolution IS NULL) = (resolved_at IS NULL))
    );
    CREATE UNIQUE INDEX ON report_cases (target_type, target_id) WHERE state = 'open';
    CREATE INDEX ON report_cases (target_id);
    CREATE INDEX ON report_cases (created_at, id) WHERE state = 'open';
    CREATE INDEX ON report_cases (resolved_at, id) WHERE state = 'resolved';
    CREATE INDEX ON report_cases (author_id);

    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      case_id uuid NOT NULL REFERENCES report_cases ON DELETE CASCADE,
      reporter_id uuid REFERENCES users ON DELETE SET NULL,
      reason text NOT NULL CHECK (reason IN (
        'spam', 'scam', 'jobScam', 'harassment', 'inappropriate', 'privacy', 'misleading',
        'wrongTranslation', 'other', 'wordList'
      )),
      note text,
      snapshot_title text NOT NULL,
      snapshot_text text NOT NULL,
      snapshot_media_ids uuid[] NOT NULL DEFAULT '{}',
      created_at timestamptz(3) NOT NULL,
      UNIQUE (case_id, reporter_id)
    );
    CREATE INDEX ON reports (reporter_id);

    CREATE TABLE flagged_words (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      word text NOT NULL,
      search_text text NOT NULL UNIQUE CHECK (search_text <> ''),
      created_at timestamptz(3) NOT NULL
    );

    CREATE TABLE audit_entries (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      admin_id uuid REFERENCES users ON DELETE SET NULL,
      action text NOT NULL,
      target_type text NOT NULL,
      target_id text NOT NULL,
      created_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON audit_entries (created_at, id);
    CREATE INDEX ON audit_entries (admin_id);

    CREATE INDEX users_suspended_index ON users (suspended_at, id) WHERE suspended_at IS NOT NULL;
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP INDEX users_suspended_index;
    DROP TABLE audit_entries, flagged_words, reports, report_cases;
  `);
}
