export async function up(knex) {
  await knex.raw(`
    CREATE TABLE feeds (
      kind text PRIMARY KEY CHECK (kind IN ('rates', 'weather')),
      url text NOT NULL,
      feed_format text NOT NULL CHECK (feed_format IN ('frankfurter', 'rateTable', 'openMeteo')),
      status text NOT NULL CHECK (status IN ('importing', 'healthy', 'failing')),
      last_success_at timestamptz(3),
      last_error_at timestamptz(3),
      last_error jsonb
    );

    -- rate is the amount of the currency that one US dollar buys.
    CREATE TABLE rate_observations (
      currency text NOT NULL,
      date date NOT NULL,
      rate numeric NOT NULL CHECK (rate > 0),
      fetched_at timestamptz(3) NOT NULL,
      PRIMARY KEY (currency, date)
    );

    CREATE TABLE rate_revision AS SELECT gen_random_uuid() AS revision;
    CREATE FUNCTION renew_rate_revision() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE rate_revision SET revision = gen_random_uuid();
      RETURN NULL;
    END $$;
    CREATE TRIGGER renew_rate_revision BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE
    ON rate_observations FOR EACH STATEMENT EXECUTE FUNCTION renew_rate_revision();

    CREATE TABLE cities (
      id text PRIMARY KEY,
      name_en text NOT NULL,
      name_ko text NOT NULL,
      country_code text NOT NULL,
      lat float8 NOT NULL,
      lng float8 NOT NULL,
      point cube NOT NULL GENERATED ALWAYS AS (to_unit_point(lat, lng)) STORED,
      population integer NOT NULL,
      time_zone text NOT NULL,
      sort_order integer NOT NULL,
      search_text text NOT NULL,
      search_grams text[] NOT NULL
    );
    CREATE INDEX ON cities USING gist (point(lng, lat), point);
    CREATE INDEX ON cities USING gin (search_grams) WITH (fastupdate = off);

    CREATE TABLE loaded_city_files (file_hash text PRIMARY KEY);

    CREATE TABLE requested_cities (
      city_id text PRIMARY KEY REFERENCES cities ON DELETE CASCADE,
      last_requested_at timestamptz(3) NOT NULL
    );

    CREATE TABLE forecasts (
      city_id text NOT NULL REFERENCES cities ON DELETE CASCADE,
      date date NOT NULL,
      min_c float8,
      max_c float8,
      precip_pct smallint CHECK (precip_pct BETWEEN 0 AND 100),
      weather_code smallint,
      fetched_at timestamptz(3) NOT NULL,
      PRIMARY KEY (city_id, date)
    );
  `);
}

export async function down(knex) {
  await knex.raw(`
    DROP TABLE forecasts, requested_cities, loaded_city_files, cities;
    DROP TABLE rate_revision, rate_observations, feeds;
    DROP FUNCTION renew_rate_revision;
  `);
}
