ALTER TABLE businesses
  ADD phone_is_public boolean NOT NULL DEFAULT false,
  ADD address_is_public boolean NOT NULL DEFAULT false;

-- Five imagined ratings of 3.5 stars hold a thin good record down. They never lift a poor one.
DROP FUNCTION rating_score CASCADE;
CREATE FUNCTION rating_score(star_sum integer, count integer) RETURNS double precision
  LANGUAGE sql IMMUTABLE
  RETURN CASE WHEN count > 0
    THEN least(star_sum::double precision / count, (star_sum + 17.5::double precision) / (count + 5))
    ELSE 0 END;

-- The folded words of a listing or of a search, each once and after a space. Digits stand apart from
-- letters, so that KX040, KX-040 and KX 040 are alike.
CREATE FUNCTION market_words(words text) RETURNS text LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN coalesce(regexp_replace(string_agg(DISTINCT (' ' || fold(word)) COLLATE "C", ''), ' ?([0-9]+) ?', ' \1 ', 'g'), '')
  FROM regexp_split_to_table(words,
    '[\u0001-\u0026\u0028-\u002f\u003a-\u0040\u005b-\u005f\u007b-\u00a0\u2000-\u2015\u2028-\u202f\u3000-\u3003]+') word;
END $$;

-- What a search filters and orders by, for each listed machine. It holds nothing private, and is narrow
-- enough to be read whole when no index fits. Triggers keep it.
CREATE TABLE market_entries (
  machine_id uuid PRIMARY KEY REFERENCES machines ON DELETE CASCADE,
  seq bigint NOT NULL,
  score double precision NOT NULL,
  daily_rate bigint NOT NULL,
  -- The pin, in metres from the centre of the Earth.
  x bigint,
  y bigint,
  z bigint,
  business_id uuid NOT NULL,
  -- Shared by a yard's machines of one make, model, price and place.
  group_id uuid NOT NULL,
  category text NOT NULL,
  currency text NOT NULL,
  words text NOT NULL
);

CREATE FUNCTION market_entry_of(m machines) RETURNS SETOF market_entries LANGUAGE sql STABLE AS $$
  SELECT m.id, m.seq, rating_score(t.star_sum, t.count), m.daily_rate,
    (6371000 * cosd(m.latitude) * cosd(m.longitude))::bigint,
    (6371000 * cosd(m.latitude) * sind(m.longitude))::bigint,
    (6371000 * sind(m.latitude))::bigint,
    m.business_id,
    CASE WHEN fold(m.model) = '' THEN m.id ELSE left(encode(sha256(convert_to(ROW(
      m.business_id, m.category, fold(m.make), fold(m.model), m.daily_rate, coalesce(m.weekly_rate, 0),
      coalesce(m.monthly_rate, 0), m.deposit, fold(m.location_text), m.latitude, m.longitude
    )::text, 'UTF8')), 'hex'), 32)::uuid END,
    m.category, b.currency,
    market_words(concat_ws(' ', m.name, nullif(m.category, 'other'), m.type_name, fold(m.type_name),
      m.make, m.model, m.location_text, b.name, m.description))
  FROM businesses b LEFT JOIN rating_tallies t ON t.subject_id = m.id
  WHERE b.id = m.business_id AND m.listed AND m.status <> 'archived'
$$;

INSERT INTO market_entries SELECT e.* FROM machines m, market_entry_of(m) e ORDER BY m.seq;
CREATE INDEX ON market_entries (seq);
CREATE INDEX ON market_entries (score, seq);
CREATE INDEX ON market_entries (category, seq);
CREATE INDEX ON market_entries (business_id, seq);
CREATE INDEX ON market_entries (group_id, seq);
CREATE INDEX ON market_entries (x, y, z);
CREATE INDEX ON market_entries (currency, daily_rate);
CREATE INDEX ON market_entries USING gin (words gin_trgm_ops) WITH (gin_pending_list_limit = 512);

CREATE FUNCTION enter_on_market() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM market_entries WHERE machine_id = NEW.id;
  INSERT INTO market_entries SELECT * FROM market_entry_of(NEW);
  RETURN NULL;
END $$;
CREATE TRIGGER enters_the_market AFTER INSERT ON machines
FOR EACH ROW WHEN (NEW.listed) EXECUTE FUNCTION enter_on_market();
CREATE TRIGGER changes_on_the_market
AFTER UPDATE OF listed, name, category, type_name, make, model, description, location_text,
  latitude, longitude, daily_rate, weekly_rate, monthly_rate, deposit ON machines
FOR EACH ROW WHEN (OLD.listed OR NEW.listed) EXECUTE FUNCTION enter_on_market();
CREATE TRIGGER archived_or_restored AFTER UPDATE OF status ON machines
FOR EACH ROW WHEN (NEW.listed AND 'archived' IN (OLD.status, NEW.status)) EXECUTE FUNCTION enter_on_market();

CREATE FUNCTION rank_on_market() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE market_entries SET score = rating_score(NEW.star_sum, NEW.count)
  WHERE machine_id = NEW.subject_id AND score <> rating_score(NEW.star_sum, NEW.count);
  RETURN NULL;
END $$;
CREATE TRIGGER ranks_its_machine AFTER INSERT OR UPDATE ON rating_tallies
FOR EACH ROW EXECUTE FUNCTION rank_on_market();
