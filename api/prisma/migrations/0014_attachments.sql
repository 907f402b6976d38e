-- Every stored file. Paths are below DATA_DIR. A loose row's files may be on disk while no record uses
-- them: they count for no quota, go into no backup, and are erased.
CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  business_id uuid REFERENCES businesses,
  kind text NOT NULL,
  owner_id uuid,
  path text NOT NULL,
  thumbnail_path text,
  media_type text NOT NULL CHECK (media_type IN ('image/jpeg', 'application/pdf')),
  bytes bigint CHECK (bytes >= 0),
  sha256 text,
  created_at timestamptz NOT NULL,
  loose_since timestamptz,
  CHECK (loose_since IS NOT NULL OR (business_id IS NOT NULL AND owner_id IS NOT NULL))
);

INSERT INTO attachments (business_id, kind, owner_id, path, thumbnail_path, media_type, created_at, loose_since)
SELECT business_id, 'machine_photo', id, stem || '.jpg', stem || '.small.jpg', 'image/jpeg', updated_at, since
FROM (
  SELECT business_id, id, unnest(photos) AS url, updated_at, NULL::timestamptz AS since FROM machines
  UNION ALL
  SELECT NULL, NULL, url, since, since FROM loose_photos
) photo, regexp_replace(url, '^.*/(.*)\.jpg$', 'photos/\1') stem;

DROP TABLE loose_photos;
DELETE FROM scheduled_jobs WHERE name = 'sweep-photos';

CREATE INDEX ON attachments (owner_id);
CREATE INDEX ON attachments (business_id) INCLUDE (bytes) WHERE loose_since IS NULL;
CREATE INDEX ON attachments (loose_since) WHERE loose_since IS NOT NULL;
CREATE INDEX attachments_unmeasured ON attachments (id) WHERE bytes IS NULL;
