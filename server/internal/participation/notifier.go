package participation

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"firnline/internal/api"
	"firnline/internal/notifications"
	"firnline/internal/outings"
	"firnline/internal/realtime"
	"firnline/internal/summits"
)

var (
	kindRequested           = newKind("join_requested", api.NotificationCategoryJoinRequests, "{actor} asked to join {subject}")
	kindLeft                = newKind("participant_left", api.NotificationCategoryOutingChanges, "{actor} left your {subject} outing")
	kindAccepted            = newKind("join_accepted", api.NotificationCategoryRequestAnswers, "{actor} accepted your request to join {subject}")
	kindDeclined            = newKind("join_declined", api.NotificationCategoryRequestAnswers, "{actor} declined your request to join {subject}")
	kindExpired             = newKind("join_expired", api.NotificationCategoryRequestAnswers, "The {subject} outing started before your request was answered, so you are not on it")
	kindInvited             = newKind("outing_invited", api.NotificationCategoryJoinRequests, "{actor} invited you to the {subject} outing")
	kindInviteeJoined       = newKind("invitation_accepted", api.NotificationCategoryRequestAnswers, "{actor} joined your {subject} outing")
	kindInviteeDeclined     = newKind("invitation_declined", api.NotificationCategoryRequestAnswers, "{actor} can't join your {subject} outing")
	kindChanged             = newKind("outing_edited", api.NotificationCategoryOutingChanges, "{actor} changed the {subject} outing")
	kindRemoved             = newKind("participant_removed", api.NotificationCategoryOutingChanges, "{actor} removed you from the {subject} outing")
	kindRescheduled         = newKind("outing_rescheduled", api.NotificationCategoryOutingChanges, "{actor} rescheduled the {subject} outing")
	kindMoved               = newKind("outing_moved", api.NotificationCategoryOutingChanges, "{actor} changed your outing's summit to {subject}")
	kindMeetingPointChanged = newKind("meeting_point_changed", api.NotificationCategoryOutingChanges, "{actor} changed the meeting point for {subject}")
	kindCompleted           = newKind("outing_completed", api.NotificationCategoryOutingChanges, "{actor} completed the {subject} outing. How did your gear do?")
	kindCancelled           = newKind("outing_cancelled", api.NotificationCategoryOutingChanges, "{actor} cancelled the {subject} outing")
)

func newKind(name string, category api.NotificationCategory, template string) notifications.Kind {
	return notifications.Kind{Name: name, Category: category, SubjectType: api.NotificationSubjectTypeOuting, Template: template}
}

// Notifier holds the outing hooks that notify people and refresh their open apps.
type Notifier struct {
	notifications *notifications.Service
	hub           *realtime.Hub
}

// NewNotifier returns a Notifier.
func NewNotifier(notificationService *notifications.Service, hub *realtime.Hub) Notifier {
	return Notifier{notifications: notificationService, hub: hub}
}

// HandleParticipationChange is the outings.ParticipationHook that notifies the other side of a change.
func (n Notifier) HandleParticipationChange(tx *gorm.DB, outing outings.Outing, change outings.ParticipationChange) error {
	if _, err := n.publishChange(tx, outing, change.UserID); err != nil {
		return err
	}
	organizerID := api.GetOrDefault(outing.OrganizerID, uuid.Nil)
	wasAccepted := change.Previous == api.ParticipationStatusAccepted
	wasInvited := change.Previous == api.ParticipationStatusInvited
	switch {
	case change.Cause == outings.CauseExpiry && !wasInvited:
		return n.sendNotice(tx, kindExpired, outing, uuid.Nil, change.UserID)
	case change.Cause != outings.CauseUser:
		return nil
	case change.Current == api.ParticipationStatusInvited:
		return n.sendNotice(tx, kindInvited, outing, organizerID, change.UserID)
	case change.Current == api.ParticipationStatusAccepted && wasInvited:
		return n.sendNotice(tx, kindInviteeJoined, outing, change.UserID, organizerID)
	case change.Current == api.ParticipationStatusLeft && wasInvited:
		return n.sendNotice(tx, kindInviteeDeclined, outing, change.UserID, organizerID)
	case change.Current == api.ParticipationStatusRequested:
		return n.sendNotice(tx, kindRequested, outing, change.UserID, organizerID)
	case change.Current == api.ParticipationStatusAccepted:
		return n.sendNotice(tx, kindAccepted, outing, organizerID, change.UserID)
	case change.Current == api.ParticipationStatusDeclined && wasAccepted:
		return n.sendNotice(tx, kindRemoved, outing, organizerID, change.UserID)
	case change.Current == api.ParticipationStatusDeclined:
		return n.sendNotice(tx, kindDeclined, outing, organizerID, change.UserID)
	case change.Current == api.ParticipationStatusLeft && wasAccepted:
		return n.sendNotice(tx, kindLeft, outing, change.UserID, organizerID)
	default:
		return nil
	}
}

// HandleUpdate is the outings.UpdateHook that lists every change with its new value. Requesters and
// invitees are told only of what they can see.
func (n Notifier) HandleUpdate(tx *gorm.DB, previous, current outings.Outing) error {
	userIDs, err := n.publishChange(tx, current)
	if err != nil {
		return err
	}
	acceptedIDs, err := outings.ListAcceptedUserIDs(tx, current.ID)
	if err != nil {
		return err
	}
	summit, err := summits.Find(tx, current.SummitID)
	if err != nil {
		return err
	}
	schedule, err := formatSchedule(current, summit.TimeZone)
	if err != nil {
		return err
	}
	changes := listChanges(previous, current, summit, schedule)
	if err := n.sendChanges(tx, current, summit, changes, acceptedIDs); err != nil {
		return err
	}
	pendingIDs := slices.DeleteFunc(userIDs, func(userID uuid.UUID) bool { return slices.Contains(acceptedIDs, userID) })
	publicChanges := slices.DeleteFunc(changes, func(change fieldChange) bool { return change.isPrivate })
	return n.sendChanges(tx, current, summit, publicChanges, pendingIDs)
}

func (n Notifier) sendChanges(tx *gorm.DB, outing outings.Outing, summit summits.Summit, changes []fieldChange, recipientIDs []uuid.UUID) error {
	if len(changes) == 0 {
		return nil
	}
	kind := changes[0].kind
	if len(changes) > 1 && kind != kindMoved {
		kind = kindChanged
	}
	lines := api.MapSlice(changes, func(change fieldChange) string { return change.line })
	return n.notifications.Notify(tx, notifications.Notice{
		Kind: kind, RecipientIDs: recipientIDs, ActorID: api.GetOrDefault(outing.OrganizerID, uuid.Nil),
		SubjectID: outing.ID, SubjectName: summit.Name, Detail: strings.Join(lines, "\n"),
	})
}

// RefreshApps makes the open apps of an outing's participants reload it, and notifies nobody.
func (n Notifier) RefreshApps(tx *gorm.DB, outing outings.Outing) error {
	_, err := n.publishChange(tx, outing)
	return err
}

// HandleSummitChange is the summits.ChangeHook that keeps planned outings at their local time,
// and refreshes their participants' apps.
func (n Notifier) HandleSummitChange(tx *gorm.DB, previous, current summits.Summit) error {
	planned, err := outings.KeepLocalTimes(tx, previous, current)
	if err != nil {
		return err
	}
	for _, outing := range planned {
		if err := n.RefreshApps(tx, outing); err != nil {
			return err
		}
	}
	return nil
}

// HandleClose is the outings.CloseHook that notifies participants and requesters of a cancellation.
func (n Notifier) HandleClose(tx *gorm.DB, outing outings.Outing) error {
	userIDs, err := n.publishChange(tx, outing)
	if err != nil {
		return err
	}
	organizerID := api.GetOrDefault(outing.OrganizerID, uuid.Nil)
	if outing.Status == api.OutingStatusCancelled {
		return n.sendNotice(tx, kindCancelled, outing, organizerID, userIDs...)
	}
	participantIDs, err := outings.ListAcceptedUserIDs(tx, outing.ID)
	if err != nil {
		return err
	}
	return n.sendNotice(tx, kindCompleted, outing, organizerID, participantIDs...)
}

// publishChange sends outing_changed to the participants, requesters and invitees, whose ids it returns, and to otherUserIDs.
func (n Notifier) publishChange(tx *gorm.DB, outing outings.Outing, otherUserIDs ...uuid.UUID) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	err := tx.Model(&outings.Participation{}).Scopes(outings.WherePendingOrAccepted).
		Where("outing_id = ?", outing.ID).Pluck("user_id", &userIDs).Error
	if err != nil {
		return nil, fmt.Errorf("list participants and requesters: %w", err)
	}
	recipientIDs := slices.Clone(userIDs)
	for _, userID := range otherUserIDs {
		if !slices.Contains(recipientIDs, userID) {
			recipientIDs = append(recipientIDs, userID)
		}
	}
	n.hub.Publish(tx, recipientIDs, realtime.Event{Type: "outing_changed", Data: api.OutingChange{OutingID: outing.ID, Status: outing.Status}})
	return userIDs, nil
}

func (n Notifier) sendNotice(tx *gorm.DB, kind notifications.Kind, outing outings.Outing, actorID uuid.UUID, recipientIDs ...uuid.UUID) error {
	summit, err := summits.Find(tx, outing.SummitID)
	if err != nil {
		return err
	}
	schedule, err := formatSchedule(outing, summit.TimeZone)
	if err != nil {
		return err
	}
	return n.notifications.Notify(tx, notifications.Notice{
		Kind: kind, RecipientIDs: recipientIDs, ActorID: actorID, SubjectID: outing.ID, SubjectName: summit.Name, Detail: schedule,
	})
}
