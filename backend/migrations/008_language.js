// Many rows share an area's center. For those, two plain columns split pages better than point(lng, lat).
const AREA_INDEXES_SQL = ['ko', 'en', 'th', 'lo', 'vi']
  .map(
    (language) => `CREATE INDEX ON phrase_areas USING gist (lat, lng, point)
      WHERE is_listed AND target_lang = '${language}';`,
  )
  .join('\n');

export async function up(knex) {
  await knex.raw(`
    -- The model's answers. No column says who asked.
    CREATE TABLE translations (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      request_hash text NOT NULL UNIQUE,
      text_hash text NOT NULL,
      phrase jsonb NOT NULL,
      expires_at timestamptz(3) NOT NULL
    );
    CREATE INDEX ON translations (expires_at);
    CREATE INDEX ON translations (text_hash);

    -- Free text that an admin has removed. translation_id is the report's target, for an undo.
    CREATE TABLE removed_phrases (
      translation_id uuid PRIMARY KEY,
      text_hash text NOT NULL
    );
    CREATE INDEX ON removed_phrases (text_hash);

    CREATE UNLOGGED TABLE audio_clips (
      content_hash text PRIMARY KEY,
      translation_id uuid REFERENCES translations ON DELETE CASCADE,
      bytes bytea NOT NULL
    );
    -- Compression gains little on audio and delays the first playback.
    ALTER TABLE audio_clips ALTER bytes SET STORAGE EXTERNAL;
    CREATE INDEX ON audio_clips (translation_id);

    CREATE TABLE phrase_uses (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      target_lang text NOT NULL,
      phrase_id text NOT NULL,
      lat float8,
      lng float8,
      use_count integer NOT NULL DEFAULT 1,
      expires_at timestamptz(3) NOT NULL,
      UNIQUE NULLS NOT DISTINCT (user_id, target_lang, phrase_id, lat, lng)
    );
    CREATE INDEX ON phrase_uses (expires_at);

    CREATE TABLE phrase_areas (
      target_lang text NOT NULL,
      phrase_id text NOT NULL,
      lat float8 NOT NULL,
      lng float8 NOT NULL,
      point cube NOT NULL GENERATED ALWAYS AS (to_unit_point(lat, lng)) STORED,
      translation_id uuid REFERENCES translations ON DELETE CASCADE,
      use_count integer NOT NULL DEFAULT 1,
      account_count integer NOT NULL,
      is_listed boolean NOT NULL
        GENERATED ALWAYS AS (translation_id IS NULL OR account_count >= 5) STORED,
      PRIMARY KEY (lat, lng, target_lang, phrase_id)
    );
    ${AREA_INDEXES_SQL}
    CREATE INDEX ON phrase_areas (translation_id) WHERE translation_id IS NOT NULL;

    CREATE TABLE phrase_totals (
      target_lang text NOT NULL,
      phrase_id text NOT NULL,
      use_count integer NOT NULL DEFAULT 1,
      PRIMARY KEY (target_lang, phrase_id)
    );

    CREATE TABLE saved_phrases (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      target_lang text NOT NULL CHECK (target_lang IN ('ko', 'en', 'th', 'lo', 'vi')),
      phrase_id text NOT NULL,
      source_lang text NOT NULL CHECK (source_lang IN ('ko', 'en', 'th', 'lo', 'vi')),
      translation jsonb,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, target_lang, phrase_id)
    );

    CREATE TABLE review_cards (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      target_lang text NOT NULL CHECK (target_lang IN ('th', 'lo', 'vi')),
      phrase_id text NOT NULL,
      stability float8 NOT NULL,
      difficulty float8 NOT NULL,
      due_at timestamptz(3) NOT NULL,
      reviewed_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, target_lang, phrase_id)
    );

    CREATE TABLE quiz_results (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      client_id uuid NOT NULL,
      lang text NOT NULL CHECK (lang IN ('th', 'lo', 'vi')),
      mode text NOT NULL CHECK (mode IN ('meaning', 'listening', 'matching', 'building', 'review')),
      score integer NOT NULL,
      total integer NOT NULL,
      at timestamptz(3) NOT NULL,
      local_date date NOT NULL,
      UNIQUE (user_id, client_id),
      CHECK (score BETWEEN 0 AND total)
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE removed_phrases;
    DROP TABLE quiz_results, review_cards, saved_phrases, phrase_totals, phrase_areas, phrase_uses,
      audio_clips, translations;
  `);
}
