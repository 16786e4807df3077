package summits

import (
	"context"

	"firnline/internal/api"
	"firnline/internal/auth"
	"firnline/internal/geocode"
)

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct {
	service *Service
	editor  *Editor
}

// NewHandler returns a Handler.
func NewHandler(service *Service, editor *Editor) Handler {
	return Handler{service: service, editor: editor}
}

// ListSummits serves GET /summits.
func (h Handler) ListSummits(ctx context.Context, request api.ListSummitsRequestObject) (api.ListSummitsResponseObject, error) {
	if api.GetOrDefault(request.Params.IsArchived, false) {
		if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
			return nil, err
		}
	}
	page, err := h.service.List(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListSummits200JSONResponse{
		Items:        api.MapSlice(page.Rows, Summit.ToAPI),
		NextCursor:   api.ToNullable(page.NextCursor),
		MatchQuality: page.Quality,
	}, nil
}

// GetSummit serves GET /summits/{id}.
func (h Handler) GetSummit(ctx context.Context, request api.GetSummitRequestObject) (api.GetSummitResponseObject, error) {
	summit, err := h.service.Get(ctx, auth.GetUserID(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSummit200JSONResponse(summit.ToAPI()), nil
}

// CreateSummit serves POST /summits.
func (h Handler) CreateSummit(ctx context.Context, request api.CreateSummitRequestObject) (api.CreateSummitResponseObject, error) {
	summit, err := h.editor.Create(ctx, auth.GetCaller(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateSummit201JSONResponse(summit.ToAPI()), nil
}

// UpdateSummit serves PATCH /summits/{id}.
func (h Handler) UpdateSummit(ctx context.Context, request api.UpdateSummitRequestObject) (api.UpdateSummitResponseObject, error) {
	summit, err := h.editor.Update(ctx, auth.GetCaller(ctx), request.ID, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdateSummit200JSONResponse(summit.ToAPI()), nil
}

// DeleteSummit serves DELETE /summits/{id}.
func (h Handler) DeleteSummit(ctx context.Context, request api.DeleteSummitRequestObject) (api.DeleteSummitResponseObject, error) {
	isArchived, err := h.editor.Remove(ctx, auth.GetCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return api.DeleteSummit200JSONResponse{IsArchived: isArchived}, nil
}

// ListPersonalSummits serves GET /me/summits.
func (h Handler) ListPersonalSummits(ctx context.Context, _ api.ListPersonalSummitsRequestObject) (api.ListPersonalSummitsResponseObject, error) {
	summits, err := h.service.ListPersonal(ctx, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListPersonalSummits200JSONResponse{Items: api.MapSlice(summits, Summit.ToAPI), NextCursor: api.ToNullable[string](nil)}, nil
}

// ListSummitProposals serves GET /moderation/summit-proposals.
func (h Handler) ListSummitProposals(ctx context.Context, request api.ListSummitProposalsRequestObject) (api.ListSummitProposalsResponseObject, error) {
	if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
		return nil, err
	}
	page, err := h.service.ListProposals(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListSummitProposals200JSONResponse{Items: api.MapSlice(page.Rows, Summit.ToAPI), NextCursor: api.ToNullable(page.NextCursor)}, nil
}

// DecideSummitProposal serves PUT /moderation/summit-proposals/{id}/decision.
func (h Handler) DecideSummitProposal(ctx context.Context, request api.DecideSummitProposalRequestObject) (api.DecideSummitProposalResponseObject, error) {
	if err := auth.RequireRole(ctx, api.RoleModerator); err != nil {
		return nil, err
	}
	if err := h.editor.DecideProposal(ctx, request.ID, *request.Body); err != nil {
		return nil, err
	}
	return api.DecideSummitProposal204Response{}, nil
}

// ListViewportSummits serves GET /map/summits.
func (h Handler) ListViewportSummits(ctx context.Context, request api.ListViewportSummitsRequestObject) (api.ListViewportSummitsResponseObject, error) {
	summits, isTruncated, err := h.service.ListInViewport(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	response := api.ListViewportSummits200JSONResponse{Items: api.MapSlice(summits, Summit.ToAPI), IsTruncated: isTruncated}
	if isTruncated {
		sample, err := h.service.SampleViewport(ctx, auth.GetUserID(ctx), request.Params, summits)
		if err != nil {
			return nil, err
		}
		response.Sample = new(api.MapSlice(sample, Summit.ToAPI))
	}
	return response, nil
}

// GetCatalogCenter serves GET /map/center.
func (h Handler) GetCatalogCenter(ctx context.Context, _ api.GetCatalogCenterRequestObject) (api.GetCatalogCenterResponseObject, error) {
	center, err := h.service.FindCenter(ctx, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetCatalogCenter200JSONResponse{Center: api.ToNullable((*api.MapCenter)(center))}, nil
}

// GetNearbyPlaceAndSummits serves GET /map/surroundings.
func (h Handler) GetNearbyPlaceAndSummits(ctx context.Context, request api.GetNearbyPlaceAndSummitsRequestObject) (api.GetNearbyPlaceAndSummitsResponseObject, error) {
	position := geocode.Position{Lat: request.Params.Lat, Lng: request.Params.Lng}
	nearestPlace, err := geocode.FindNearestPlace(position)
	if err != nil {
		return nil, err
	}
	summits, err := h.service.ListNearby(ctx, auth.GetUserID(ctx), position)
	if err != nil {
		return nil, err
	}
	return api.GetNearbyPlaceAndSummits200JSONResponse{NearestPlace: nearestPlace, Summits: api.MapSlice(summits, Summit.ToAPI)}, nil
}
