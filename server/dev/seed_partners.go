package main

import (
	"context"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"firnline/internal/api"
)

// addPartners invites plan's partners and requesters, and accepts the partners.
func (s *seeder) addPartners(ctx context.Context, plan seedOuting, outingID uuid.UUID) error {
	names := slices.Concat(plan.partners, plan.requesters)
	if len(names) == 0 {
		return nil
	}
	organizer, path := s.users[plan.organizer], "/outings/"+outingID.String()
	var outing api.Outing
	if err := s.send(ctx, organizer, http.MethodPut, path+"/invitation", nil, &outing); err != nil {
		return err
	}
	for _, name := range names {
		s.clock.Advance(3 * time.Hour)
		user := s.users[name]
		if err := s.send(ctx, user, http.MethodPost, "/invitations/redeem", api.InvitationRedemption{Code: *outing.InvitationCode}, nil); err != nil {
			return err
		}
		if !slices.Contains(plan.partners, name) {
			continue
		}
		acceptance := api.ParticipationPatch{Status: api.ParticipationStatusAccepted}
		if err := s.send(ctx, organizer, http.MethodPatch, path+"/participations/"+user.ID.String(), acceptance, nil); err != nil {
			return err
		}
	}
	return nil
}
