package main

import (
	"time"

	"github.com/gofiber/fiber/v3"

	"firnline/dev/fakes"
	"firnline/internal/account"
	"firnline/internal/app"
	"firnline/internal/apperror"
	"firnline/internal/jobs"
)

const maxAdvanceSeconds = 10 * 365 * 24 * 60 * 60

// newDevRouter returns the /dev group, which answers loopback callers only.
func newDevRouter(application *app.App) fiber.Router {
	return application.Router.Group("/dev", func(c fiber.Ctx) error {
		if !c.RequestCtx().RemoteIP().IsLoopback() {
			return fiber.ErrNotFound
		}
		return c.Next()
	})
}

// registerClockRoute serves POST /dev/clock, which answers once the work that became due has run.
func registerClockRoute(router fiber.Router, devClock *fakes.Clock, queue *jobs.Queue) {
	router.Post("/clock", func(c fiber.Ctx) error {
		var body struct {
			AdvanceSeconds int64 `json:"advanceSeconds"`
		}
		if err := c.Bind().JSON(&body); err != nil || body.AdvanceSeconds > maxAdvanceSeconds || body.AdvanceSeconds < -maxAdvanceSeconds {
			return apperror.InvalidField("advanceSeconds", "advanceSeconds must be an integer of at most ten years.")
		}
		devClock.Advance(time.Duration(body.AdvanceSeconds) * time.Second)
		if err := queue.RunAll(c.Context()); err != nil {
			return err
		}
		return c.JSON(fiber.Map{"now": devClock.Now()})
	})
}

// registerMailRoute serves GET /dev/mail: the sent mail, oldest first, optionally filtered by ?to=.
func registerMailRoute(router fiber.Router, mailbox *fakes.Mailbox) {
	router.Get("/mail", func(c fiber.Ctx) error {
		return c.JSON(fiber.Map{"items": mailbox.GetMessages(c.Query("to")), "nextCursor": nil})
	})
}

// registerVerificationRoute serves POST /dev/verify-email, which verifies {email} without a code.
func registerVerificationRoute(router fiber.Router, application *app.App) {
	router.Post("/verify-email", func(c fiber.Ctx) error {
		var body struct {
			Email string `json:"email"`
		}
		if err := c.Bind().JSON(&body); err != nil {
			return apperror.InvalidField("email", "email must be a string.")
		}
		user, err := application.Accounts.GetByEmail(c.Context(), body.Email)
		if err != nil {
			return err
		}
		if err := account.MarkEmailVerified(application.DB.WithContext(c.Context()), user.ID); err != nil {
			return err
		}
		return c.SendStatus(fiber.StatusNoContent)
	})
}
