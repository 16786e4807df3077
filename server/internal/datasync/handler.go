package datasync

import (
	"context"
	"maps"
	"slices"

	"firnline/internal/api"
	"firnline/internal/httpserver"
)

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct {
	reader *httpserver.ETagReader
}

// NewHandler returns a Handler.
func NewHandler(reader *httpserver.ETagReader) Handler {
	return Handler{reader: reader}
}

// FindChangedResources serves POST /sync. A URL that now answers an error counts as changed, so
// that the phone's own request receives that error.
func (h Handler) FindChangedResources(ctx context.Context, request api.FindChangedResourcesRequestObject) (api.FindChangedResourcesResponseObject, error) {
	changedURLs := []string{}
	for _, url := range slices.Sorted(maps.Keys(request.Body.Etags)) {
		if h.reader.GetETag(ctx, url) != request.Body.Etags[url] {
			changedURLs = append(changedURLs, url)
		}
		if err := ctx.Err(); err != nil {
			return nil, err
		}
	}
	return api.FindChangedResources200JSONResponse{ChangedUrls: changedURLs}, nil
}
