// Package app wires the features into one server. Both entry points and the tests call New.
package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"slices"
	"time"

	"github.com/gofiber/fiber/v3"

	"firnline/internal/account"
	"firnline/internal/chat"
	"firnline/internal/jobs"
	"firnline/internal/media"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/realtime"
	"firnline/internal/summits"
)

const shutdownTimeout = 20 * time.Second

// App is one server instance.
type App struct {
	Dependencies
	Services
	Config Config
	// Router takes routes outside the contract, which are neither authenticated nor validated.
	Router *fiber.App

	startHooks    []func(context.Context) error
	shutdownHooks []func(context.Context) error
}

// Services holds the services that the seed and the tests call directly.
type Services struct {
	Accounts      *account.Service
	Chat          *chat.Service
	Jobs          *jobs.Queue
	Media         *media.Service
	Notifications *notifications.Service
	Outings       *outings.Service
	Realtime      *realtime.Hub
	Summits       *summits.Service
}

// backgroundTask runs while Serve does.
type backgroundTask interface {
	// Start must not block. Its context is cancelled once requests have drained.
	Start(ctx context.Context) error
	// Shutdown runs after that, in reverse order of registration.
	Shutdown(ctx context.Context) error
}

func (a *App) addBackgroundTask(task backgroundTask) {
	a.startHooks = append(a.startHooks, task.Start)
	a.shutdownHooks = append(a.shutdownHooks, task.Shutdown)
}

// Serve starts background work and answers requests on listener until ctx is cancelled.
// It then drains requests and stops the background work.
func (a *App) Serve(ctx context.Context, listener net.Listener) error {
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	defer stopBackground()
	for _, hook := range a.startHooks {
		if err := hook(backgroundCtx); err != nil {
			return errors.Join(fmt.Errorf("start background work: %w", err), listener.Close())
		}
	}

	listenerResult := make(chan error, 1)
	go func() {
		listenerResult <- a.Router.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true})
	}()
	var listenerError error
	select {
	case listenerError = <-listenerResult:
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	errs := []error{listenerError, a.Router.ShutdownWithContext(shutdownCtx)}
	// Fiber has closed the listener already, unless the shutdown preceded its accept loop.
	_ = listener.Close()
	stopBackground()
	for _, hook := range slices.Backward(a.shutdownHooks) {
		errs = append(errs, hook(shutdownCtx))
	}
	return errors.Join(errs...)
}
