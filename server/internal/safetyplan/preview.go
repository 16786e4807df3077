package safetyplan

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/outings"
)

// preview holds the outing's private details as the climber saw them when saving the plan. The
// contact is shown no later version of them, unless the alarm goes off.
type preview struct {
	RouteName    string `json:"routeName"`
	MeetingPoint string `json:"meetingPoint"`
	// MemberIDs lists the participants and the guests.
	MemberIDs []uuid.UUID `json:"memberIds"`
}

func loadPreview(db *gorm.DB, outing outings.Outing) (preview, error) {
	userIDs, err := outings.ListAcceptedUserIDs(db, outing.ID)
	if err != nil {
		return preview{}, fmt.Errorf("list participants of safety plan: %w", err)
	}
	guests, err := outings.ListGuests(db, outing.ID)
	if err != nil {
		return preview{}, fmt.Errorf("list guests of safety plan: %w", err)
	}
	guestIDs := api.MapSlice(guests, func(guest outings.Guest) uuid.UUID { return guest.ID })
	return preview{RouteName: outing.RouteName, MeetingPoint: outing.MeetingPoint, MemberIDs: slices.Concat(userIDs, guestIDs)}, nil
}

// includes reports whether current has no detail that p lacks.
func (p preview) includes(current preview) bool {
	hasNewMember := slices.ContainsFunc(current.MemberIDs, func(id uuid.UUID) bool { return !slices.Contains(p.MemberIDs, id) })
	return !hasNewMember && isPreviewed(current.RouteName, p.RouteName) && isPreviewed(current.MeetingPoint, p.MeetingPoint)
}

func isPreviewed(currentText, previewedText string) bool {
	return currentText == "" || currentText == previewedText
}

// markOutdatedPreview sets plan.IsPreviewOutdated. plan.Outing must be loaded.
func markOutdatedPreview(db *gorm.DB, plan *Plan) error {
	if plan.State != stateArmed {
		return nil
	}
	current, err := loadPreview(db, plan.Outing.Outing)
	plan.IsPreviewOutdated = !plan.Preview.includes(current)
	return err
}

// getSharedText returns currentText if the contact may read it. It never returns an outdated text, which would mislead a search.
func (t tripPlan) getSharedText(currentText, previewedText string) string {
	if t.HasAlarmGoneOff || isPreviewed(currentText, previewedText) {
		return currentText
	}
	return "Changed since this was shared. Ask " + t.ClimberName + "."
}

// listSharedNames returns the names of the party's members that the contact may read.
func (t tripPlan) listSharedNames(party api.Outing) []string {
	var names []string
	addName := func(id uuid.UUID, name string) {
		if t.HasAlarmGoneOff || slices.Contains(t.Preview.MemberIDs, id) {
			names = append(names, name)
		}
	}
	for _, participant := range party.Participants {
		addName(participant.ID, participant.DisplayName)
	}
	for _, guest := range api.GetOrDefault(party.Guests, nil) {
		addName(guest.ID, guest.Name)
	}
	return names
}
