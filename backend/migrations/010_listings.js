const IS_MARKET_SQL = "type IN ('realEstate', 'usedCar', 'secondHand')";

export async function up(knex) {
  await knex.raw(`
    CREATE TABLE listings (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      client_id uuid NOT NULL,
      created_at timestamptz(3) NOT NULL,
      moderation_state moderation_state NOT NULL DEFAULT 'visible',
      -- The two-person threads about the listing that have a message.
      chat_count integer NOT NULL DEFAULT 0,
      type text NOT NULL
        CHECK (type IN ('travelInfo', 'job', 'meetup', 'realEstate', 'usedCar', 'secondHand')),
      status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'reserved', 'closed')),
      title text NOT NULL,
      body text NOT NULL,
      country_code text NOT NULL,
      city_id text,
      neighborhood text,
      price numeric CHECK (price >= 0),
      currency text CHECK (currency IS NOT NULL OR price IS NULL),
      -- The price in the country's currency. It is only compared, never shown.
      local_price float8,
      starts_at timestamptz(3),
      -- The section's own fields.
      details jsonb NOT NULL DEFAULT '{}',
      search_text text NOT NULL,
      search_signature bit(512) NOT NULL,
      search_grams text[] COLLATE "C" NOT NULL,
      UNIQUE (author_id, client_id)
    ) WITH (autovacuum_vacuum_insert_scale_factor = 0);
    -- A search reads search_text from the row, and search_grams only from the index.
    ALTER TABLE listings
      ALTER search_text SET STORAGE MAIN, ALTER search_signature SET STORAGE MAIN,
      ALTER search_grams SET STORAGE EXTERNAL;

    -- The expressions are those of models/fragments/listingScope.js.
    CREATE INDEX ON listings (author_id, created_at, id);
    CREATE INDEX ON listings (type, country_code, created_at, id) INCLUDE (search_signature);
    CREATE INDEX ON listings (type, country_code, city_id, created_at, id) INCLUDE (search_signature);
    CREATE INDEX ON listings (type, country_code, coalesce(local_price, 1e30), id)
      WHERE ${IS_MARKET_SQL};
    CREATE INDEX ON listings (type, country_code, coalesce(local_price, -1), id)
      WHERE ${IS_MARKET_SQL};
    CREATE INDEX ON listings (country_code, coalesce(starts_at, '9999-01-01Z'), id)
      WHERE type = 'meetup';
    -- Every title satisfies this predicate. It keeps the planner from choosing this index for one
    -- section of one country, where it would scan the whole table if that section is nearly empty.
    CREATE INDEX ON listings (created_at, id) INCLUDE (search_signature) WHERE title <> '';
    -- Every search reads the whole pending list, so that list is kept short.
    CREATE INDEX listings_search_index ON listings USING gin (search_grams)
      WITH (gin_pending_list_limit = 64);

    CREATE TRIGGER delete_target_comments AFTER DELETE ON listings
    FOR EACH ROW EXECUTE FUNCTION delete_target_comments();

    CREATE FUNCTION increment_chat_count() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE listings SET chat_count = chat_count + 1 WHERE id = NEW.subject_id;
      RETURN NULL;
    END $$;
    CREATE TRIGGER increment_chat_count AFTER UPDATE OF last_sequence_number ON threads
    FOR EACH ROW WHEN (OLD.last_sequence_number = 0 AND NEW.subject_type = 'listing' AND NOT NEW.is_group)
    EXECUTE FUNCTION increment_chat_count();

    CREATE TABLE listing_favorites (
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (listing_id, user_id)
    );
    CREATE INDEX ON listing_favorites (user_id, created_at, listing_id);

    CREATE TABLE meetup_attendees (
      listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      created_at timestamptz(3) NOT NULL,
      PRIMARY KEY (listing_id, user_id)
    );
    CREATE INDEX ON meetup_attendees (user_id);
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE meetup_attendees, listing_favorites, listings;
    DROP FUNCTION increment_chat_count CASCADE;
  `);
}
