// Package legal serves the terms, the privacy policy and the contact page that the app stores require.
package legal

import (
	_ "embed"

	"github.com/gofiber/fiber/v3"

	"firnline/internal/pages"
)

// Operator is whoever runs this deployment and answers for its data.
type Operator struct {
	Name         string `env:"OPERATOR_NAME,notEmpty"`
	SupportEmail string `env:"SUPPORT_EMAIL,notEmpty"`
}

var (
	//go:embed terms.html
	termsHTML string
	//go:embed privacy.html
	privacyHTML string
	//go:embed contact.html
	contactHTML string
)

// RegisterPages serves /terms, /privacy and /contact.
func RegisterPages(router fiber.Router, operator Operator) {
	registerPage := func(path, title, contentHTML string) {
		page := pages.MustParse(contentHTML)
		router.Get(path, pages.NewHandler(func(c fiber.Ctx) error { return page.Render(c, title, operator) }))
	}
	registerPage("/terms", "Terms of use", termsHTML)
	registerPage("/privacy", "Privacy policy", privacyHTML)
	registerPage("/contact", "Contact", contactHTML)
}
