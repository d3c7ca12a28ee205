-- Timestamps are timestamptz(3) throughout, so an ISO 8601 string in a cursor is exact.

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Folds case, diacritics, tatweel, direction marks, Arabic digits and the alef, ta marbuta and
-- ya variants. Applied to both the stored text and the search term.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN translate(
  regexp_replace(
    regexp_replace(
      lower(normalize(input, NFKC)),
      '[\u064B-\u065F\u0670\u0640\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]', '', 'g'),
    '\s+', ' ', 'g'),
  'أإآٱةىیک٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹',
  'ااااهييك01234567890123456789');

-- A LIKE pattern that matches normalized text containing `term`, with % and _ taken literally.
CREATE FUNCTION build_search_pattern(term text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN '%' || regexp_replace(normalize_search_text(term), '([\\%_])', '\\\1', 'g') || '%';

-- Columns as required by rate-limiter-flexible.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Columns as required by @socket.io/postgres-adapter.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
