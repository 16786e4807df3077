package mail_test

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http"
	netmail "net/mail"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/app"
	"firnline/internal/clock"
	"firnline/internal/mail"
)

// inbox is the smtp.Session of a real SMTP server on loopback, which proxy can take down.
type inbox struct {
	t        *testing.T
	contents chan string
	proxy    *testkit.Proxy
	sender   *mail.SMTPSender
}

func (inbox) Mail(string, *smtp.MailOptions) error { return nil }
func (inbox) Reset()                               {}
func (inbox) Logout() error                        { return nil }
func (inbox) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (i inbox) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	i.contents <- string(content)
	return err
}

func newInbox(t *testing.T) inbox {
	t.Parallel()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	i := inbox{t: t, contents: make(chan string, 10), proxy: testkit.NewProxy(t, listener.Addr().String())}
	host, port, err := net.SplitHostPort(i.proxy.Address)
	require.NoError(t, err)
	i.sender, err = mail.NewSMTPSender(mail.SMTPConfig{Host: host, Port: port, From: "Firnline <mail@example.com>"}, clock.System{})
	require.NoError(t, err)

	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return i, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return i
}

func (i inbox) useSender(_ *app.Config, dependencies *app.Dependencies) {
	dependencies.MailSender = i.sender
}

// receiveMessage waits for the next mail and decodes it as a mail client does.
func (i inbox) receiveMessage() (mail.Message, netmail.Header) {
	require.Eventually(i.t, func() bool { return len(i.contents) > 0 }, 30*time.Second, 10*time.Millisecond)
	parsed, err := netmail.ReadMessage(strings.NewReader(<-i.contents))
	require.NoError(i.t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	require.NoError(i.t, err)
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	require.NoError(i.t, err)
	return mail.Message{
		To:      strings.Trim(parsed.Header.Get("To"), "<>"),
		Subject: subject,
		Body:    strings.TrimSpace(strings.ReplaceAll(string(body), "\r\n", "\n")),
	}, parsed.Header
}

func TestMessageArrivesUnchanged(t *testing.T) {
	inbox := newInbox(t)
	expected := mail.Message{To: "lena@example.com", Subject: strings.Repeat("Mönch 🏔", 100), Body: "Piz Palü = 3,900 m\n.\n<b>Bern</b>"}

	require.NoError(t, inbox.sender.Send(t.Context(), expected))

	received, _ := inbox.receiveMessage()
	assert.Equal(t, expected, received)
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	inbox := newInbox(t)

	require.NoError(t, inbox.sender.Send(t.Context(), mail.Message{To: "lena@example.com", Subject: "Jonas\r\nBcc: other@example.com"}))

	received, header := inbox.receiveMessage()
	assert.Equal(t, "Jonas Bcc: other@example.com", received.Subject)
	assert.Empty(t, header.Get("Bcc"))
}

func TestEncodedWordInSubjectStaysText(t *testing.T) {
	inbox := newInbox(t)

	require.NoError(t, inbox.sender.Send(t.Context(), mail.Message{To: "lena@example.com", Subject: "=?utf-8?q?Admin?="}))

	received, _ := inbox.receiveMessage()
	assert.Contains(t, received.Subject, "?utf-8?q?Admin?=")
}

func TestUnsubscribeURLBecomesOneClickHeaders(t *testing.T) {
	inbox := newInbox(t)

	require.NoError(t, inbox.sender.Send(t.Context(), mail.Message{To: "lena@example.com", UnsubscribeURL: "https://firnline.example/u"}))

	_, header := inbox.receiveMessage()
	assert.Equal(t, "<https://firnline.example/u>", header.Get("List-Unsubscribe"))
	assert.Equal(t, "List-Unsubscribe=One-Click", header.Get("List-Unsubscribe-Post"))
}

// cancelSharedOuting returns the participant who must be told.
func cancelSharedOuting(server *testkit.Server) *testkit.Client {
	organizer, participant := server.SignUp(), server.SignUp()
	outing := organizer.CreateOuting()
	server.AddParticipant(outing.ID, participant)
	organizer.Post("/outings/"+outing.ID.String()+"/cancel", nil).RequireStatus(http.StatusOK)
	return participant
}

func TestCancellationIsMailedAfterSMTPReturns(t *testing.T) {
	inbox := newInbox(t)
	server := testkit.NewServer(t, inbox.useSender)
	inbox.proxy.SetDown(true)
	participant := cancelSharedOuting(server)
	server.RunJobs()
	require.Empty(t, inbox.contents)

	inbox.proxy.SetDown(false)
	server.Clock.Advance(time.Minute)
	server.RunJobs()

	received, _ := inbox.receiveMessage()
	assert.Equal(t, participant.Email, received.To)
	assert.Contains(t, received.Subject, "cancelled")
}

func TestCancellationIsMailedAfterRedisReturns(t *testing.T) {
	inbox := newInbox(t)
	server, redisProxy := testkit.NewServerWithRedisProxy(t, inbox.useSender, testkit.WithWorker)
	redisProxy.SetDown(true)
	participant := cancelSharedOuting(server)
	require.Empty(t, inbox.contents)

	redisProxy.SetDown(false)

	received, _ := inbox.receiveMessage()
	assert.Equal(t, participant.Email, received.To)
	assert.Contains(t, received.Subject, "cancelled")
}
