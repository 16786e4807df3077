package participation_test

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/dev/testkit"
	"firnline/internal/app"
	"firnline/internal/mail"
)

const (
	deliveryTimeout = 30 * time.Second
	pollInterval    = 20 * time.Millisecond
)

func TestCancellationDuringRedisOutageIsMailedAfterIt(t *testing.T) {
	t.Parallel()
	var isRedisUp atomic.Bool
	p := newPartyOn(testkit.NewServer(t, testkit.WithWorker, withRedisSwitch(t, &isRedisUp)))
	p.server.AddParticipant(p.outing.ID, p.jonas)
	p.lena.Post(p.path+"/cancel", nil).RequireStatus(http.StatusOK)
	require.Empty(t, p.server.Mailbox.GetMessages(p.jonas.Email))

	isRedisUp.Store(true)

	assert.Eventually(t, func() bool { return len(p.server.Mailbox.GetMessages(p.jonas.Email)) == 1 }, deliveryTimeout, pollInterval)
}

func TestCancellationDuringSMTPOutageIsMailedAfterIt(t *testing.T) {
	t.Parallel()
	backend := &smtpBackend{messages: make(chan string, 10)}
	p := newPartyOn(testkit.NewServer(t, withSMTPServer(t, backend)))
	p.server.AddParticipant(p.outing.ID, p.jonas)
	p.lena.Post(p.path+"/cancel", nil).RequireStatus(http.StatusOK)
	p.server.RunJobs()
	require.Empty(t, backend.messages)

	backend.isUp.Store(true)
	p.server.Clock.Advance(time.Minute)
	p.server.RunJobs()

	require.Len(t, backend.messages, 1)
	message := <-backend.messages
	assert.Contains(t, message, p.jonas.Email)
	assert.Contains(t, message, "Lena cancelled")
}

// withRedisSwitch gives the server a Redis client that cannot connect until isUp is set.
func withRedisSwitch(t *testing.T, isUp *atomic.Bool) testkit.Option {
	return func(_ *app.Config, dependencies *app.Dependencies) {
		options := dependencies.Redis.Options()
		client := redis.NewClient(&redis.Options{
			Addr: options.Addr, Username: options.Username, Password: options.Password, DB: options.DB,
			Dialer: func(ctx context.Context, network, address string) (net.Conn, error) {
				if !isUp.Load() {
					return nil, errors.New("connection refused")
				}
				return options.Dialer(ctx, network, address)
			},
		})
		t.Cleanup(func() { assert.NoError(t, client.Close()) })
		dependencies.Redis = client
	}
}

// withSMTPServer sends the server's mail to backend, over SMTP on loopback.
func withSMTPServer(t *testing.T, backend smtp.Backend) testkit.Option {
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	smtpServer := smtp.NewServer(backend)
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, smtpServer.Close()) })
	host, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)

	return func(_ *app.Config, dependencies *app.Dependencies) {
		sender, err := mail.NewSMTPSender(mail.SMTPConfig{Host: host, Port: port, From: "mail@firnline.test"}, dependencies.Clock)
		require.NoError(t, err)
		dependencies.MailSender = sender
	}
}

// smtpBackend answers 421 until isUp is set. It is its own session.
type smtpBackend struct {
	isUp     atomic.Bool
	messages chan string
}

func (b *smtpBackend) NewSession(*smtp.Conn) (smtp.Session, error) {
	if !b.isUp.Load() {
		return nil, &smtp.SMTPError{Code: 421, Message: "service not available"}
	}
	return b, nil
}

func (b *smtpBackend) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	b.messages <- string(content)
	return err
}

func (*smtpBackend) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpBackend) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*smtpBackend) Logout() error                        { return nil }
func (*smtpBackend) Reset()                               {}
