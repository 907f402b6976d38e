-- The twin of `searchText` in core.
CREATE FUNCTION search_text(VARIADIC fields text[]) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ' ' || array_to_string(ARRAY(SELECT fold(field) FROM unnest(fields) field), ' ') || ' ';

-- INV-00012 as people type it: INV-12.
CREATE FUNCTION unpadded(number text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(number, '(?<![0-9])0+(?=[0-9])', '');

-- Short enough for an index entry and a cursor.
CREATE FUNCTION sort_text(words text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN left(fold(words), 100);

UPDATE machines SET
  search_text = search_text(name, make, model, serial, type_name, unit_number,
    coalesce('Unit ' || nullif(unit_number, ''), '')),
  sort_name = left(replace(replace(translate(sort_name, 'ðħς', 'dhσ'), 'œ', 'oe'), 'þ', 'th'), 200),
  serial_key = replace(replace(translate(serial_key, 'ðħς', 'dhσ'), 'œ', 'oe'), 'þ', 'th');
