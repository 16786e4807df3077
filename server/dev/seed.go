package main

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"time"

	"github.com/gofiber/fiber/v3"

	"firnline/dev/fakes"
	"firnline/internal/api"
	"firnline/internal/app"
	"firnline/internal/summits"
)

// seeder fills a new database through the API, so that seeded data obeys the same rules as any other.
type seeder struct {
	app                 *app.App
	clock               *fakes.Clock
	startedAt           time.Time
	repositoryDirectory string

	// summits is keyed by name.
	summits map[string]summits.Summit
	// users is keyed by the local part of the email, such as "lena".
	users map[string]*seedUser
}

// seedUser is a signed-in account with what has been seeded for it.
type seedUser struct {
	api.User
	password string
	token    string
	// gear is keyed by item name.
	gear map[string]api.GearItem
	// outings holds those that the user organizes, keyed by summit name.
	outings map[string]api.Outing
}

// seedIfEmpty seeds a database that has no users, through an instance of its own that logs only errors.
func seedIfEmpty(ctx context.Context, config app.Config, dependencies app.Dependencies, clock *fakes.Clock, repositoryDirectory string) error {
	var hasUsers bool
	if err := dependencies.DB.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers).Error; err != nil || hasUsers {
		return err
	}
	dependencies.Logger = slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelError}))
	application, err := app.New(config, dependencies)
	if err != nil {
		return err
	}
	s := &seeder{
		app:                 application,
		clock:               clock,
		startedAt:           clock.Now(),
		repositoryDirectory: repositoryDirectory,
		summits:             map[string]summits.Summit{},
		users:               map[string]*seedUser{},
	}
	for _, seedFeature := range []func(context.Context) error{
		s.seedSummits,
		s.seedAccounts,
		s.seedGear,
		s.seedKits,
		s.seedOutings,
		s.seedGearHistory,
		s.seedTeamGear,
		s.seedChat,
		s.seedFeed,
		s.seedGuides,
	} {
		err := seedFeature(ctx)
		clock.Reset()
		if err != nil {
			return err
		}
	}
	return nil
}

// setDaysAgo moves the clock into the past. It is reset after each feature's seed.
func (s *seeder) setDaysAgo(dayCount int) {
	s.clock.Set(s.startedAt.AddDate(0, 0, -dayCount))
}

// send makes a JSON request as user, or anonymously if user is nil, and decodes the
// response into result unless that is nil.
func (s *seeder) send(ctx context.Context, user *seedUser, method, path string, body, result any) error {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return err
	}
	request := httptest.NewRequestWithContext(ctx, method, path, bytes.NewReader(encodedBody))
	request.Header.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSON)
	return s.sendRequest(user, request, result)
}

// sendRequest is send for a request with any content type.
func (s *seeder) sendRequest(user *seedUser, request *http.Request, result any) error {
	if user != nil {
		request.Header.Set(fiber.HeaderAuthorization, "Bearer "+user.token)
	}
	response, err := s.app.Router.Test(request, fiber.TestConfig{Timeout: 0})
	if err != nil {
		return err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	if err != nil {
		return err
	}
	if response.StatusCode >= http.StatusBadRequest {
		return fmt.Errorf("%s %s answered %d: %s", request.Method, request.URL.Path, response.StatusCode, responseBody)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(responseBody, result)
}
