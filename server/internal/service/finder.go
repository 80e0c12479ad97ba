package service

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

// FinderSubmission is one of the public profile's forms.
type FinderSubmission struct {
	// FormID is random for each rendered page, and identifies a double submit.
	FormID        uuid.UUID
	Text          string
	Phone         string
	IsFoundReport bool
}

// ShareLocation adds the browser's position to the finder's event and alerts the owner.
func (s *Service) ShareLocation(
	ctx context.Context,
	target model.ScanTarget,
	finder Finder,
	location model.Location,
) error {
	if err := location.Validate(); err != nil {
		return err
	}
	return s.runFinderAction(ctx, target, finder, func(tx *transaction, owner model.Recipient) error {
		event, _, err := s.getOrCreateScanEvent(ctx, tx, target, finder)
		if err != nil {
			return err
		}
		event.SetLocation(location, s.Now())
		if err := s.saveActivity(ctx, tx, &event); err != nil {
			return err
		}
		return s.raiseAlert(ctx, tx, scanAlert{kind: alertLocation, owner: owner, pet: target.Pet, event: event})
	})
}

// SubmitFinderForm adds a message or found report to the finder's event and alerts the owner. It
// never changes the pet's status.
func (s *Service) SubmitFinderForm(
	ctx context.Context,
	target model.ScanTarget,
	finder Finder,
	submission FinderSubmission,
) error {
	// The id depends on the content too: a finder may go back, edit the same form and send it again.
	content := fmt.Sprintf("%t\x00%s\x00%s", submission.IsFoundReport, submission.Phone, submission.Text)
	message := model.ScanMessage{
		ID:     uuid.NewSHA1(submission.FormID, []byte(content)),
		Sender: model.SenderFinder,
		Text:   submission.Text,
	}
	if err := message.Normalize(); err != nil {
		return err
	}
	return s.runFinderAction(ctx, target, finder, func(tx *transaction, owner model.Recipient) error {
		phone, err := s.parseFinderPhone(submission.Phone, target.Pet, owner.User)
		if err != nil {
			return err
		}
		if _, err := tx.GetScanMessage(ctx, message.ID); !model.HasCode(err, model.CodeNotFound) {
			return err
		}
		event, _, err := s.getOrCreateScanEvent(ctx, tx, target, finder)
		if err != nil {
			return err
		}
		message.ScanEventID = event.ID
		if _, err := tx.CreateScanMessage(ctx, message); err != nil {
			return err
		}

		kind := alertMessage
		event.FinderMessage, event.FinderPhone = &message.Text, lo.CoalesceOrEmpty(phone, event.FinderPhone)
		if submission.IsFoundReport {
			kind, event.ReportedFoundAt = alertFound, new(s.Now())
		}
		if err := s.saveActivity(ctx, tx, &event); err != nil {
			return err
		}
		return s.raiseAlert(ctx, tx, scanAlert{kind: kind, owner: owner, pet: target.Pet, event: event})
	})
}

// runFinderAction checks the finder's limit and calls run under the pet's lock.
func (s *Service) runFinderAction(
	ctx context.Context, target model.ScanTarget, finder Finder, run func(tx *transaction, owner model.Recipient) error,
) error {
	if err := s.checkPublicLimit(ctx, finderActionsPerPetAndIP, buildPetLimitKey(target, finder)); err != nil {
		return err
	}
	return s.runTransaction(ctx, func(tx *transaction) error {
		owner, err := tx.LockPetAndGetOwner(ctx, target.Pet.ID)
		if err != nil {
			return err
		}
		tx.invalidateAfterCommit(owner.ID, model.ResourceScans)
		return run(tx, owner)
	})
}

// parseFinderPhone reads a national number in the owner's country, where the pet most likely is.
func (s *Service) parseFinderPhone(input string, pet model.Pet, owner model.User) (*string, error) {
	if strings.TrimSpace(input) == "" {
		return nil, nil
	}
	ownerPhone := lo.FromPtr(lo.CoalesceOrEmpty(pet.Contact.Phone, owner.Phone))
	phone, err := model.ParsePhone(
		"phone",
		input,
		lo.CoalesceOrEmpty(model.GetPhoneRegion(ownerPhone), s.Config.PhoneRegion),
	)
	return &phone, err
}
