package participation

import (
	_ "embed"
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v3"

	"firnline/internal/apperror"
	"firnline/internal/applinks"
	"firnline/internal/auth"
	"firnline/internal/database"
	"firnline/internal/outings"
	"firnline/internal/pages"
	"firnline/internal/summits"
)

var (
	//go:embed invitation_page.html
	invitationHTML     string
	invitationTemplate = pages.MustParse(invitationHTML)

	errInvitationNotFound = apperror.NotFound("This invitation was revoked, or its outing has started or was cancelled. Ask the organizer for a new one.")
)

type invitationContent struct {
	applinks.Config
	Schedule string
	Code     string
	// CodeGroups is Code in the two groups in which the app shows it.
	CodeGroups [2]string
}

// RegisterPages serves the page of an invitation. It shows the summit and the dates, as the shared
// text does, and an unknown code counts towards the same limit as one that is redeemed.
func (s *Service) RegisterPages(router fiber.Router, apps applinks.Config) {
	router.Get("/invitation/:code", pages.NewHandler(func(c fiber.Ctx) error {
		ctx, code := c.Context(), normalizeCode(c.Params("code"))
		if err := s.limiter.Consume(ctx, addressCodeRule, auth.GetClientIP(ctx)); err != nil {
			return err
		}
		db := s.db.WithContext(ctx)
		var outing outings.Outing
		if err := db.Take(&outing, "invitation_code = ?", code).Error; err != nil {
			return database.MapNotFound(err, errInvitationNotFound)
		}
		summit, err := summits.Find(db, outing.SummitID)
		if err := errors.Join(err, s.limiter.Refund(ctx, addressCodeRule, auth.GetClientIP(ctx))); err != nil {
			return fmt.Errorf("load invitation: %w", err)
		}
		if s.requireJoinable(outing) != nil {
			return errInvitationNotFound
		}
		schedule, err := formatSchedule(outing, summit.TimeZone)
		if err != nil {
			return err
		}
		groups := [2]string{code[:codeLength/2], code[codeLength/2:]}
		return invitationTemplate.Render(c, "Join me on "+summit.Name, invitationContent{Config: apps, Schedule: schedule, Code: code, CodeGroups: groups})
	}))
}
