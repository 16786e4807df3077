-- +goose Up
-- Most imported summits have no grade or route type, so a filtered viewport would read them all.
CREATE INDEX summits_graded_position_idx ON summits USING gist (cube(ARRAY[lng, lat, altitude_m])) WHERE difficulty IS NOT NULL;
CREATE INDEX summits_hike_position_idx ON summits USING gist (cube(ARRAY[lng, lat, altitude_m])) WHERE route_type <> 'mountaineering';

-- +goose Down
DROP INDEX summits_hike_position_idx, summits_graded_position_idx;
