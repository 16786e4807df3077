package mail_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"firnline/internal/clock"
	"firnline/internal/jobs"
	"firnline/internal/mail"
)

const username, password = "firnline", "smtp secret"

var testMessage = mail.Message{To: "lena@example.com", Subject: "Mönch", Body: "Hello"}

// relayConfig describes an SMTP server on loopback. Its zero value offers neither TLS nor a login.
type relayConfig struct {
	offersSTARTTLS, usesImplicitTLS bool
	authMechanism                   string
	// onRecipient answers RCPT.
	onRecipient func() error
}

// delivery describes the session that carried a message.
type delivery struct {
	helloName, username string
	isEncrypted         bool
}

type relay struct {
	t          *testing.T
	address    string
	rootCAs    *x509.CertPool
	deliveries chan delivery
}

type relaySession struct {
	relayConfig
	connection *smtp.Conn
	username   string
	deliveries chan delivery
}

func (*relaySession) Mail(string, *smtp.MailOptions) error { return nil }
func (*relaySession) Reset()                               {}
func (*relaySession) Logout() error                        { return nil }
func (s *relaySession) AuthMechanisms() []string           { return []string{s.authMechanism} }

func (s *relaySession) Auth(mechanism string) (sasl.Server, error) {
	if mechanism != s.authMechanism {
		return nil, smtp.ErrAuthUnknownMechanism
	}
	if mechanism == sasl.Login {
		return &loginServer{session: s}, nil
	}
	return sasl.NewPlainServer(func(_, name, secret string) error { return s.authenticate(name, secret) }), nil
}

func (s *relaySession) authenticate(name, secret string) error {
	if secret != password {
		return smtp.ErrAuthFailed
	}
	s.username = name
	return nil
}

func (s *relaySession) Rcpt(string, *smtp.RcptOptions) error {
	if s.onRecipient == nil {
		return nil
	}
	return s.onRecipient()
}

func (s *relaySession) Data(reader io.Reader) error {
	_, isEncrypted := s.connection.TLSConnectionState()
	s.deliveries <- delivery{helloName: s.connection.Hostname(), username: s.username, isEncrypted: isEncrypted}
	_, err := io.Copy(io.Discard, reader)
	return err
}

// loginServer implements the LOGIN mechanism, which go-sasl has only as a client.
type loginServer struct {
	session *relaySession
	name    string
}

func (s *loginServer) Next(response []byte) ([]byte, bool, error) {
	switch {
	case len(response) == 0:
		return []byte("Username:"), false, nil
	case s.name == "":
		s.name = string(response)
		return []byte("Password:"), false, nil
	default:
		return nil, true, s.session.authenticate(s.name, string(response))
	}
}

func startRelay(t *testing.T, config relayConfig) relay {
	t.Parallel()
	// httptest supplies a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	r := relay{t: t, address: listener.Addr().String(), rootCAs: x509.NewCertPool(), deliveries: make(chan delivery, 1)}
	r.rootCAs.AddCert(certificateSource.Certificate())

	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &relaySession{relayConfig: config, connection: connection, deliveries: r.deliveries}, nil
	}))
	if config.offersSTARTTLS {
		server.TLSConfig = tlsConfig
	}
	if config.usesImplicitTLS {
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return r
}

// newSender returns a sender that logs in with secret, unless that is empty.
func (r relay) newSender(secret string) *mail.SMTPSender {
	host, port, err := net.SplitHostPort(r.address)
	require.NoError(r.t, err)
	config := mail.SMTPConfig{Host: host, Port: port, From: "Firnline <mail@firnline.example>"}
	if secret != "" {
		config.Username, config.Password = username, secret
	}
	sender, err := mail.NewSMTPSender(config, clock.System{})
	require.NoError(r.t, err)
	return sender
}

func (r relay) newRemoteSender(secret string) *mail.SMTPSender {
	sender := r.newSender(secret)
	sender.TreatAsRemote(r.rootCAs)
	return sender
}

func (r relay) deliverMessage(sender *mail.SMTPSender) delivery {
	require.NoError(r.t, sender.Send(r.t.Context(), testMessage))
	return <-r.deliveries
}

func requireRetryable(t *testing.T, err error) {
	t.Helper()
	require.Error(t, err)
	require.NotErrorIs(t, err, jobs.ErrPermanent)
}

func TestEHLONamesTheSendersDomain(t *testing.T) {
	relay := startRelay(t, relayConfig{})

	assert.Equal(t, "firnline.example", relay.deliverMessage(relay.newSender("")).helloName)
}

func TestLoginFollowsTLS(t *testing.T) {
	t.Parallel()
	for name, config := range map[string]relayConfig{
		"STARTTLS and PLAIN":     {offersSTARTTLS: true, authMechanism: sasl.Plain},
		"STARTTLS and LOGIN":     {offersSTARTTLS: true, authMechanism: sasl.Login},
		"implicit TLS and PLAIN": {usesImplicitTLS: true, authMechanism: sasl.Plain},
		"implicit TLS and LOGIN": {usesImplicitTLS: true, authMechanism: sasl.Login},
	} {
		t.Run(name, func(t *testing.T) {
			relay := startRelay(t, config)
			sender := relay.newRemoteSender(password)
			if config.usesImplicitTLS {
				sender.UseImplicitTLS()
			}

			assert.Equal(t, delivery{helloName: "firnline.example", username: username, isEncrypted: true}, relay.deliverMessage(sender))
		})
	}
}

func TestLoopbackServerGetsSTARTTLSWithAnyCertificate(t *testing.T) {
	relay := startRelay(t, relayConfig{offersSTARTTLS: true})

	assert.True(t, relay.deliverMessage(relay.newSender("")).isEncrypted)
}

func TestRemoteServerWithoutSTARTTLSGetsNothing(t *testing.T) {
	relay := startRelay(t, relayConfig{})

	requireRetryable(t, relay.newRemoteSender("").Send(t.Context(), testMessage))

	assert.Empty(t, relay.deliveries)
}

func TestRemoteServerWithUntrustedCertificateGetsNothing(t *testing.T) {
	relay := startRelay(t, relayConfig{offersSTARTTLS: true})
	sender := relay.newSender("")
	sender.TreatAsRemote(x509.NewCertPool())

	assert.ErrorContains(t, sender.Send(t.Context(), testMessage), "certificate")
}

func TestWrongSMTPPasswordIsRetried(t *testing.T) {
	relay := startRelay(t, relayConfig{offersSTARTTLS: true, authMechanism: sasl.Plain})

	requireRetryable(t, relay.newRemoteSender("wrong").Send(t.Context(), testMessage))
}

func sendToRefusingRelay(t *testing.T, reply smtp.SMTPError) error {
	reply.Message = "Refused for " + testMessage.To + " from 5.1.1.9"
	relay := startRelay(t, relayConfig{onRecipient: func() error { return &reply }})
	return relay.newSender("").Send(t.Context(), testMessage)
}

func TestBadRecipientIsPermanent(t *testing.T) {
	t.Parallel()
	for name, reply := range map[string]smtp.SMTPError{
		"unknown mailbox":  {Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}},
		"disabled mailbox": {Code: 550, EnhancedCode: smtp.EnhancedCode{5, 2, 1}},
		"no status":        {Code: 550, EnhancedCode: smtp.NoEnhancedCode},
	} {
		t.Run(name, func(t *testing.T) { assert.ErrorIs(t, sendToRefusingRelay(t, reply), jobs.ErrPermanent) })
	}
}

func TestOtherRefusalAtRCPTIsRetried(t *testing.T) {
	t.Parallel()
	for name, reply := range map[string]smtp.SMTPError{
		"greylisting":     {Code: 450, EnhancedCode: smtp.EnhancedCode{4, 2, 0}},
		"relay denied":    {Code: 550, EnhancedCode: smtp.EnhancedCode{5, 7, 1}},
		"login required":  {Code: 530, EnhancedCode: smtp.NoEnhancedCode},
		"EHLO refused":    {Code: 504, EnhancedCode: smtp.EnhancedCode{5, 5, 2}},
		"unknown sender":  {Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 0}},
		"quota exhausted": {Code: 550, EnhancedCode: smtp.EnhancedCode{5, 4, 5}},
	} {
		t.Run(name, func(t *testing.T) { requireRetryable(t, sendToRefusingRelay(t, reply)) })
	}
}

func TestRefusalDoesNotNameTheRecipient(t *testing.T) {
	err := sendToRefusingRelay(t, smtp.SMTPError{Code: 554, EnhancedCode: smtp.EnhancedCode{5, 7, 1}})

	require.ErrorContains(t, err, "5.7.1")
	assert.NotContains(t, err.Error(), testMessage.To)
}

func TestHangEndsWithTheContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	relay := startRelay(t, relayConfig{onRecipient: func() error {
		cancel()
		<-t.Context().Done()
		return nil
	}})

	requireRetryable(t, relay.newSender("").Send(ctx, testMessage))
}
