package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/google/uuid"
	gomail "github.com/wneessen/go-mail"

	"firnline/internal/clock"
	"firnline/internal/jobs"
)

const (
	implicitTLSPort = "465"
	// smtpTimeout bounds the opening of a session, and then the transfer of its message.
	smtpTimeout = 30 * time.Second
)

// SMTPConfig addresses an SMTP server. Without a Username no authentication is attempted.
type SMTPConfig struct {
	Host     string
	Port     string
	Username string
	Password string
	// From is an RFC 5322 address, such as "Firnline <mail@example.com>". Its domain is also the EHLO name.
	From string
}

// SMTPSender is a Sender that requires TLS with a valid certificate, except from a server on loopback.
type SMTPSender struct {
	config       SMTPConfig
	senderDomain string
	clock        clock.Clock

	usesImplicitTLS bool
	isLoopback      func(net.IP) bool
	// rootCAs is nil for the system's.
	rootCAs *x509.CertPool
}

// NewSMTPSender returns an error if config.From is not an address.
func NewSMTPSender(config SMTPConfig, clock clock.Clock) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, err
	}
	return &SMTPSender{
		config:          config,
		senderDomain:    from.Address[strings.LastIndex(from.Address, "@")+1:],
		clock:           clock,
		usesImplicitTLS: config.Port == implicitTLSPort,
		isLoopback:      net.IP.IsLoopback,
	}, nil
}

// Send implements Sender. The error wraps jobs.ErrPermanent if the recipient's address does not work.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	encoded, err := s.encodeMessage(message)
	if err != nil {
		return err
	}
	// go-mail stops watching ctx once it has connected, so the connection is opened and closed here.
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(s.config.Host, s.config.Port))
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer connection.Close()
	defer context.AfterFunc(ctx, func() { _ = connection.Close() })()

	client, err := s.newClient(connection)
	if err != nil {
		return fmt.Errorf("configure SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, encoded)
	// Once the server has accepted the message, a failed RSET or QUIT must not cause a retry.
	if err == nil || encoded.IsDelivered() {
		return nil
	}
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		return classifySendError(sendError)
	}
	return fmt.Errorf("start SMTP session: %w", err)
}

func (s *SMTPSender) newClient(connection net.Conn) (*gomail.Client, error) {
	tlsConfig := &tls.Config{ServerName: s.config.Host, RootCAs: s.rootCAs, MinVersion: tls.VersionTLS12}
	options := []gomail.Option{gomail.WithHELO(s.senderDomain), gomail.WithTimeout(smtpTimeout), gomail.WithTLSConfig(tlsConfig)}
	remoteAddress, isTCP := connection.RemoteAddr().(*net.TCPAddr)
	switch {
	case s.usesImplicitTLS:
		connection = tls.Client(connection, tlsConfig)
		options = append(options, gomail.WithSSL())
	case isTCP && s.isLoopback(remoteAddress.IP):
		// The traffic stays on this machine, and a local relay's certificate rarely names localhost.
		tlsConfig.InsecureSkipVerify = true
		options = append(options, gomail.WithTLSPolicy(gomail.TLSOpportunistic))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if s.config.Username != "" {
		options = append(options, gomail.WithUsername(s.config.Username), gomail.WithPassword(s.config.Password),
			gomail.WithOpportunisticSMTPAuth(gomail.SMTPAuthPlain, gomail.SMTPAuthLogin))
	}
	useConnection := func(context.Context, string, string) (net.Conn, error) { return connection, nil }
	return gomail.NewClient(s.config.Host, append(options, gomail.WithDialContextFunc(useConnection))...)
}

func (s *SMTPSender) encodeMessage(message Message) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := encoded.From(s.config.From); err != nil {
		return nil, fmt.Errorf("set sender: %w", err)
	}
	// The error is dropped, because it quotes the address.
	if encoded.To(message.To) != nil {
		return nil, fmt.Errorf("%w: recipient is not an address", jobs.ErrPermanent)
	}
	encoded.Subject(sanitizeSubject(message.Subject))
	encoded.SetDateWithValue(s.clock.Now())
	encoded.SetMessageIDWithValue(uuid.NewString() + "@" + s.senderDomain)
	encoded.SetGenHeader("Auto-Submitted", "auto-generated")
	if message.UnsubscribeURL != "" {
		encoded.SetListUnsubscribe(message.UnsubscribeURL)
		encoded.SetListUnsubscribePost()
	}
	encoded.SetBodyString(gomail.TypeTextPlain, message.Body)
	return encoded, nil
}

// sanitizeSubject returns subject as one line that a mail client shows literally.
func sanitizeSubject(subject string) string {
	singleLine := strings.Join(strings.Fields(subject), " ")
	// A mail client would decode a literal "=?" as the start of an encoded word. The
	// zero-width space is not ASCII, so the whole subject is encoded instead.
	return strings.ReplaceAll(singleLine, "=?", "=\u200b?")
}
