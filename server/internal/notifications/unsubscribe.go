package notifications

import (
	"crypto/hmac"
	"crypto/sha256"
	_ "embed"
	"encoding/hex"
	"errors"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/apperror"
	"firnline/internal/pages"
)

const (
	unsubscribePathPrefix = "/unsubscribe/"
	signatureBytes        = 16
)

var (
	//go:embed unsubscribe.html
	unsubscribeHTML     string
	unsubscribeTemplate = pages.MustParse(unsubscribeHTML)

	errUnsubscribeNotFound = apperror.NotFound("Switch emails off in Firnline instead: Settings, then Email and alerts.")

	// categoryNames completes "emails about".
	categoryNames = map[api.NotificationCategory]string{
		api.NotificationCategoryJoinRequests:   "join requests",
		api.NotificationCategoryRequestAnswers: "answers to your requests",
		api.NotificationCategoryOutingChanges:  "changes of plan",
		api.NotificationCategoryTeamGear:       "team gear",
		api.NotificationCategoryBookings:       "guide bookings",
		api.NotificationCategoryComments:       "comments",
		api.NotificationCategoryMessages:       "unread messages",
	}
)

// RegisterPages serves the unsubscribe link. Its POST is also the one-click request of RFC 8058.
func (s *Service) RegisterPages(router fiber.Router) {
	const path = unsubscribePathPrefix + ":userId/:category/:signature"
	router.Get(path, pages.NewHandler(s.renderUnsubscribeForm))
	router.Post(path, pages.NewHandler(s.applyUnsubscribe))
}

func (s *Service) formatUnsubscribeURL(userID uuid.UUID, category api.NotificationCategory) string {
	return s.config.PublicURL.JoinPath(unsubscribePathPrefix + userID.String() + "/" + string(category) + "/" + s.signOptOut(userID, category))
}

func (s *Service) signOptOut(userID uuid.UUID, category api.NotificationCategory) string {
	hash := hmac.New(sha256.New, []byte(s.config.SigningKey))
	hash.Write([]byte("unsubscribe " + userID.String() + " " + string(category)))
	return hex.EncodeToString(hash.Sum(nil)[:signatureBytes])
}

func (s *Service) parseOptOut(c fiber.Ctx) (mailOptOut, error) {
	category := api.NotificationCategory(c.Params("category"))
	userID, err := uuid.Parse(c.Params("userId"))
	if err != nil || !hmac.Equal([]byte(c.Params("signature")), []byte(s.signOptOut(userID, category))) {
		return mailOptOut{}, errUnsubscribeNotFound
	}
	return mailOptOut{UserID: userID, Category: category}, nil
}

func (s *Service) renderUnsubscribeForm(c fiber.Ctx) error {
	optOut, err := s.parseOptOut(c)
	if err != nil {
		return err
	}
	return unsubscribeTemplate.Render(c, "Unsubscribe?", categoryNames[optOut.Category])
}

func (s *Service) applyUnsubscribe(c fiber.Ctx) error {
	optOut, err := s.parseOptOut(c)
	if err != nil {
		return err
	}
	// A purged account gets no mail either.
	if err := s.SetMailEnabled(c.Context(), optOut.UserID, optOut.Category, false); err != nil && !errors.Is(err, gorm.ErrForeignKeyViolated) {
		return err
	}
	return pages.RenderMessage(c, "You are unsubscribed",
		"We will send you no more emails about "+categoryNames[optOut.Category]+". To get them again, open Settings in Firnline, then Email and alerts.")
}
