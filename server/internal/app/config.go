package app

import (
	"log/slog"

	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"firnline/internal/applinks"
	"firnline/internal/assistant"
	"firnline/internal/clock"
	"firnline/internal/legal"
	"firnline/internal/mail"
	"firnline/internal/pages"
	"firnline/internal/payments"
)

// Config holds the settings that differ between deployments.
type Config struct {
	JWTSecret  string
	BcryptCost int
	// PublicURL is the origin of the public pages, which mails and shared links point to.
	PublicURL pages.PublicURL
	// Apps describes the published phone apps, for invitation links.
	Apps applinks.Config
	// Operator is named on the legal pages.
	Operator legal.Operator
	// MediaDirectory holds uploaded files.
	MediaDirectory string
	// RedisNamespace prefixes every Redis key, queue and channel, so that servers with
	// different databases can share one Redis.
	RedisNamespace string
	// TrustedProxies lists the addresses or CIDR ranges whose X-Forwarded-For is honored.
	TrustedProxies []string
	// RunsWorker makes this instance run jobs and recurring work. At least one instance must.
	RunsWorker bool
}

// Dependencies holds what an entry point provides and closes.
type Dependencies struct {
	DB *gorm.DB
	// Redis may be unreachable at any time, including at start.
	Redis      *redis.Client
	Clock      clock.Clock
	Logger     *slog.Logger
	MailSender mail.Sender
	// PaymentProcessor is nil in a deployment that takes no cards.
	PaymentProcessor payments.Processor
	// AssistantResponder defaults to retrieval over the embedded articles.
	AssistantResponder assistant.Responder
	// Middleware runs before every route.
	Middleware []fiber.Handler
}
