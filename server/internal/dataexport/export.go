// Package dataexport gives a user a copy of the records that the server holds about them.
package dataexport

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/auth"
	"firnline/internal/ratelimit"
)

var exportsPerUser = ratelimit.Rule{Name: "data_exports", MaxAttempts: 20, Window: time.Hour}

// Conditions selects a user's own rows of each exported table.
var Conditions = map[string]string{
	"users":                 "id = @userID",
	"assistant_turns":       "user_id = @userID",
	"blocks":                "blocker_id = @userID",
	"bookings":              "client_id = @userID OR guide_id = @userID AND authorized_at IS NOT NULL",
	"checklist_entries":     "user_id = @userID",
	"comments":              "author_id = @userID",
	"dismissed_suggestions": "user_id = @userID",
	"gear_events":           "gear_item_id IN (SELECT id FROM gear_items WHERE owner_id = @userID)",
	"gear_items":            "owner_id = @userID AND deleted_at IS NULL",
	"guest_entries":         "guest_id IN (SELECT id FROM guests WHERE author_id = @userID)",
	"guests":                "author_id = @userID",
	"guide_blocked_days":    "guide_id = @userID",
	"guide_profiles":        "user_id = @userID",
	"home_contacts":         "user_id = @userID",
	"kit_entries":           "kit_id IN (SELECT id FROM kits WHERE owner_id = @userID)",
	"kits":                  "owner_id = @userID",
	"mail_opt_outs":         "user_id = @userID",
	"media":                 "owner_id = @userID",
	"messages":              "author_id = @userID",
	"notifications":         "recipient_id = @userID",
	"outings":               "organizer_id = @userID",
	"participations":        "user_id = @userID",
	"post_likes":            "user_id = @userID",
	"post_photos":           "post_id IN (SELECT id FROM posts WHERE author_id = @userID)",
	"posts":                 "author_id = @userID",
	"reports":               "reporter_id = @userID",
	"safety_plans":          "user_id = @userID",
	"sessions":              "user_id = @userID",
	"shared_lists":          "user_id = @userID",
	"summits":               "created_by = @userID AND is_personal",
}

// omittedColumns grant access, or identify another user who may have to stay unnamed.
const omittedColumns = "{password_hash,page_token,invitation_code,actor_id}"

// Handler implements this package's operations of api.StrictServerInterface.
type Handler struct {
	db      *gorm.DB
	limiter *ratelimit.Limiter
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB, limiter *ratelimit.Limiter) Handler {
	return Handler{db: db, limiter: limiter}
}

// ExportMyData serves GET /me/export.
func (h Handler) ExportMyData(ctx context.Context, _ api.ExportMyDataRequestObject) (api.ExportMyDataResponseObject, error) {
	userID := auth.GetUserID(ctx)
	if err := h.limiter.Consume(ctx, exportsPerUser, userID.String()); err != nil {
		return nil, err
	}
	export := api.ExportMyData200JSONResponse{}
	for table := range Conditions {
		rows, err := h.readRows(ctx, table, userID)
		if err != nil {
			return nil, fmt.Errorf("export table %s: %w", table, err)
		}
		export[table] = rows
	}
	return export, nil
}

func (h Handler) readRows(ctx context.Context, table string, userID uuid.UUID) (json.RawMessage, error) {
	var rows string
	err := h.db.WithContext(ctx).Table(table).Where(Conditions[table], map[string]any{"userID": userID}).
		Select("coalesce(json_agg(to_jsonb("+table+") - CAST(? AS text[])), '[]')", omittedColumns).Scan(&rows).Error
	return json.RawMessage(rows), err
}
