// Package crossfeature_test checks the rules that hold for every operation, table or dependency.
package crossfeature_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/account"
	"firnline/internal/api"
	"firnline/internal/geocode"
)

const (
	ownerName = "Lena Zurbriggen"
	// privateText is in every text that the owner wrote and that an unrelated climber may not read.
	privateText = "key under the doormat"
	// publicText is in the owner's posts and comments.
	publicText  = "cornice on the ridge"
	latitude    = 46.53
	longitude   = 7.96
	bookingDate = "2027-07-20"
)

// fixture is an owner who has every kind of record. Of several records of a kind, it holds the latest.
type fixture struct {
	t         *testing.T
	server    *testkit.Server
	owner     *testkit.Client
	moderator *testkit.Client
	// partner is a guide, and a participant of outing.
	partner *testkit.Client
	// client has paid for a booking with the owner.
	client *testkit.Client

	summit    api.Summit
	item      api.GearItem
	kit       api.Kit
	outing    api.Outing
	booking   api.Booking
	post      api.Post
	comment   api.Comment
	thread    api.Thread
	chatPhoto api.Media
}

func newFixture(t *testing.T, server *testkit.Server) *fixture {
	t.Helper()
	// This keeps the race detector's slow load of the gazetteer outside a request's timeout.
	_, err := geocode.Locate(geocode.Position{})
	require.NoError(t, err)
	f := &fixture{t: t, server: server, moderator: server.SignUpWithRole(api.RoleModerator)}
	f.owner = server.SignUp(testkit.JSON{"displayName": ownerName})
	f.addSummit()
	f.addAccountRecords()
	f.client = server.SignUp()
	payBooking(f.client, f.owner, requestBooking(f.client, f.owner, f.summit.ID))
	outing := f.owner.CreateOuting(testkit.JSON{"summitId": f.summit.ID, "routeName": privateText, "meetingPoint": privateText, "notes": privateText, "maxParticipants": 20})
	f.outing = testkit.Decode[api.Outing](f.owner.Put("/outings/"+outing.ID.String()+"/invitation", nil), http.StatusOK)
	f.post = f.owner.CreatePost(testkit.JSON{"summitId": f.summit.ID, "caption": publicText})
	f.owner.Put("/outings/"+f.outing.ID.String()+"/safety-plan", f.newSafetyPlanBody()).RequireStatus(http.StatusOK)
	f.owner.Put("/outings/"+f.outing.ID.String()+"/shared-lists/checklist", newSharedListBody()).RequireStatus(http.StatusOK)
	f.addListRows()
	return f
}

func (f *fixture) newSafetyPlanBody() testkit.JSON {
	return testkit.JSON{"contactName": privateText, "contactEmail": "sam@example.com", "alarmAt": f.outing.StartAt.Add(10 * time.Hour), "note": privateText}
}

func newSharedListBody() testkit.JSON {
	rows := []testkit.JSON{{"text": privateText, "figure": "600 g"}}
	return testkit.JSON{"title": "Gear for Jungfrau", "subtitle": "", "total": "600 g", "summary": "", "rows": rows}
}

func newSummitBody() testkit.JSON {
	return testkit.JSON{
		"id": uuid.New(), "name": "Jungfrau", "altitudeM": 4158, "difficulty": "PD", "lat": latitude, "lng": longitude,
		"region": "Bernese Alps", "routeType": "mountaineering", "timeZone": "Europe/Zurich",
	}
}

// addSummit makes the owner a moderator for one request.
func (f *fixture) addSummit() {
	require.NoError(f.t, account.SetRole(f.server.DB, f.owner.ID, api.RoleModerator))
	f.summit = testkit.Decode[api.Summit](f.owner.Post("/summits", newSummitBody()), http.StatusCreated)
	require.NoError(f.t, account.SetRole(f.server.DB, f.owner.ID, api.RoleClimber))
}

func (f *fixture) addAccountRecords() {
	f.owner.Patch("/me", testkit.JSON{"homeLat": latitude, "homeLng": longitude, "homeName": privateText}).RequireStatus(http.StatusOK)
	f.owner.Put("/me/photo", testkit.JSON{"mediaId": f.owner.UploadPhoto(api.MediaPurposeProfile).ID}).RequireStatus(http.StatusOK)
	f.owner.Put("/me/mail-settings/team_gear", testkit.JSON{"isEnabled": false}).RequireStatus(http.StatusOK)
	f.owner.ApplyAsGuide()
	f.moderator.ReviewGuide(f.owner, api.GuideDecisionVerify).RequireStatus(http.StatusOK)
	f.owner.Post("/auth/password-reset", testkit.JSON{"email": f.owner.Email}).RequireStatus(http.StatusNoContent)
	// A verification code that was never used.
	require.NoError(f.t, f.server.DB.Exec("INSERT INTO email_verifications VALUES (?, '', 0, ?)", f.owner.ID, testkit.StartTime).Error)
	require.NotEmpty(f.t, f.owner.GetMail())
}

// addListRows lengthens every list, with rows that refer to a new partner and a new summit.
func (f *fixture) addListRows() {
	f.partner = f.server.SignUpGuide()
	summitID := f.server.CreateSummit().ID
	f.addProposedSummit()
	f.addOutingRows(summitID)
	f.addGearRows()
	f.addChatRows()
	f.addFeedRows(summitID)
	f.addModerationRows()
	f.booking = requestBooking(f.owner, f.partner, summitID)
	f.owner.Post("/assistant", testkit.JSON{"text": "How do I fit crampons? " + privateText}).RequireStatus(http.StatusOK)
}

func (f *fixture) addProposedSummit() {
	personalSummit := f.owner.CreatePersonalSummit(testkit.JSON{"name": privateText})
	f.owner.Patch("/summits/"+personalSummit.ID.String(), testkit.JSON{"isProposed": true}).RequireStatus(http.StatusOK)
}

func (f *fixture) addOutingRows(summitID uuid.UUID) {
	f.partner.Post("/invitations/redeem", testkit.JSON{"code": f.outing.InvitationCode}).RequireStatus(http.StatusOK)
	acceptParticipant(f.owner, f.outing, f.partner)
	dismissal := testkit.JSON{"essentialIds": []string{"rope"}, "isDismissed": true}
	f.owner.Patch("/outings/"+f.outing.ID.String()+"/suggestions", dismissal).RequireStatus(http.StatusNoContent)

	partnerOuting := f.partner.CreateOuting(testkit.JSON{"summitId": summitID, "visibility": "open"})
	f.owner.Post("/outings/"+partnerOuting.ID.String()+"/participations", nil).RequireStatus(http.StatusCreated)
	acceptParticipant(f.partner, partnerOuting, f.owner)

	f.owner.CreateOuting(testkit.JSON{"summitId": f.summit.ID, "visibility": "open", "meetingPoint": privateText, "notes": privateText})
}

func (f *fixture) addGearRows() {
	events := []testkit.JSON{{"id": uuid.New(), "kind": "repair", "occurredOn": "2024-06-15", "note": privateText}}
	f.item = f.owner.CreateGearItem(testkit.JSON{"name": privateText, "notes": privateText, "events": events})
	kitBody := testkit.JSON{"id": uuid.New(), "name": privateText, "entries": []testkit.JSON{{"gearItemId": f.item.ID, "quantity": 1}}}
	f.kit = testkit.Decode[api.Kit](f.owner.Post("/kits", kitBody), http.StatusCreated)
	f.addTeamEntry(f.owner, f.item, f.partner)
	f.addTeamEntry(f.partner, f.partner.CreateGearItem(), f.owner)
	f.addGuestRows()
	f.addCompletedOuting()
}

func (f *fixture) addGuestRows() {
	path, guestID := "/outings/"+f.outing.ID.String(), uuid.New()
	f.owner.Put(path+"/guests/"+guestID.String(), testkit.JSON{"name": privateText}).RequireStatus(http.StatusOK)
	entry := testkit.NewGuestEntryBody(guestID, testkit.JSON{"name": privateText, "carrierId": f.owner.ID})
	f.owner.Put(path+"/guest-gear/"+uuid.NewString(), entry).RequireStatus(http.StatusNoContent)
	requiredGear := testkit.NewRequiredGearBody(testkit.JSON{"gearType": "helmet", "quantity": 1})
	f.owner.Patch(path+"/required-gear", requiredGear).RequireStatus(http.StatusNoContent)
}

func (f *fixture) addCompletedOuting() {
	outing := f.owner.CreateOuting(testkit.JSON{"summitId": f.summit.ID, "startAt": f.server.Clock.Now().Add(time.Second)})
	f.server.AddParticipant(outing.ID, f.partner)
	path := "/outings/" + outing.ID.String()
	f.owner.Put(path+"/gear/"+f.item.ID.String(), testkit.JSON{"quantity": 1, "packed": true}).RequireStatus(http.StatusOK)
	f.server.Clock.Advance(time.Second)
	f.owner.Post(path+"/complete", nil).RequireStatus(http.StatusOK)
}

func (f *fixture) addTeamEntry(itemOwner *testkit.Client, item api.GearItem, carrier *testkit.Client) {
	entry := testkit.JSON{"quantity": 1, "packed": false, "isTeam": true, "carrierId": carrier.ID}
	itemOwner.Put("/outings/"+f.outing.ID.String()+"/gear/"+item.ID.String(), entry).RequireStatus(http.StatusOK)
}

func (f *fixture) addChatRows() {
	f.thread = testkit.Decode[api.Thread](f.owner.Post("/threads", testkit.JSON{"userId": f.partner.ID}), http.StatusOK)
	f.chatPhoto = f.owner.UploadPhoto(api.MediaPurposeChat)
	f.sendFrame(f.owner, "message", testkit.JSON{"id": uuid.New(), "threadId": f.thread.ID, "body": privateText, "mediaUrl": f.chatPhoto.URL})
	f.sendFrame(f.partner, "message", testkit.JSON{"id": uuid.New(), "threadId": f.outing.ID, "body": "See you at six."})
	f.sendFrame(f.owner, "read", testkit.JSON{"threadId": f.outing.ID, "sequence": 1})
}

func (f *fixture) sendFrame(sender *testkit.Client, frameType string, data testkit.JSON) {
	socket := sender.OpenSocket()
	testkit.DecodeFrame[any](f.t, socket.Request(frameType, data), frameType+"_ack")
	require.NoError(f.t, socket.Close())
}

func (f *fixture) addFeedRows(summitID uuid.UUID) {
	f.partner.CreateComment(f.post.ID)
	partnerPost := f.partner.CreatePost(testkit.JSON{"summitId": summitID})
	f.owner.LikePost(partnerPost.ID)
	response := f.owner.Post("/posts/"+partnerPost.ID.String()+"/comments", testkit.JSON{"id": uuid.New(), "body": publicText})
	f.comment = testkit.Decode[api.CommentResult](response, http.StatusCreated).Comment
	f.owner.Report(api.ReportTargetTypePost, partnerPost.ID).RequireStatus(http.StatusNoContent)
}

func (f *fixture) addModerationRows() {
	f.owner.BlockUser(f.server.SignUp().ID)
	f.partner.Report(api.ReportTargetTypeUser, f.owner.ID).RequireStatus(http.StatusNoContent)
	spammer := f.server.SignUp()
	f.partner.Report(api.ReportTargetTypeUser, spammer.ID).RequireStatus(http.StatusNoContent)
	resolutionPath := "/moderation/reports/" + f.findReportCaseID(spammer.ID).String() + "/resolution"
	f.moderator.Post(resolutionPath, testkit.JSON{"action": "suspend"}).RequireStatus(http.StatusNoContent)
}

func (f *fixture) findReportCaseID(targetID uuid.UUID) uuid.UUID {
	var caseID uuid.UUID
	require.NoError(f.t, f.server.DB.Raw("SELECT id FROM report_cases WHERE target_id = ?", targetID).Row().Scan(&caseID))
	return caseID
}

func acceptParticipant(organizer *testkit.Client, outing api.Outing, participant *testkit.Client) {
	path := "/outings/" + outing.ID.String() + "/participations/" + participant.ID.String()
	organizer.Patch(path, testkit.JSON{"status": "accepted"}).RequireStatus(http.StatusOK)
}

// requestBooking places a hold. The message is privateText if client is the owner.
func requestBooking(client, guide *testkit.Client, summitID uuid.UUID) api.Booking {
	body := testkit.JSON{"id": uuid.New(), "guideId": guide.ID, "summitId": summitID, "date": bookingDate, "partySize": 2}
	if client.DisplayName == ownerName {
		body["message"] = privateText
	}
	draft := testkit.Decode[api.Booking](client.Post("/bookings", body), http.StatusCreated)
	response := client.Post("/bookings/"+draft.ID.String()+"/authorize", testkit.JSON{"cardToken": fakes.CardApprove})
	return testkit.Decode[api.Booking](response, http.StatusOK)
}

func payBooking(client, guide *testkit.Client, booking api.Booking) {
	guide.Post("/bookings/"+booking.ID.String()+"/accept", nil).RequireStatus(http.StatusOK)
	client.Post("/bookings/"+booking.ID.String()+"/capture", nil).RequireStatus(http.StatusOK)
}

func listTables(t *testing.T, server *testkit.Server) []string {
	var tables []string
	require.NoError(t, server.DB.Table("pg_tables").Where("schemaname = current_schema()").Pluck("tablename", &tables).Error)
	return tables
}
