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

	"firnline/internal/httpserver"
	"firnline/internal/ratelimit"
)

const shutdownTimeout = 20 * time.Second

// App is one server instance.
type App struct {
	Dependencies
	features
	Config  Config
	Limiter *ratelimit.Limiter
	// Router takes routes outside the contract, which are neither authenticated nor validated.
	Router *fiber.App

	startHooks    []func(context.Context) error
	shutdownHooks []func(context.Context) error
}

// New wires the features and routes. It starts no background work.
func New(config Config, dependencies Dependencies) (*App, error) {
	a := &App{
		Dependencies: dependencies,
		Config:       config,
		Limiter:      ratelimit.NewLimiter(dependencies.DB, dependencies.Clock),
		Router:       httpserver.NewRouter(dependencies.Logger, config.TrustedProxies),
	}
	for _, middleware := range dependencies.Middleware {
		a.Router.Use(middleware)
	}
	if err := a.wireFeatures(); err != nil {
		return nil, fmt.Errorf("wire features: %w", err)
	}
	if err := httpserver.RegisterOperations(a.Router, a, a.Accounts.Authenticate); err != nil {
		return nil, err
	}
	return a, nil
}

// OnStart registers a hook that Serve runs before accepting requests. The hook must not block;
// its context is cancelled once requests have drained, before the shutdown hooks run.
func (a *App) OnStart(hook func(ctx context.Context) error) {
	a.startHooks = append(a.startHooks, hook)
}

// OnShutdown registers a hook that Serve runs after requests have drained, in reverse order of registration.
func (a *App) OnShutdown(hook func(ctx context.Context) error) {
	a.shutdownHooks = append(a.shutdownHooks, hook)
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
