package outings

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/account"
	"firnline/internal/api"
)

// member is an accepted participant, or someone whose request awaits an answer.
type member struct {
	account.PublicUser
	OutingID uuid.UUID
	Status   api.ParticipationStatus
}

// buildResponses converts details, and loads the members of all of them in one query.
func buildResponses(db *gorm.DB, viewerID uuid.UUID, details []Detail) ([]api.Outing, error) {
	if len(details) == 0 {
		return []api.Outing{}, nil
	}
	var members []member
	err := db.Table("participations").
		Select("participations.outing_id, participations.status, users.id, users.display_name, users.level, users.photo_url").
		Joins("JOIN outings ON outings.id = participations.outing_id").
		Joins("JOIN users ON users.id = participations.user_id").
		Where("participations.outing_id IN ?", api.MapSlice(details, func(detail Detail) uuid.UUID { return detail.ID })).
		Where("users.deletion_requested_at IS NULL AND users.suspended_at IS NULL").
		Where(`participations.status = 'accepted' OR (
			participations.status = 'requested' AND outings.status = 'planned' AND outings.organizer_id = ?
			AND NOT EXISTS (SELECT FROM block_pairs WHERE block_pairs.user_id = ? AND other_user_id = users.id))`, viewerID, viewerID).
		Order("users.id = outings.organizer_id DESC, participations.created_at, users.id").
		Scan(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list outing members: %w", err)
	}
	membersByOutingID := map[uuid.UUID][]member{}
	for _, member := range members {
		membersByOutingID[member.OutingID] = append(membersByOutingID[member.OutingID], member)
	}
	return api.MapSlice(details, func(detail Detail) api.Outing {
		return buildResponse(detail, viewerID, membersByOutingID[detail.ID])
	}), nil
}

// buildResponse gives the meeting point and notes only to accepted participants, and the
// invitation code only to the organizer.
func buildResponse(detail Detail, viewerID uuid.UUID, members []member) api.Outing {
	response := api.Outing{
		ID:                  detail.ID,
		SummitID:            detail.SummitID,
		Summit:              detail.Summit.ToAPI(),
		StartAt:             detail.StartAt,
		EndsOn:              api.ToNullableDate(detail.EndsOn),
		ActivityType:        detail.ActivityType,
		MaxParticipants:     detail.MaxParticipants,
		ParticipantCount:    detail.ParticipantCount,
		Participants:        []api.PublicUser{},
		JoinRequests:        []api.PublicUser{},
		ParticipationStatus: detail.ParticipationStatus,
		Visibility:          detail.Visibility,
		Status:              detail.Status,
	}
	for _, member := range members {
		user := member.ToAPI()
		if member.Status == api.ParticipationStatusRequested {
			response.JoinRequests = append(response.JoinRequests, *user)
			continue
		}
		response.Participants = append(response.Participants, *user)
		if detail.IsOrganizer(user.ID) {
			response.Organizer = user
		}
	}
	if detail.IsViewerAccepted() {
		response.MeetingPoint = detail.MeetingPoint
		response.Notes = detail.Notes
	}
	if detail.IsOrganizer(viewerID) {
		response.InvitationCode = detail.InvitationCode
	}
	return response
}
