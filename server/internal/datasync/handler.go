package datasync

import (
	"context"
	"maps"
	"slices"

	"firnline/internal/api"
	"firnline/internal/httpserver"
)

// maxBundledBodyBytes keeps a long download from delaying the responses beside it.
const maxBundledBodyBytes = 50_000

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
		if entityTag, _ := h.reader.ReadResponse(ctx, url); entityTag != request.Body.Etags[url] {
			changedURLs = append(changedURLs, url)
		}
		if err := ctx.Err(); err != nil {
			return nil, err
		}
	}
	responses, err := h.loadResponses(ctx, api.GetOrDefault(request.Body.LoadUrls, nil))
	return api.FindChangedResources200JSONResponse{ChangedUrls: changedURLs, Responses: api.OmitEmpty(responses)}, err
}

func (h Handler) loadResponses(ctx context.Context, urls []string) ([]api.ResourceResponse, error) {
	var responses []api.ResourceResponse
	for _, url := range urls {
		if entityTag, body := h.reader.ReadResponse(ctx, url); entityTag != "" && len(body) <= maxBundledBodyBytes {
			responses = append(responses, api.ResourceResponse{URL: url, Etag: entityTag, Body: body})
		}
		if err := ctx.Err(); err != nil {
			return nil, err
		}
	}
	return responses, nil
}
