package crossfeature_test

import (
	"net/http"
	"time"

	"github.com/google/uuid"

	"firnline/dev/fakes"
	"firnline/dev/testkit"
	"firnline/internal/api"
)

// request is a valid call of one operation on the owner's records. Creates repeat the owner's ids.
type request struct {
	// unrelatedStatus is the answer to a signed-in climber who has no relation to the owner.
	unrelatedStatus int
	// parameters holds the path and query parameters by name.
	parameters testkit.JSON
	body       testkit.JSON
}

// declareRequests returns a request for each operationId of the contract.
func (f *fixture) declareRequests() map[string]request {
	const ok, created, noContent = http.StatusOK, http.StatusCreated, http.StatusNoContent
	const forbidden, notFound, invalid = http.StatusForbidden, http.StatusNotFound, http.StatusUnprocessableEntity
	type JSON = testkit.JSON
	owner, summit, outing := JSON{"id": f.owner.ID}, JSON{"id": f.summit.ID}, JSON{"id": f.outing.ID}
	item, kit, post, booking := JSON{"id": f.item.ID}, JSON{"id": f.kit.ID}, JSON{"id": f.post.ID}, JSON{"id": f.booking.ID}
	entry := JSON{"id": f.outing.ID, "gearItemId": f.item.ID}
	entries := []JSON{{"gearItemId": f.item.ID, "quantity": 1}}
	position := JSON{"lat": latitude, "lng": longitude}
	box := JSON{"south": latitude - 1, "west": longitude - 1, "north": latitude + 1, "east": longitude + 1}
	certificate := testkit.Decode[api.Media](f.owner.UploadFile(api.MediaPurposeCertificate, testkit.PDF), created)
	notifications := testkit.Decode[api.NotificationPage](f.owner.Get("/notifications"), ok).Items

	return map[string]request{
		"getHealth":            {ok, nil, nil},
		"signUp":               {http.StatusConflict, nil, testkit.NewSignUpBody(JSON{"email": f.owner.Email})},
		"logIn":                {http.StatusUnauthorized, nil, JSON{"email": f.owner.Email, "password": wrongPassword}},
		"logOut":               {noContent, nil, nil},
		"requestPasswordReset": {noContent, nil, JSON{"email": f.owner.Email}},
		"confirmPasswordReset": {invalid, nil, JSON{"email": f.owner.Email, "code": "1", "password": wrongPassword}},
		"getMe":                {ok, nil, nil},
		"updateMe":             {ok, nil, JSON{"homeLat": latitude, "homeLng": longitude}},
		"exportMyData":         {ok, nil, nil},
		"deleteMe":             {invalid, nil, JSON{"password": wrongPassword}},
		"changePassword":       {invalid, nil, JSON{"currentPassword": wrongPassword, "newPassword": testkit.Password}},
		"setProfilePhoto":      {invalid, nil, JSON{"mediaId": f.owner.UploadPhoto(api.MediaPurposeProfile).ID}},
		"getClimberProfile":    {ok, owner, nil},

		"changeEmail":              {invalid, nil, JSON{"email": f.owner.Email, "password": wrongPassword}},
		"requestEmailVerification": {noContent, nil, nil},
		"confirmEmailVerification": {ok, nil, JSON{"code": "1"}},

		"findChangedResources": {ok, nil, JSON{"etags": JSON{"/me": "old"}}},

		"listGearChanges": {ok, nil, nil},
		"listGearItems":   {ok, nil, nil},
		"createGearItem":  {notFound, nil, testkit.NewGearItemBody(item)},
		"createGearItems": {notFound, nil, JSON{"items": []JSON{testkit.NewGearItemBody(item)}}},
		"getGearItem":     {notFound, item, nil},
		"updateGearItem":  {notFound, item, JSON{"weightG": 1}},
		"updateGearItems": {notFound, nil, JSON{"updates": []JSON{{"id": item["id"], "changes": JSON{"weightG": 1}, "events": []JSON{{"id": uuid.New(), "kind": "fall", "occurredOn": "2024-06-15"}}}}}},
		"deleteGearItem":  {notFound, item, nil},
		"deleteGearItems": {notFound, nil, JSON{"ids": []uuid.UUID{f.item.ID}}},
		"revertGearItems": {notFound, nil, JSON{"reverts": []JSON{{"id": f.item.ID, "patches": []JSON{{"expected": JSON{}, "changes": JSON{"weightG": 1}}}, "deletedEventIds": []uuid.UUID{}}}}},
		"addGearEvent":    {notFound, item, JSON{"id": uuid.New(), "kind": "fall", "occurredOn": "2024-06-15"}},
		"deleteGearEvent": {notFound, JSON{"id": f.item.ID, "eventId": uuid.New()}, nil},
		"listGearOutings": {ok, nil, nil},
		"listKits":        {ok, nil, nil},
		"createKit":       {notFound, nil, JSON{"id": f.kit.ID, "name": "Glacier", "entries": entries}},
		"updateKit":       {notFound, kit, JSON{"changedEntries": entries}},
		"deleteKit":       {notFound, kit, nil},

		"getChecklist":              {notFound, outing, nil},
		"addChecklistEntries":       {notFound, outing, JSON{"entries": entries}},
		"updateChecklist":           {notFound, outing, JSON{"packed": true}},
		"updatePacking":             {notFound, outing, JSON{"packedIds": []uuid.UUID{f.item.ID}, "unpackedIds": []uuid.UUID{}}},
		"putChecklistEntry":         {notFound, entry, JSON{"quantity": 1, "packed": true}},
		"updateChecklistEntry":      {notFound, entry, JSON{"packed": true}},
		"deleteChecklistEntry":      {notFound, entry, nil},
		"deleteChecklistEntries":    {notFound, outing, JSON{"ids": []uuid.UUID{f.item.ID}}},
		"updateSuggestions":         {notFound, outing, JSON{"essentialIds": []string{"helmet"}, "isDismissed": true}},
		"updateDebrief":             {notFound, outing, JSON{"entries": []JSON{{"gearItemId": f.item.ID, "outcome": "unused"}}}},
		"putGuestEntry":             {notFound, entry, testkit.NewGuestEntryBody(uuid.New())},
		"updateGuestEntry":          {notFound, entry, JSON{"name": privateText}},
		"deleteGuestEntry":          {notFound, entry, nil},
		"updateRequiredGear":        {notFound, outing, JSON{"changedItems": []JSON{{"gearType": "helmet", "quantity": 1}}, "removedGearTypes": []string{"rope"}}},
		"sendRequiredGearReminders": {notFound, outing, nil},
		"getTeamGear":               {notFound, outing, nil},

		"listOutings":         {ok, nil, nil},
		"createOuting":        {notFound, nil, f.server.NewOutingBody(outing, JSON{"summitId": f.summit.ID})},
		"getOuting":           {notFound, outing, nil},
		"updateOuting":        {notFound, outing, JSON{"startAt": f.outing.StartAt.Add(time.Hour)}},
		"cancelOuting":        {notFound, outing, nil},
		"completeOuting":      {notFound, outing, nil},
		"updateOutingResult":  {notFound, outing, JSON{"conditionsNote": privateText}},
		"createParticipation": {notFound, outing, nil},
		"updateParticipation": {notFound, JSON{"id": f.outing.ID, "userId": f.partner.ID}, JSON{"status": "accepted"}},
		"putGuest":            {notFound, JSON{"id": f.outing.ID, "guestId": uuid.New()}, JSON{"name": privateText}},
		"deleteGuest":         {notFound, JSON{"id": f.outing.ID, "guestId": uuid.New()}, nil},
		"listPastPartners":    {ok, nil, nil},
		"createInvitation":    {notFound, outing, nil},
		"revokeInvitation":    {notFound, outing, nil},
		"redeemInvitation":    {invalid, nil, JSON{"code": "AAAAA-AAAAA"}},
		"listSummitOutings":   {ok, summit, nil},

		"listSafetyPlans":    {ok, nil, nil},
		"saveSafetyPlan":     {notFound, outing, f.newSafetyPlanBody()},
		"updateSafetyPlan":   {notFound, outing, JSON{"note": privateText}},
		"extendSafetyPlan":   {notFound, outing, JSON{"alarmAt": f.outing.StartAt.Add(12 * time.Hour)}},
		"removeSafetyPlan":   {notFound, outing, nil},
		"createCheckIn":      {notFound, outing, JSON{"coversParty": true}},
		"listSharedLists":    {notFound, outing, nil},
		"shareList":          {notFound, JSON{"id": f.outing.ID, "kind": "checklist"}, newSharedListBody()},
		"revokeSharedList":   {notFound, JSON{"id": f.outing.ID, "kind": "checklist"}, nil},
		"exportOutingEvent":  {notFound, outing, nil},
		"exportBookingEvent": {notFound, booking, nil},

		"listSummits":              {ok, nil, nil},
		"createSummit":             {created, nil, newSummitBody()},
		"getSummit":                {ok, summit, nil},
		"updateSummit":             {forbidden, summit, JSON{"altitudeM": 4159}},
		"deleteSummit":             {forbidden, summit, nil},
		"listPersonalSummits":      {ok, nil, nil},
		"listSummitProposals":      {forbidden, nil, nil},
		"decideSummitProposal":     {forbidden, summit, JSON{"action": "adopt"}},
		"listViewportSummits":      {ok, box, nil},
		"getCatalogCenter":         {ok, nil, nil},
		"getNearbyPlaceAndSummits": {ok, position, nil},
		"searchPlaces":             {ok, JSON{"q": "Zermatt"}, nil},

		"listThreads":            {ok, nil, nil},
		"openDirectThread":       {ok, nil, JSON{"userId": f.partner.ID}},
		"updateThreadMembership": {notFound, JSON{"id": f.thread.ID}, JSON{"isMuted": true}},
		"getThread":              {notFound, JSON{"id": f.thread.ID}, nil},
		"listMessages":           {notFound, outing, nil},
		"listNotifications":      {ok, nil, nil},
		"markNotificationsRead":  {noContent, nil, JSON{"throughId": notifications[0].ID}},
		"getMailSettings":        {ok, nil, nil},
		"setMailSetting":         {ok, JSON{"category": "comments"}, JSON{"isEnabled": false}},

		"uploadMedia":   {invalid, JSON{"purpose": "post"}, nil},
		"downloadMedia": {notFound, JSON{"id": f.chatPhoto.ID}, nil},
		"listPosts":     {ok, nil, nil},
		"createPost":    {notFound, nil, f.owner.NewPostBody(post, JSON{"summitId": f.summit.ID})},
		"getPost":       {ok, post, nil},
		"deletePost":    {notFound, post, nil},
		"setPostLike":   {ok, post, JSON{"isLiked": true}},
		"listComments":  {ok, post, nil},
		"createComment": {notFound, post, JSON{"id": f.comment.ID, "body": "Well done!"}},
		"deleteComment": {notFound, JSON{"id": f.comment.ID}, nil},

		"listBlockedUsers":   {ok, nil, nil},
		"blockUser":          {noContent, JSON{"id": f.client.ID}, nil},
		"getBlockExceptions": {ok, JSON{"id": f.partner.ID}, nil},
		"unblockUser":        {noContent, JSON{"id": f.client.ID}, nil},
		"createReport":       {noContent, nil, JSON{"targetType": "user", "targetId": f.partner.ID, "reason": "Spam"}},
		"listReportCases":    {forbidden, nil, nil},
		"resolveReportCase":  {forbidden, JSON{"id": f.findReportCaseID(f.owner.ID)}, JSON{"action": "dismiss"}},
		"listSuspensions":    {forbidden, nil, nil},
		"liftSuspension":     {forbidden, owner, nil},

		"listGuides":             {ok, position, nil},
		"getGuide":               {ok, owner, nil},
		"listUnavailableDays":    {ok, owner, nil},
		"listBlockedDays":        {ok, nil, nil},
		"setDayBlocked":          {notFound, nil, JSON{"date": "2027-08-01", "isBlocked": true}},
		"listGuidePins":          {ok, box, nil},
		"getOwnGuideApplication": {ok, nil, nil},
		"submitGuideApplication": {invalid, nil, JSON{"profile": testkit.NewGuideProfileBody(), "certificateId": certificate.ID}},
		"updateGuideProfile":     {notFound, nil, testkit.NewGuideProfileBody()},
		"listGuideApplications":  {forbidden, JSON{"status": "verified"}, nil},
		"getGuideApplication":    {forbidden, owner, nil},
		"reviewGuideApplication": {forbidden, owner, JSON{"decision": "verify", "submittedAt": testkit.StartTime}},

		"getPaymentAvailability": {ok, nil, nil},
		"listBookings":           {ok, nil, nil},
		"createBooking":          {notFound, nil, JSON{"id": f.booking.ID, "guideId": f.partner.ID, "summitId": f.summit.ID, "date": "2027-08-01", "partySize": 1}},
		"getBooking":             {notFound, booking, nil},
		"authorizeBooking":       {notFound, booking, JSON{"cardToken": fakes.CardApprove}},
		"captureBooking":         {notFound, booking, nil},
		"acceptBooking":          {notFound, booking, nil},
		"linkBookingOuting":      {notFound, booking, JSON{"outingId": f.outing.ID}},
		"declineBooking":         {notFound, booking, nil},
		"cancelBooking":          {notFound, booking, JSON{}},

		"askAssistant":         {ok, nil, JSON{"id": uuid.New(), "text": "How do I fit crampons?"}},
		"getAssistantQuota":    {ok, nil, nil},
		"listAssistantTurns":   {ok, nil, nil},
		"deleteAssistantTurns": {noContent, nil, nil},
	}
}
