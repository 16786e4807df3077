package testkit

import (
	"strings"

	"github.com/stretchr/testify/require"

	"firnline/internal/api"
	"firnline/internal/app"
	"firnline/internal/mail"
	"firnline/internal/notifications"
)

// WithWorker runs jobs in the background through Redis. Without it they wait for RunJobs.
func WithWorker(config *app.Config, _ *app.Dependencies) {
	config.RunsWorker = true
}

// RunJobs runs all recurring work and then the due jobs, and returns when they are done.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.Jobs.RunAll(s.t.Context()))
}

// GetMail runs the due jobs and returns all mail to the client, oldest first.
func (c *Client) GetMail() []mail.Message {
	t := c.server.t
	t.Helper()
	require.NoError(t, c.server.App.Jobs.RunDueJobs(t.Context()))
	return c.server.Mailbox.GetMessages(c.Email)
}

// GetMailSubjects returns the subjects of GetMail, without the prefix of notification mail.
func (c *Client) GetMailSubjects() []string {
	return api.MapSlice(c.GetMail(), func(message mail.Message) string {
		return strings.TrimPrefix(message.Subject, notifications.SubjectPrefix)
	})
}
