// Package moderation handles reports, their review and the suspension of users.
package moderation

import (
	"time"

	"github.com/google/uuid"

	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/chat"
	"firnline/internal/feed"
	"firnline/internal/media"
)

type caseStatus string

const (
	statusOpen      caseStatus = "open"
	statusActioned  caseStatus = "actioned"
	statusDismissed caseStatus = "dismissed"
)

// Case is a row of report_cases. Every change to it runs under the reported user's row lock.
// ListOpenCases loads the fields after CreatedAt.
type Case struct {
	ID             uuid.UUID
	TargetType     api.ReportTargetType
	TargetID       uuid.UUID `gorm:"->"`
	PostID         *uuid.UUID
	CommentID      *uuid.UUID
	MessageID      *uuid.UUID
	ReportedUserID uuid.UUID
	Status         caseStatus
	CreatedAt      time.Time

	ReportedUser *account.PublicUser `gorm:"foreignKey:ReportedUserID"`
	Post         *feed.Post
	Comment      *feed.Comment
	Message      *chat.Message
	ReportCount  int                `gorm:"->"`
	Reasons      []api.ReportReason `gorm:"->;serializer:json"`
}

// TableName implements GORM's schema.Tabler.
func (Case) TableName() string {
	return "report_cases"
}

// ToAPI returns the case with the reported content.
func (c Case) ToAPI() api.ReportCase {
	response := api.ReportCase{
		ID:          c.ID,
		TargetType:  c.TargetType,
		TargetID:    c.TargetID,
		User:        *c.ReportedUser.ToAPI(),
		PhotoUrls:   []string{},
		ReportCount: c.ReportCount,
		Reasons:     c.Reasons,
		CreatedAt:   c.CreatedAt,
	}
	switch {
	case c.Post != nil:
		response.Text, response.PhotoUrls, response.Hidden = c.Post.Caption, c.Post.GetPhotoURLs(), c.Post.HiddenAt != nil
	case c.Comment != nil:
		response.Text = c.Comment.Body
	case c.Message != nil:
		response.Text = c.Message.Body
		if c.Message.MediaID != nil {
			response.PhotoUrls = []string{media.GetURL(*c.Message.MediaID)}
		}
	case c.ReportedUser.PhotoURL != nil:
		response.PhotoUrls = []string{*c.ReportedUser.PhotoURL}
	}
	return response
}

// Report is a row of reports.
type Report struct {
	CaseID     uuid.UUID
	ReporterID uuid.UUID
	Reason     string
	CreatedAt  time.Time
}

// Suspension is a row of users whose suspended_at is set.
type Suspension struct {
	account.PublicUser
	SuspendedAt time.Time
}

// ToAPI returns the suspension's response.
func (s Suspension) ToAPI() api.Suspension {
	return api.Suspension{User: *s.PublicUser.ToAPI(), SuspendedAt: s.SuspendedAt}
}
