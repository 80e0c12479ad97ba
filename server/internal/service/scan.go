package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

const scanMergeWindow = 10 * time.Minute

// Finder identifies the anonymous browser behind a request to a public page.
type Finder struct {
	BrowserID uuid.UUID
	// IsNewBrowser is true when the request had no cookie, so BrowserID has no earlier events.
	IsNewBrowser bool
	// EventID is the event named in the page's URL, or uuid.Nil. It counts only for its own browser.
	EventID  uuid.UUID
	ClientIP string
}

func buildPetLimitKey(target model.ScanTarget, finder Finder) string {
	return target.Pet.ID.String() + finder.ClientIP
}

// RecordScanEvent stores a visit to a public profile and its alerts in one transaction. A repeated
// visit returns the existing event, and alerts only if it turns a web view into a tag or chip scan.
func (s *Service) RecordScanEvent(
	ctx context.Context,
	target model.ScanTarget,
	finder Finder,
) (model.ScanEvent, error) {
	var event model.ScanEvent
	err := s.runTransaction(ctx, func(tx *transaction) error {
		owner, err := tx.LockPetAndGetOwner(ctx, target.Pet.ID)
		if err != nil {
			return err
		}
		var isCreated bool
		if event, isCreated, err = s.getOrCreateScanEvent(ctx, tx, target, finder); err != nil {
			return err
		}
		if !isCreated {
			if event.Source != model.SourceWeb || target.Source == model.SourceWeb {
				return nil
			}
			event.Source, event.TagID = target.Source, target.TagID
			if err := s.saveActivity(ctx, tx, &event); err != nil {
				return err
			}
		}
		tx.invalidateAfterCommit(owner.ID, model.ResourceScans)

		limitErr := s.Limiter.CheckLimit(ctx, scanAlertsPerPetAndIP, buildPetLimitKey(target, finder))
		if model.HasCode(limitErr, model.CodeRateLimited) {
			return nil
		}
		return s.raiseAlert(
			ctx,
			tx,
			scanAlert{kind: alertKind(event.Source), owner: owner, pet: target.Pet, event: event},
		)
	})
	return event, err
}

// getOrCreateScanEvent requires the pet's lock.
func (s *Service) getOrCreateScanEvent(
	ctx context.Context, tx *transaction, target model.ScanTarget, finder Finder,
) (event model.ScanEvent, isCreated bool, err error) {
	if !finder.IsNewBrowser {
		event, err = tx.GetBrowserScanEvent(
			ctx,
			target.Pet.ID,
			finder.BrowserID,
			finder.EventID,
			s.Now().Add(-scanMergeWindow),
		)
		if !model.HasCode(err, model.CodeNotFound) {
			return event, false, err
		}
	}
	event = model.NewScanEvent(target, finder.BrowserID, s.Now())
	return event, true, tx.InsertScanEvent(ctx, event)
}

// saveActivity writes a change by the finder and makes the event unopened again.
func (s *Service) saveActivity(ctx context.Context, tx *transaction, event *model.ScanEvent) error {
	event.LastActivityAt, event.OpenedAt = s.Now(), nil
	return tx.SaveScanEvent(ctx, *event)
}

// lockScanEvent takes the lock of the event's pet and returns the event as it is under that lock.
func lockScanEvent(
	ctx context.Context,
	tx *transaction,
	event model.ScanEvent,
) (model.ScanEvent, model.Recipient, error) {
	owner, err := tx.LockPetAndGetOwner(ctx, event.PetID)
	if err != nil {
		return model.ScanEvent{}, model.Recipient{}, err
	}
	event, err = tx.GetScanEvent(ctx, owner.ID, event.ID)
	return event, owner, err
}

// OpenScanEvent records that the owner saw the event as it was at seenActivityAt. Later activity
// keeps the event unopened and its escalation scheduled.
func (s *Service) OpenScanEvent(ctx context.Context, ownerID, id uuid.UUID, seenActivityAt time.Time) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		event, err := tx.GetScanEvent(ctx, ownerID, id)
		if err != nil {
			return err
		}
		if event, _, err = lockScanEvent(ctx, tx, event); err != nil {
			return err
		}
		if err := tx.MarkScanMessagesRead(ctx, id, model.SenderFinder, seenActivityAt); err != nil {
			return err
		}
		if event.OpenedAt != nil || event.LastActivityAt.After(seenActivityAt) {
			return nil
		}
		event.OpenedAt = new(s.Now())
		if err := tx.SaveScanEvent(ctx, event); err != nil {
			return err
		}
		tx.invalidateAfterCommit(ownerID, model.ResourceScans)
		return tx.DeleteEscalation(ctx, id)
	})
}
