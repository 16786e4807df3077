package outings

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
)

// View is a Detail with the members that ViewerID may see.
type View struct {
	Detail
	ViewerID uuid.UUID
	Members  []Member
	Guests   []Guest
}

// Member is an accepted participant, or someone whose request or invitation awaits an answer.
type Member struct {
	account.PublicUser
	OutingID uuid.UUID
	Status   api.ParticipationStatus
}

// loadViews loads the members and the guests of all details, in one query each.
func loadViews(db *gorm.DB, viewerID uuid.UUID, details []Detail) ([]View, error) {
	if len(details) == 0 {
		return nil, nil
	}
	outingIDs := api.MapSlice(details, func(detail Detail) uuid.UUID { return detail.ID })
	var members []Member
	err := db.Table("participations").
		Select("participations.outing_id, participations.status, users.id, users.display_name, users.level, users.photo_url").
		Joins("JOIN outings ON outings.id = participations.outing_id").
		Joins("JOIN users ON users.id = participations.user_id").
		Where("participations.outing_id IN ?", outingIDs).
		Scopes(account.WhereActive).
		Where(AcceptedCondition+` OR (
			participations.status IN ('invited', 'requested') AND outings.status = 'planned' AND outings.organizer_id = ?
			AND NOT EXISTS (SELECT FROM block_pairs WHERE block_pairs.user_id = ? AND other_user_id = users.id))`, viewerID, viewerID).
		Order("users.id = outings.organizer_id DESC, participations.created_at, users.id").
		Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list outing members: %w", err)
	}
	guests, err := ListGuests(db, outingIDs...)
	if err != nil {
		return nil, fmt.Errorf("list outing guests: %w", err)
	}
	guestsByOutingID := map[uuid.UUID][]Guest{}
	for _, guest := range guests {
		guestsByOutingID[guest.OutingID] = append(guestsByOutingID[guest.OutingID], guest)
	}
	membersByOutingID := map[uuid.UUID][]Member{}
	for _, member := range members {
		membersByOutingID[member.OutingID] = append(membersByOutingID[member.OutingID], member)
	}
	return api.MapSlice(details, func(detail Detail) View {
		return View{Detail: detail, ViewerID: viewerID, Members: membersByOutingID[detail.ID], Guests: guestsByOutingID[detail.ID]}
	}), nil
}

// ToAPI gives the meeting point, notes, expected return, guests' names and required gear only to
// accepted participants, and the invitation code only to the organizer.
func (v View) ToAPI() api.Outing {
	response := api.Outing{
		ID:                  v.ID,
		SummitID:            v.SummitID,
		Summit:              v.Summit.ToAPI(),
		StartAt:             v.StartAt,
		EndsOn:              api.ToNullableDate(v.EndsOn),
		ActivityType:        v.ActivityType,
		RouteName:           v.RouteName,
		Difficulty:          api.ToNullable(v.Difficulty),
		ExpectedReturnTime:  api.ToNullable[string](nil),
		HasSnow:             api.ToNullable(v.HasSnow),
		HasGlacier:          api.ToNullable(v.HasGlacier),
		HasAvalancheTerrain: api.ToNullable(v.HasAvalancheTerrain),
		Overnight:           api.ToNullable(v.Overnight),
		MaxParticipants:     v.MaxParticipants,
		ParticipantCount:    v.ParticipantCount,
		GuestCount:          api.OmitZero(len(v.Guests)),
		WasRemoved:          api.OmitZero(v.WasRemoved),
		Participants:        []api.PublicUser{},
		JoinRequests:        []api.PublicUser{},
		ParticipationStatus: v.ParticipationStatus,
		Visibility:          v.Visibility,
		Status:              v.Status,
		Outcome:             v.Outcome,
	}
	var invitees []api.PublicUser
	for _, member := range v.Members {
		user := member.ToAPI()
		switch member.Status {
		case api.ParticipationStatusInvited:
			invitees = append(invitees, *user)
		case api.ParticipationStatusRequested:
			response.JoinRequests = append(response.JoinRequests, *user)
		default:
			response.Participants = append(response.Participants, *user)
		}
		if v.IsOrganizer(user.ID) {
			response.Organizer = user
		}
	}
	response.Invitees = api.OmitEmpty(invitees)
	if response.Organizer != nil {
		response.ConditionsNote = api.OmitZero(v.ConditionsNote)
	}
	if v.IsViewerAccepted() || v.IsBookedGuide(v.ViewerID) {
		response.GuideID = v.GuideID
		response.RequiredGear = api.OmitEmpty(v.RequiredGear)
	}
	if v.IsViewerAccepted() {
		response.MeetingPoint = v.MeetingPoint
		response.Notes = v.Notes
		response.Guests = api.OmitEmpty(api.MapSlice(v.Guests, Guest.ToAPI))
		response.ExpectedReturnTime = api.ToNullable(v.ExpectedReturnTime)
	}
	if v.IsOrganizer(v.ViewerID) {
		response.InvitationCode = v.InvitationCode
	}
	return response
}
