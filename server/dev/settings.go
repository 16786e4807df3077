package main

import (
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"
)

const accountsPath = "dev/accounts.json"

type settings struct {
	DatabaseURL    string     `env:"DATABASE_URL" envDefault:"postgres://localhost:5432/firnline_dev?sslmode=disable"`
	RedisURL       string     `env:"REDIS_URL" envDefault:"redis://localhost:6379"`
	Host           string     `env:"HOST" envDefault:"127.0.0.1"`
	Port           string     `env:"PORT" envDefault:"8080"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	PublicURL      string     `env:"PUBLIC_URL"`
	MediaDirectory string     `env:"MEDIA_DIRECTORY"`
	// HasCardProcessor is false to take bookings as production does, without the fake processor.
	HasCardProcessor bool `env:"CARD_PROCESSOR" envDefault:"true"`

	databaseConfig      *pgx.ConnConfig
	repositoryDirectory string
}

func loadSettings() (settings, error) {
	s, err := env.ParseAs[settings]()
	if err != nil {
		return s, err
	}
	if s.databaseConfig, err = pgx.ParseConfig(s.DatabaseURL); err != nil {
		return s, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	// The name is also a directory that -drop-database removes.
	if name := s.databaseConfig.Database; strings.Trim(name, ".") == "" || strings.ContainsAny(name, `/\`) {
		return s, fmt.Errorf("DATABASE_URL must name a database without slashes, got %q", name)
	}
	if s.repositoryDirectory, err = findRepositoryDirectory(); err != nil {
		return s, err
	}
	if s.MediaDirectory == "" {
		s.MediaDirectory = s.getDefaultMediaDirectory()
	}
	return s, nil
}

func (s settings) getDefaultMediaDirectory() string {
	return filepath.Join(s.repositoryDirectory, "server", ".data", s.databaseConfig.Database)
}

// findRepositoryDirectory searches upwards from the working directory.
func findRepositoryDirectory() (string, error) {
	directory, err := os.Getwd()
	if err != nil {
		return "", err
	}
	for {
		if _, err := os.Stat(filepath.Join(directory, accountsPath)); err == nil {
			return directory, nil
		}
		if directory == filepath.Dir(directory) {
			return "", fmt.Errorf("%s not found: run the development server inside the repository", accountsPath)
		}
		directory = filepath.Dir(directory)
	}
}
