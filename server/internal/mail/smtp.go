package mail

import (
	"bytes"
	"context"
	"crypto/tls"
	"errors"
	"fmt"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/textproto"
	"strings"
	"time"

	"github.com/google/uuid"

	"firnline/internal/clock"
	"firnline/internal/jobs"
)

const (
	implicitTLSPort = "465"
	// minPermanentCode is the first SMTP reply code that means "do not retry".
	minPermanentCode = 500
)

// SMTPConfig addresses an SMTP server. Without a Username no authentication is attempted.
type SMTPConfig struct {
	Host     string
	Port     string
	Username string
	Password string
	// From is an RFC 5322 address, such as "Firnline <mail@example.com>".
	From string
}

// SMTPSender is a Sender that requires TLS, except from a server on loopback.
type SMTPSender struct {
	config SMTPConfig
	from   *netmail.Address
	clock  clock.Clock
}

// NewSMTPSender returns an error if config.From is not an address.
func NewSMTPSender(config SMTPConfig, clock clock.Clock) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, err
	}
	return &SMTPSender{config: config, from: from, clock: clock}, nil
}

// Send implements Sender. The error wraps jobs.ErrPermanent if the server rejects the recipient.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	content, err := s.encodeMessage(message)
	if err != nil {
		return err
	}
	connection, err := new(net.Dialer).DialContext(ctx, "tcp", net.JoinHostPort(s.config.Host, s.config.Port))
	if err != nil {
		return fmt.Errorf("connect to SMTP server: %w", err)
	}
	defer connection.Close()
	// net/smtp takes no context.
	defer context.AfterFunc(ctx, func() { _ = connection.Close() })()

	client, err := s.startSession(connection)
	if err != nil {
		return fmt.Errorf("start SMTP session: %w", err)
	}
	if err := client.Rcpt(message.To); err != nil {
		if reply, ok := errors.AsType[*textproto.Error](err); ok && reply.Code >= minPermanentCode {
			return fmt.Errorf("%w: recipient rejected with code %d", jobs.ErrPermanent, reply.Code)
		}
		return fmt.Errorf("send RCPT command: %w", redactReply(err))
	}
	if err := writeContent(client, content); err != nil {
		return fmt.Errorf("send DATA command: %w", redactReply(err))
	}
	// The server has accepted the message, so a failed QUIT must not cause a retry.
	_ = client.Quit()
	return nil
}

// startSession secures and authenticates the connection, and names the sender.
func (s *SMTPSender) startSession(connection net.Conn) (*smtp.Client, error) {
	tlsConfig := &tls.Config{ServerName: s.config.Host, MinVersion: tls.VersionTLS12}
	if s.config.Port == implicitTLSPort {
		connection = tls.Client(connection, tlsConfig)
	}
	client, err := smtp.NewClient(connection, s.config.Host)
	if err != nil {
		return nil, err
	}
	if s.config.Port != implicitTLSPort && !isLoopback(connection.RemoteAddr()) {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, err
		}
	}
	if s.config.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.config.Username, s.config.Password, s.config.Host)); err != nil {
			return nil, err
		}
	}
	return client, client.Mail(s.from.Address)
}

func isLoopback(address net.Addr) bool {
	tcpAddress, ok := address.(*net.TCPAddr)
	return ok && tcpAddress.IP.IsLoopback()
}

func writeContent(client *smtp.Client, content []byte) error {
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(content); err != nil {
		return err
	}
	return writer.Close()
}

// redactReply drops the text of a server's reply, which often quotes the recipient's address.
func redactReply(err error) error {
	if reply, ok := errors.AsType[*textproto.Error](err); ok {
		return fmt.Errorf("reply code %d", reply.Code)
	}
	return err
}

func (s *SMTPSender) encodeMessage(message Message) ([]byte, error) {
	var content bytes.Buffer
	senderDomain := s.from.Address[strings.LastIndex(s.from.Address, "@")+1:]
	for _, header := range [][2]string{
		{"From", s.from.String()},
		{"To", (&netmail.Address{Address: message.To}).String()},
		{"Subject", encodeSubject(message.Subject)},
		{"Date", s.clock.Now().Format(time.RFC1123Z)},
		{"Message-ID", "<" + uuid.NewString() + "@" + senderDomain + ">"},
		{"Auto-Submitted", "auto-generated"},
		{"MIME-Version", "1.0"},
		{"Content-Type", "text/plain; charset=utf-8"},
		{"Content-Transfer-Encoding", "quoted-printable"},
	} {
		content.WriteString(header[0] + ": " + header[1] + "\r\n")
	}
	content.WriteString("\r\n")
	bodyWriter := quotedprintable.NewWriter(&content)
	_, writeError := bodyWriter.Write([]byte(message.Body))
	if err := errors.Join(writeError, bodyWriter.Close()); err != nil {
		return nil, fmt.Errorf("encode body: %w", err)
	}
	return content.Bytes(), nil
}

// encodeSubject returns subject as one logical line, folded between encoded words.
func encodeSubject(subject string) string {
	singleLine := strings.Join(strings.Fields(subject), " ")
	// A mail client would decode a literal "=?" as the start of an encoded word. The
	// zero-width space is not ASCII, so the whole subject is encoded instead.
	singleLine = strings.ReplaceAll(singleLine, "=?", "=\u200b?")
	return strings.ReplaceAll(mime.QEncoding.Encode("utf-8", singleLine), "?= =?", "?=\r\n =?")
}
