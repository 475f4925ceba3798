-- Jobs and notaries are located at ZIP centroids, so thousands can tie on distance. A nearest-first
-- search therefore walks the distinct centroids, and reads each one's rows from a b-tree.
-- Centroids are never removed: the ZIP table bounds their number, and an unused one costs one probe.

CREATE TABLE job_centroids (
  lat float8,
  lng float8,
  position cube NOT NULL GENERATED ALWAYS AS (to_unit_position(lat, lng)) STORED,
  PRIMARY KEY (lat, lng)
);
CREATE INDEX ON job_centroids USING gist (position);

CREATE TABLE notary_centroids (LIKE job_centroids INCLUDING ALL);

CREATE FUNCTION add_job_centroid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO job_centroids VALUES (NEW.lat, NEW.lng) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE FUNCTION add_notary_centroid() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO notary_centroids VALUES (NEW."baseLat", NEW."baseLng") ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER add_centroid AFTER INSERT OR UPDATE OF lat, lng ON jobs
  FOR EACH ROW EXECUTE FUNCTION add_job_centroid();

CREATE TRIGGER add_centroid AFTER INSERT OR UPDATE OF "baseLat", "baseLng" ON notary_profiles
  FOR EACH ROW EXECUTE FUNCTION add_notary_centroid();
