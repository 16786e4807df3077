package main

import (
	"context"
	"crypto/tls"
	"fmt"
	"log/slog"
	"net"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"firnline/internal/app"
	"firnline/internal/clock"
	"firnline/internal/database"
	"firnline/internal/geocode"
	"firnline/internal/mail"
	"firnline/internal/media"
	"firnline/internal/pages"
)

const bcryptCost = 12

func serve(ctx context.Context) error {
	settings, err := parseServeSettings(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	app.SetRedisLogger(logger)
	app.SetDefaultMemoryLimit()

	mailSender, err := mail.NewSMTPSender(mail.SMTPConfig{
		Host:     settings.SMTPHost,
		Port:     settings.SMTPPort,
		Username: settings.SMTPUsername,
		Password: settings.SMTPPassword,
		From:     settings.MailFrom,
	}, clock.System{})
	if err != nil {
		return fmt.Errorf("parse MAIL_FROM: %w", err)
	}

	pool, err := database.Connect(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := database.RequireMigrated(ctx, pool); err != nil {
		return err
	}
	if err := (media.DiskStorage{Directory: settings.MediaDirectory}).RequireWritable(); err != nil {
		return fmt.Errorf("MEDIA_DIRECTORY is not writable: %w", err)
	}
	db, err := database.NewGORM(pool, clock.System{})
	if err != nil {
		return err
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisClient := redis.NewClient(redisOptions)
	defer redisClient.Close()

	application, err := app.New(app.Config{
		JWTSecret:      settings.JWTSecret,
		BcryptCost:     bcryptCost,
		PublicURL:      pages.PublicURL(settings.PublicURL),
		Apps:           settings.Apps,
		Operator:       settings.Operator,
		MediaDirectory: settings.MediaDirectory,
		RedisNamespace: settings.RedisNamespace,
		TrustedProxies: settings.TrustedProxies,
		RunsWorker:     settings.RunsWorker,
	}, app.Dependencies{
		DB:         db,
		Redis:      redisClient,
		Clock:      clock.System{},
		Logger:     logger,
		MailSender: mailSender,
	})
	if err != nil {
		return err
	}

	listener, err := listen(ctx, settings)
	if err != nil {
		return err
	}
	go geocode.Preload()
	logger.Info("listening", "address", listener.Addr().String())
	return application.Serve(ctx, listener)
}

func listen(ctx context.Context, settings serveSettings) (net.Listener, error) {
	address := net.JoinHostPort(settings.Host, settings.Port)
	if settings.TLSCertFile == "" {
		return new(net.ListenConfig).Listen(ctx, "tcp", address)
	}
	certificate, err := tls.LoadX509KeyPair(settings.TLSCertFile, settings.TLSKeyFile)
	if err != nil {
		return nil, fmt.Errorf("load TLS_CERT_FILE and TLS_KEY_FILE: %w", err)
	}
	return tls.Listen("tcp", address, &tls.Config{Certificates: []tls.Certificate{certificate}, MinVersion: tls.VersionTLS12})
}
