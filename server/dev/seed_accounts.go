package main

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"strings"

	"firnline/internal/account"
	"firnline/internal/api"
)

// accountAgeDays precedes all other seeded events and is within the session lifetime.
const accountAgeDays = 300

func (s *seeder) seedAccounts(ctx context.Context) error {
	source, err := os.ReadFile(filepath.Join(s.repositoryDirectory, accountsPath))
	if err != nil {
		return err
	}
	var accounts []struct {
		api.SignUpRequest
		Role api.Role `json:"role"`
	}
	if err := json.Unmarshal(source, &accounts); err != nil {
		return fmt.Errorf("parse %s: %w", accountsPath, err)
	}

	s.setDaysAgo(accountAgeDays)
	for _, entry := range accounts {
		var session api.Session
		if err := s.send(ctx, nil, http.MethodPost, "/auth/signup", entry.SignUpRequest, &session); err != nil {
			return err
		}
		if err := account.SetRole(s.app.DB.WithContext(ctx), session.User.ID, entry.Role); err != nil {
			return err
		}
		if err := account.MarkEmailVerified(s.app.DB.WithContext(ctx), session.User.ID); err != nil {
			return err
		}
		session.User.Role = entry.Role
		name, _, _ := strings.Cut(entry.Email, "@")
		s.users[name] = &seedUser{
			User:     session.User,
			password: entry.Password,
			token:    session.Token,
			gear:     map[string]api.GearItem{},
			outings:  map[string]api.Outing{},
		}
	}
	home := map[string]any{"homeName": "Brig", "homeLat": 46.32, "homeLng": 7.99}
	return s.send(ctx, s.users["lena"], http.MethodPatch, "/me", home, nil)
}
