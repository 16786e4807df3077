-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS cube;

-- Folds case, accents and punctuation. The result contains no LIKE metacharacter.
-- Naming the dictionary makes it safe to declare IMMUTABLE, which an index requires.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN btrim(regexp_replace(lower(unaccent('unaccent'::regdictionary, input)), '[[:punct:][:space:]]+', ' ', 'g'));

-- +goose Down
DROP FUNCTION normalize_search_text;
