package notify

import (
	"bytes"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
)

const refusedRecipient = "unknown@example.com"

// smtpSession passes each received message to a channel.
type smtpSession struct {
	messages chan []byte
}

func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }

func (smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == refusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	return nil
}

func (s smtpSession) Data(reader io.Reader) error {
	content, err := io.ReadAll(reader)
	s.messages <- content
	return err
}

// startSMTPServer listens on loopback without TLS.
func startSMTPServer(t *testing.T, tlsMode string) (*SMTPSender, chan []byte) {
	t.Helper()
	session := smtpSession{messages: make(chan []byte, 1)}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session, nil }))
	listener := lo.Must(new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0"))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { server.Close() })

	settings := config.SMTP{
		Host: "127.0.0.1",
		Port: listener.Addr().(*net.TCPAddr).Port,
		TLS:  tlsMode,
		From: "Pawhail <alerts@example.com>",
	}
	return lo.Must(NewSMTPSender(settings)), session.messages
}

func TestSMTPSender_DeliversTextUnchanged(t *testing.T) {
	sender, messages := startSMTPServer(t, "none")
	text := `<b>Zoë</b> & "Łatka" 🐶`

	require.NoError(
		t,
		sender.Send(t.Context(), model.Notification{Recipient: "owner@example.com", Title: text, Body: text}),
	)

	message := lo.Must(mail.ReadMessage(bytes.NewReader(<-messages)))
	assert.Contains(t, message.Header.Get("Content-Type"), "text/plain")
	assert.Equal(t, text, lo.Must(new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))))
	assert.Equal(t, text, strings.TrimSpace(string(lo.Must(io.ReadAll(quotedprintable.NewReader(message.Body))))))
}

func TestSMTPSender_ReportsARefusedRecipientWithoutNamingIt(t *testing.T) {
	sender, _ := startSMTPServer(t, "none")

	err := sender.Send(t.Context(), model.Notification{Recipient: refusedRecipient})

	require.ErrorIs(t, err, model.ErrPermanent)
	assert.NotContains(t, err.Error(), refusedRecipient)
}

func TestSMTPSender_RefusesAServerWithoutSTARTTLS(t *testing.T) {
	sender, _ := startSMTPServer(t, "starttls")

	assert.ErrorContains(t, sender.Send(t.Context(), model.Notification{Recipient: "owner@example.com"}), "STARTTLS")
}
