const CATEGORIES = ['hotspot', 'restaurant', 'activity', 'shopping', 'stay'];
const SORT_COLUMNS = ['created_at', 'like_count'];
const GRID_CELL_SIZES = [0.024, 0.12, 0.6];

/** The feed's indexes. models/postFeedModel.js says which query uses which. */
function buildFeedIndexSql() {
  return [
    ...SORT_COLUMNS.flatMap((column) => [
      `CREATE INDEX ON posts (${column}, id);`,
      `CREATE INDEX ON posts (category, ${column}, id);`,
      ...GRID_CELL_SIZES.map(
        (size) =>
          `CREATE INDEX ON posts (to_grid_cell(lat, lng, ${size}), ${column}, id, category)
           INCLUDE (lat, lng);`,
      ),
    ]),
    'CREATE INDEX ON posts USING gist (point(lng, lat), point);',
    ...CATEGORIES.map(
      (category) =>
        `CREATE INDEX ON posts USING gist (point(lng, lat), point) WHERE category = '${category}';`,
    ),
  ].join('\n');
}

export async function up(knex) {
  await knex.raw(`
    -- Numbers the cells of a grid with cell_size in degrees. The longitude takes five digits.
    CREATE FUNCTION to_grid_cell(lat float8, lng float8, cell_size float8) RETURNS bigint
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
    RETURN floor(lat / cell_size) * 1e5 + floor(lng / cell_size);

    CREATE TABLE posts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      client_id uuid NOT NULL,
      category text NOT NULL CHECK (category IN ('${CATEGORIES.join("', '")}')),
      caption text NOT NULL,
      lat float8 NOT NULL,
      lng float8 NOT NULL,
      point cube NOT NULL GENERATED ALWAYS AS (to_unit_point(lat, lng)) STORED,
      place_name text NOT NULL,
      location_reveal_at date,
      location_reveal_instant timestamptz(3),
      like_count integer NOT NULL DEFAULT 0,
      moderation_state moderation_state NOT NULL DEFAULT 'visible',
      created_at timestamptz(3) NOT NULL,
      UNIQUE (author_id, client_id),
      CHECK ((location_reveal_at IS NULL) = (location_reveal_instant IS NULL))
    ) WITH (autovacuum_vacuum_insert_scale_factor = 0);
    CREATE INDEX ON posts (author_id, created_at, id);
    ${buildFeedIndexSql()}

    CREATE TABLE post_likes (
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      -- With the user first, the look-ups for one viewer's feed page share an index page.
      PRIMARY KEY (user_id, post_id)
    );
    CREATE INDEX ON post_likes (post_id);

    -- A trigger, so that the count also follows the cascade from a deleted account.
    CREATE FUNCTION update_like_count() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE posts SET like_count = like_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
      WHERE id = coalesce(NEW.post_id, OLD.post_id);
      RETURN NULL;
    END $$;
    CREATE TRIGGER update_like_count AFTER INSERT OR DELETE ON post_likes
    FOR EACH ROW EXECUTE FUNCTION update_like_count();

    CREATE TABLE post_saves (
      post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (user_id, post_id)
    );
    CREATE INDEX ON post_saves (post_id);
    CREATE INDEX ON post_saves (user_id, created_at, post_id);

    CREATE TABLE comments (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      client_id uuid NOT NULL,
      target_type text NOT NULL,
      target_id uuid NOT NULL,
      text text NOT NULL,
      moderation_state moderation_state NOT NULL DEFAULT 'visible',
      created_at timestamptz(3) NOT NULL,
      UNIQUE (author_id, client_id)
    );
    CREATE INDEX ON comments (target_id, created_at, id) INCLUDE (author_id, moderation_state);

    -- target_id has no foreign key, so each table whose rows take comments needs this trigger.
    CREATE FUNCTION delete_target_comments() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      DELETE FROM comments WHERE target_id = OLD.id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER delete_target_comments AFTER DELETE ON posts
    FOR EACH ROW EXECUTE FUNCTION delete_target_comments();
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE comments, post_saves, post_likes, posts;
    DROP FUNCTION delete_target_comments, update_like_count, to_grid_cell;
  `);
}
