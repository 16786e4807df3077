package notifications

import (
	"context"

	"firnline/internal/api"
	"firnline/internal/auth"
)

const defaultPageSize = 30

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) Handler {
	return Handler{service: service}
}

// ListNotifications serves GET /notifications.
func (h Handler) ListNotifications(ctx context.Context, request api.ListNotificationsRequestObject) (api.ListNotificationsResponseObject, error) {
	page, err := h.service.List(ctx, auth.GetUserID(ctx), request.Params.Cursor, api.GetOrDefault(request.Params.Limit, defaultPageSize))
	if err != nil {
		return nil, err
	}
	unreadCount, err := h.service.CountUnread(ctx, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListNotifications200JSONResponse{
		Items:       api.MapSlice(page.Rows, Notification.ToAPI),
		NextCursor:  api.ToNullable(page.NextCursor),
		UnreadCount: unreadCount,
	}, nil
}

// MarkNotificationsRead serves POST /notifications/read.
func (h Handler) MarkNotificationsRead(ctx context.Context, request api.MarkNotificationsReadRequestObject) (api.MarkNotificationsReadResponseObject, error) {
	if err := h.service.MarkRead(ctx, auth.GetUserID(ctx), request.Body.ThroughID); err != nil {
		return nil, err
	}
	return api.MarkNotificationsRead204Response{}, nil
}

// GetMailSettings serves GET /me/mail-settings.
func (h Handler) GetMailSettings(ctx context.Context, _ api.GetMailSettingsRequestObject) (api.GetMailSettingsResponseObject, error) {
	categories, err := h.service.ListMailOptOuts(ctx, auth.GetUserID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetMailSettings200JSONResponse{DisabledCategories: categories}, nil
}

// SetMailSetting serves PUT /me/mail-settings/{category}.
func (h Handler) SetMailSetting(ctx context.Context, request api.SetMailSettingRequestObject) (api.SetMailSettingResponseObject, error) {
	userID := auth.GetUserID(ctx)
	if err := h.service.SetMailEnabled(ctx, userID, request.Category, request.Body.IsEnabled); err != nil {
		return nil, err
	}
	categories, err := h.service.ListMailOptOuts(ctx, userID)
	if err != nil {
		return nil, err
	}
	return api.SetMailSetting200JSONResponse{DisabledCategories: categories}, nil
}
