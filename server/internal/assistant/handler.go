package assistant

import (
	"context"
	"time"

	"firnline/internal/api"
	"firnline/internal/auth"
)

// answerTimeout is below the app's 15 s. The router sets no deadline on a stream operation.
const answerTimeout = 12 * time.Second

// Handler implements the assistant operations of the contract.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// AskAssistant implements POST /assistant. Every error is decided before the stream starts.
func (h Handler) AskAssistant(ctx context.Context, request api.AskAssistantRequestObject) (api.AskAssistantResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, answerTimeout)
	defer cancel()
	exchange, err := h.service.Ask(ctx, auth.GetUserID(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return streamResponse{exchange: exchange}, nil
}

// GetAssistantQuota implements GET /assistant/quota.
func (h Handler) GetAssistantQuota(ctx context.Context, _ api.GetAssistantQuotaRequestObject) (api.GetAssistantQuotaResponseObject, error) {
	quota, err := h.service.GetQuota(ctx, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetAssistantQuota200JSONResponse(quota.ToAPI()), nil
}

// ListAssistantTurns implements GET /assistant/turns.
func (h Handler) ListAssistantTurns(ctx context.Context, request api.ListAssistantTurnsRequestObject) (api.ListAssistantTurnsResponseObject, error) {
	page, err := h.service.ListTurns(ctx, auth.GetUserID(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListAssistantTurns200JSONResponse{Items: api.MapSlice(page.Rows, Turn.ToAPI), NextCursor: api.ToNullable(page.NextCursor)}, nil
}

// DeleteAssistantTurns implements DELETE /assistant/turns.
func (h Handler) DeleteAssistantTurns(ctx context.Context, _ api.DeleteAssistantTurnsRequestObject) (api.DeleteAssistantTurnsResponseObject, error) {
	if err := h.service.DeleteTurns(ctx, auth.GetUserID(ctx)); err != nil {
		return nil, err
	}
	return api.DeleteAssistantTurns204Response{}, nil
}
