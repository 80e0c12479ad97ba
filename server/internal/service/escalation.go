package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"pawhail/server/internal/i18n"
	"pawhail/server/internal/model"
)

const escalationDelay = 10 * time.Minute

// escalateAlert is the handler of model.JobEscalation. Opening the event deletes the job under the
// same lock, so an escalation that can still delete its row is for an unopened event.
func (s *Service) escalateAlert(ctx context.Context, id uuid.UUID) (*model.Invalidation, error) {
	event, err := s.Store.GetEscalatedScanEvent(ctx, id)
	if err != nil {
		return nil, err
	}
	err = s.runTransaction(ctx, func(tx *transaction) error {
		event, owner, err := lockScanEvent(ctx, tx, event)
		if err != nil {
			return err
		}
		if err := tx.DeleteJob(ctx, model.JobReference{Kind: model.JobEscalation, ID: id}); err != nil {
			return err
		}
		pet, err := tx.GetPet(ctx, owner.ID, event.PetID)
		if err != nil {
			return err
		}
		alert := scanAlert{kind: alertEscalation, owner: owner, pet: pet, event: event}
		deliveries := s.buildAlertDeliveries(alert)
		contacts, err := tx.ListConfirmedBackupContacts(ctx, owner.ID)
		if err != nil {
			return err
		}
		for _, contact := range contacts {
			deliveries = append(deliveries, s.buildBackupAlert(contact, alert))
		}
		return s.queueEventDeliveries(ctx, tx, event, deliveries)
	})
	return &model.Invalidation{UserID: event.OwnerID, Resource: model.ResourceScans}, err
}

// buildBackupAlert passes on the finder's number and location, but not their message.
func (s *Service) buildBackupAlert(contact model.BackupContact, alert scanAlert) model.Delivery {
	translator := s.Catalog.GetTranslator(alert.owner.Locale)
	values := i18n.Values{
		"Name":  alert.pet.Name,
		"Owner": formatOwnerName(translator, alert.owner.User),
		"URL":   s.buildContactURL(contact),
	}
	lines := []string{translator.Translate("backupAlert.body", values)}
	lines = append(lines, describeFinderDetails(translator, alert.event)...)
	lines = append(lines, translator.Translate("backupAlert.optOut", values))
	return s.newContactDelivery(contact, translator, translator.Translate("backupAlert.title", values), lines)
}
