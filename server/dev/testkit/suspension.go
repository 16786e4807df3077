package testkit

import (
	"net/http"

	"firnline/internal/api"
)

// SuspendUser has a new moderator report user and suspend them. The report queue must be empty.
func (s *Server) SuspendUser(user *Client) {
	moderator := s.SignUpWithRole(api.RoleModerator)
	moderator.Report(api.ReportTargetTypeUser, user.ID)
	reportCase := Decode[api.ReportCasePage](moderator.Get("/moderation/reports"), http.StatusOK).Items[0]
	moderator.Post("/moderation/reports/"+reportCase.ID.String()+"/resolution", JSON{"action": "suspend"}).RequireStatus(http.StatusNoContent)
}
