package datasync

import (
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/auth"
	"firnline/internal/realtime"
)

const (
	writeEventType    = "own_write"
	clientIDHeader    = "X-Client-Id"
	maxClientIDLength = 36
	syncRoute         = "/sync"
)

// NewWriteAnnouncer returns the middleware that tells a user's phones of each successful write of that user.
func NewWriteAnnouncer(db *gorm.DB, hub *realtime.Hub) fiber.Handler {
	return func(c fiber.Ctx) error {
		if err := c.Next(); err != nil {
			return err
		}
		caller, isSignedIn := auth.FindCaller(c.Context())
		if !isSignedIn || c.Method() == fiber.MethodGet || c.Route().Path == syncRoute {
			return nil
		}
		var write api.OwnWrite
		if clientID := c.Get(clientIDHeader); len(clientID) <= maxClientIDLength {
			write.ClientID = clientID
		}
		hub.Publish(db, []uuid.UUID{caller.UserID}, realtime.Event{Type: writeEventType, Data: write})
		return nil
	}
}
