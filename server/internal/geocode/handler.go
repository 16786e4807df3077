package geocode

import (
	"context"

	"firnline/internal/api"
)

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct{}

// SearchPlaces serves GET /geocode.
func (Handler) SearchPlaces(_ context.Context, request api.SearchPlacesRequestObject) (api.SearchPlacesResponseObject, error) {
	matches, err := SearchPlaces(request.Params.Q, NewOrigin(request.Params.Lat, request.Params.Lng))
	if err != nil {
		return nil, err
	}
	return api.SearchPlaces200JSONResponse{Items: matches.Places, MatchQuality: matches.Quality, NextCursor: api.ToNullable[string](nil)}, nil
}
