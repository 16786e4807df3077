package mail

import (
	"fmt"
	"regexp"
	"slices"

	gomail "github.com/wneessen/go-mail"

	"firnline/internal/jobs"
)

var (
	// statusPattern finds the RFC 3463 status after a reply code, also from a server that does not announce them.
	statusPattern = regexp.MustCompile(`\b[45]\d\d\W+([45]\.[1-9]\.\d{1,3})\b`)

	// badRecipientStatuses mean an unknown, invalid, moved or disabled mailbox or domain.
	badRecipientStatuses = []string{"5.1.1", "5.1.2", "5.1.3", "5.1.6", "5.1.10", "5.2.1"}
	// badRecipientCodes mean the same in a reply that has no status.
	badRecipientCodes = []int{550, 551, 553}
)

// classifySendError drops the reply's text, which often quotes the recipient. Servers also report
// a denied relay, a missing login or a spent quota at RCPT. An operator can fix those, so they are retried.
func classifySendError(sendError *gomail.SendError) error {
	code, status := sendError.ErrorCode(), ""
	if match := statusPattern.FindStringSubmatch(sendError.Error()); match != nil {
		status = match[1]
	}
	isBadRecipient := slices.Contains(badRecipientStatuses, status) || (status == "" && slices.Contains(badRecipientCodes, code))
	if sendError.Reason == gomail.ErrSMTPRcptTo && isBadRecipient {
		return fmt.Errorf("%w: recipient rejected with code %d, status %q", jobs.ErrPermanent, code, status)
	}
	return fmt.Errorf("%s: code %d, status %q", sendError.Reason, code, status)
}
