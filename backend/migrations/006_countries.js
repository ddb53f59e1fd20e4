export async function up(knex) {
  await knex.raw(`
    -- An edited row without edited_data is a bundled record that an admin has deleted.
    CREATE TABLE country_records (
      collection text NOT NULL
        CHECK (collection IN ('countries', 'declarationTemplates', 'appLinks')),
      id text NOT NULL,
      bundled_data jsonb,
      bundle_index integer,
      is_edited boolean NOT NULL DEFAULT false,
      edited_data jsonb,
      data jsonb
        GENERATED ALWAYS AS (CASE WHEN is_edited THEN edited_data ELSE bundled_data END) STORED,
      country_code text NOT NULL
        GENERATED ALWAYS AS (coalesce(coalesce(edited_data, bundled_data) ->> 'countryCode', id)) STORED,
      version integer NOT NULL DEFAULT 1,
      created_at timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (collection, id)
    );
    CREATE INDEX ON country_records (country_code, collection);
  `);
}

export async function down(knex) {
  await knex.raw('DROP TABLE country_records');
}
