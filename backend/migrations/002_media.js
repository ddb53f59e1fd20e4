export async function up(knex) {
  await knex.raw(`
    -- Lists read the newest rows from a covering index, which spares the table only for vacuumed rows.
    -- A scale factor of 0 starts a vacuum after every 1,000 inserts, however large the table is.
    CREATE TABLE media (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      -- The row outlives its uploader, because the cleanup job finds the files through it.
      uploader_id uuid REFERENCES users ON DELETE SET NULL,
      upload_id text NOT NULL,
      status text NOT NULL DEFAULT 'uploading'
        CHECK (status IN ('uploading', 'processing', 'ready', 'failed', 'deleted')),
      error_code text,
      chunk_count integer NOT NULL DEFAULT 1,
      received_chunk_indexes smallint[] NOT NULL DEFAULT '{}',
      received_byte_count bigint NOT NULL DEFAULT 0,
      attempt_count integer NOT NULL DEFAULT 0,
      lease_expires_at timestamptz(3),
      kind text CHECK (kind IN ('photo', 'video')),
      width integer,
      height integer,
      duration_ms integer,
      placeholder text,
      owner_type text,
      owner_id uuid,
      sort_index integer,
      updated_at timestamptz(3) NOT NULL DEFAULT now(),
      UNIQUE (uploader_id, upload_id),
      CHECK (num_nulls(owner_type, owner_id, sort_index) IN (0, 3)),
      CHECK (owner_id IS NULL OR status = 'ready')
    ) WITH (autovacuum_vacuum_insert_scale_factor = 0);
    CREATE INDEX media_owner_index ON media (owner_id, sort_index)
      INCLUDE (id, width, height, duration_ms, owner_type, kind, placeholder) WHERE owner_id IS NOT NULL;
    CREATE INDEX ON media (uploader_id) WHERE owner_id IS NULL;
    CREATE INDEX ON media (lease_expires_at) WHERE status = 'processing';

    ALTER TABLE users ADD FOREIGN KEY (avatar_media_id) REFERENCES media ON DELETE SET NULL;
    CREATE INDEX users_avatar_index ON users (avatar_media_id) WHERE avatar_media_id IS NOT NULL;
  `);
}

export async function down(knex) {
  await knex.raw('DROP INDEX users_avatar_index; DROP TABLE media CASCADE');
}
