package testkit

import (
	"net/http"

	"firnline/internal/api"
)

// NewGuideProfileBody returns a valid guide profile: alpinism from Zermatt, at CHF 700.
func NewGuideProfileBody(overrides ...JSON) JSON {
	return mergeJSON(JSON{
		"bio": "Twelve years in the Valais.", "specialties": []string{"alpinism"}, "languages": []string{"de", "en"},
		"dayRateCents": 70000, "currency": "CHF", "areaName": "Zermatt", "lat": 46.02, "lng": 7.75, "radiusKm": 80,
	}, overrides)
}

// ApplyAsGuide submits an application with a new certificate.
func (c *Client) ApplyAsGuide(profileOverrides ...JSON) api.GuideApplication {
	c.server.t.Helper()
	certificate := Decode[api.Media](c.UploadFile(api.MediaPurposeCertificate, PDF), http.StatusCreated)
	body := JSON{"profile": NewGuideProfileBody(profileOverrides...), "certificateId": certificate.ID}
	return Decode[api.GuideApplication](c.Put("/me/guide-application", body), http.StatusOK)
}

// ReviewGuide sends a moderator's decision on the current application of applicant.
func (c *Client) ReviewGuide(applicant *Client, decision api.GuideDecision) *Response {
	c.server.t.Helper()
	application := Decode[api.OwnGuideApplication](applicant.Get("/me/guide-application"), http.StatusOK).Application
	body := JSON{"decision": decision, "reason": "The scan is unreadable.", "submittedAt": application.SubmittedAt}
	return c.Post("/guide-applications/"+applicant.ID.String()+"/review", body)
}

// SignUpGuide creates a verified guide.
func (s *Server) SignUpGuide(profileOverrides ...JSON) *Client {
	s.t.Helper()
	guide := s.SignUp()
	guide.ApplyAsGuide(profileOverrides...)
	s.SignUpWithRole(api.RoleModerator).ReviewGuide(guide, api.GuideDecisionVerify).RequireStatus(http.StatusOK)
	return guide
}
