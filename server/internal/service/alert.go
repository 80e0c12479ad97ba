package service

import (
	"context"
	"fmt"
	"strings"

	"github.com/samber/lo"

	"pawhail/server/internal/i18n"
	"pawhail/server/internal/model"
)

// alertKind selects the messages alert.<kind>.title and alert.<kind>.body. Each model.ScanSource
// is a kind too.
type alertKind string

const (
	alertWeb        alertKind = alertKind(model.SourceWeb)
	alertLocation   alertKind = "location"
	alertMessage    alertKind = "message"
	alertFound      alertKind = "found"
	alertEscalation alertKind = "escalation"
)

// scanAlert is one reason to notify the owner about a scan event.
type scanAlert struct {
	kind  alertKind
	owner model.Recipient
	pet   model.Pet
	event model.ScanEvent
}

// needsEscalation is true when a person is waiting for the owner or a lost pet has turned up.
func (a scanAlert) needsEscalation() bool {
	isFinderAction := a.kind == alertLocation || a.kind == alertMessage || a.kind == alertFound
	return isFinderAction || (a.kind != alertWeb && a.pet.Status == model.StatusLost)
}

// raiseAlert queues the owner's deliveries and, if needed, the escalation. It requires the pet's lock.
func (s *Service) raiseAlert(ctx context.Context, tx *transaction, alert scanAlert) error {
	if err := s.queueEventDeliveries(ctx, tx, alert.event, s.buildAlertDeliveries(alert)); err != nil {
		return err
	}
	if !alert.needsEscalation() {
		return nil
	}
	return tx.InsertEscalation(
		ctx,
		model.Escalation{Job: model.NewJob(s.Now().Add(escalationDelay)), ScanEventID: alert.event.ID},
	)
}

func (s *Service) buildAlertDeliveries(alert scanAlert) []model.Delivery {
	translator := s.Catalog.GetTranslator(alert.owner.Locale)
	title := translator.Translate(fmt.Sprintf("alert.%s.title", alert.kind), i18n.Values{"Name": alert.pet.Name})
	body := translator.Translate(fmt.Sprintf("alert.%s.body", alert.kind), nil)
	lines := append([]string{body}, describeFinderDetails(translator, alert.event)...)

	content := notificationContent{title: title, pushBody: body, route: "/alerts/" + alert.event.ID.String()}
	// A widely shared link must not use up the SMS limit.
	if alert.kind != alertWeb {
		content.smsBody = formatSMS(translator, title, lines)
	}
	// A finder's text never goes into an SMS. It always goes by e-mail, which has no limit or switch.
	if alert.kind == alertMessage || alert.kind == alertFound {
		content.pushBody = truncatePushBody(*alert.event.FinderMessage)
		content.emailBody = formatAlertEmail(translator, alert.event, lines)
	}
	if alert.kind == alertEscalation {
		content.emailBody = formatAlertEmail(translator, alert.event, lines)
	}
	return s.buildUserDeliveries(alert.owner, content)
}

// describeFinderDetails returns a line each for the callback number and the location, if present.
// Both are parsed values, so the lines hold no free text.
func describeFinderDetails(translator *i18n.Translator, event model.ScanEvent) []string {
	var lines []string
	if event.FinderPhone != nil {
		lines = append(lines, translator.Translate("detail.phone", i18n.Values{"Phone": *event.FinderPhone}))
	}
	if event.Consent {
		mapURL := fmt.Sprintf("https://maps.google.com/?q=%.5f,%.5f", *event.Lat, *event.Lng)
		lines = append(lines, translator.Translate("detail.location", i18n.Values{"URL": mapURL}))
	}
	return lines
}

func formatSMS(translator *i18n.Translator, title string, lines []string) string {
	return translator.Translate("sms.text", i18n.Values{"Title": title, "Body": strings.Join(lines, "\n")})
}

func formatAlertEmail(translator *i18n.Translator, event model.ScanEvent, lines []string) string {
	var paragraphs []string
	if event.FinderMessage != nil {
		paragraphs = append(
			paragraphs,
			translator.Translate("email.finderMessage", i18n.Values{"Text": *event.FinderMessage}),
		)
	}
	paragraphs = append(paragraphs, strings.Join(lines, "\n"), translator.Translate("email.scamWarning", nil))
	return strings.Join(paragraphs, "\n\n")
}

// truncatePushBody keeps a push well inside the 4 KB that APNs and FCM accept.
func truncatePushBody(text string) string {
	const maxLength = 200
	return lo.Ellipsis(text, maxLength)
}
