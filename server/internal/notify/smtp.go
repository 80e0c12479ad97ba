// Package notify sends notifications over SMTP and through the gorush and Kannel gateways. Its
// errors are logged and stored, so they never contain a recipient or a credential.
package notify

import (
	"context"
	"errors"
	"fmt"

	"github.com/wneessen/go-mail"

	"pawhail/server/internal/config"
	"pawhail/server/internal/model"
)

const minPermanentSMTPCode = 500

// SMTPSender sends plain-text e-mail.
type SMTPSender struct {
	client *mail.Client
	from   string
}

// NewSMTPSender returns a sender that opens one connection per message.
func NewSMTPSender(settings config.SMTP) (*SMTPSender, error) {
	options := []mail.Option{mail.WithPort(settings.Port)}
	// go-mail's default is mandatory STARTTLS.
	switch settings.TLS {
	case "implicit":
		options = append(options, mail.WithSSL())
	case "none":
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if settings.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(settings.Username), mail.WithPassword(settings.Password))
	}
	client, err := mail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client: %w", err)
	}
	return &SMTPSender{client: client, from: settings.From}, nil
}

// Send delivers the notification with its Title as the subject.
func (s *SMTPSender) Send(ctx context.Context, notification model.Notification) error {
	message := mail.NewMsg()
	if message.From(s.from) != nil || message.To(notification.Recipient) != nil {
		return fmt.Errorf("send e-mail: malformed sender or recipient: %w", model.ErrPermanent)
	}
	message.Subject(notification.Title)
	message.SetBodyString(mail.TypeTextPlain, notification.Body)

	err := s.client.DialAndSendWithContext(ctx, message)
	// The text of a SendError names the recipient.
	sendError, isSendError := errors.AsType[*mail.SendError](err)
	switch {
	case err == nil:
		return nil
	case !isSendError:
		return fmt.Errorf("send e-mail: %w", err)
	case sendError.Reason == mail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentSMTPCode:
		return fmt.Errorf("send e-mail: recipient refused with code %d: %w", sendError.ErrorCode(), model.ErrPermanent)
	default:
		return fmt.Errorf("send e-mail: %s: code %d", sendError.Reason, sendError.ErrorCode())
	}
}
