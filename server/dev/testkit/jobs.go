package testkit

import (
	"github.com/stretchr/testify/require"

	"firnline/internal/app"
	"firnline/internal/mail"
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
