package deletion

import (
	_ "embed"
	"strings"

	"github.com/gofiber/fiber/v3"
	"gorm.io/gorm"

	"firnline/internal/auth"
	"firnline/internal/httpserver"
	"firnline/internal/pages"
)

const pageTitle = "Delete your account"

var (
	//go:embed page.html
	pageHTML string

	pageTemplate = pages.MustParse(pageHTML)
)

type pageContent struct {
	Email string
	Error string
}

// RegisterPages serves /delete-account, which needs no session and so also serves a suspended user.
func (s *Service) RegisterPages(router fiber.Router) {
	router.Get("/delete-account", pages.NewHandler(func(c fiber.Ctx) error { return pageTemplate.Render(c, pageTitle, pageContent{}) }))
	router.Post("/delete-account", pages.NewHandler(s.handleForm))
}

func (s *Service) handleForm(c fiber.Ctx) error {
	ctx := c.Context()
	// PostgreSQL refuses NUL and invalid UTF-8, and no stored address holds either.
	email := strings.ReplaceAll(strings.ToValidUTF8(c.FormValue("email"), "?"), "\x00", "?")
	user, err := s.accounts.VerifyCredentials(ctx, auth.GetClientIP(ctx), email, c.FormValue("password"))
	if err != nil {
		refusal := httpserver.ToAppError(err)
		if refusal.Status >= fiber.StatusInternalServerError {
			return err
		}
		return pageTemplate.Render(c.Status(refusal.Status), pageTitle, pageContent{Email: email, Error: refusal.Message})
	}
	if err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return s.closeAccount(tx, user) }); err != nil {
		return err
	}
	return pages.RenderMessage(c, "Your account is deleted", "Your records and files will be erased within 30 days.")
}
