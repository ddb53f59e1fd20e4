export async function up(knex) {
  await knex.raw(`
    CREATE EXTENSION IF NOT EXISTS cube;
    -- Lets a GiST index hold plain columns, such as a store's category.
    CREATE EXTENSION IF NOT EXISTS btree_gist;

    -- A GiST index on such a point starts with point(lng, lat), which no query uses. The first column
    -- decides how pages split, and cube's own splits overlap so much that a search reads six times more.
    CREATE FUNCTION to_unit_point(lat float8, lng float8) RETURNS cube
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN cube(cube(cube(cosd(lat) * cosd(lng)), cosd(lat) * sind(lng)), sind(lat));

    CREATE TYPE moderation_state AS ENUM ('visible', 'hidden', 'removed');

    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      auth_id text UNIQUE,
      display_name text NOT NULL,
      avatar_media_id uuid,
      home_country text NOT NULL,
      current_country text NOT NULL,
      language text NOT NULL DEFAULT 'en' CHECK (language IN ('ko', 'en')),
      role text NOT NULL DEFAULT 'user' CHECK (role IN ('user', 'business', 'admin')),
      wifi_only_upload boolean NOT NULL DEFAULT false,
      chat_email_enabled boolean NOT NULL DEFAULT true,
      terms_accepted_at timestamptz(3),
      suspended_at timestamptz(3),
      deletion_requested_at timestamptz(3),
      is_active boolean NOT NULL
        GENERATED ALWAYS AS (suspended_at IS NULL AND deletion_requested_at IS NULL) STORED,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      CHECK (auth_id IS NOT NULL OR deletion_requested_at IS NOT NULL)
    );
    -- What a list reads of each row's author.
    CREATE INDEX users_summary_index ON users (id) INCLUDE (is_active, avatar_media_id, display_name);
    CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE sign_in_codes (
      auth_id_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      is_consumed boolean NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );

    CREATE TABLE blocks (
      blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (blocker_id, blocked_id),
      CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX ON blocks (blocked_id, blocker_id);

    -- The columns that rate-limiter-flexible expects.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE rate_limits, blocks, sign_in_codes, sessions, users;
    DROP TYPE moderation_state;
    DROP FUNCTION to_unit_point;
  `);
}
