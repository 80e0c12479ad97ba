package service

import (
	"cmp"
	"context"
	"strings"

	"pawhail/server/internal/i18n"
	"pawhail/server/internal/model"
)

const maxBackupContactCount = 3

// InviteBackupContact stores a pending contact and sends them the link to confirm.
func (s *Service) InviteBackupContact(ctx context.Context, contact model.BackupContact) (model.BackupContact, error) {
	err := s.runTransaction(ctx, func(tx *transaction) error {
		owner, err := tx.LockUser(ctx, contact.OwnerID)
		if err != nil {
			return err
		}
		if isInserted, err := tx.InsertBackupContact(ctx, contact); err != nil || !isInserted {
			return err
		}
		contactCount, err := tx.CountBackupContacts(ctx, owner.ID)
		if err != nil {
			return err
		}
		if contactCount > maxBackupContactCount {
			return model.NewError(
				model.CodeBackupContactLimit,
				"an owner has at most %d backup contacts",
				maxBackupContactCount,
			)
		}
		if err := s.Limiter.CheckLimit(ctx, invitationsPerUser, owner.ID.String()); err != nil {
			return err
		}

		translator := s.Catalog.GetTranslator(owner.Locale)
		values := i18n.Values{"Owner": formatOwnerName(translator, owner), "URL": s.buildContactURL(contact)}
		invitation := s.newContactDelivery(
			contact,
			translator,
			translator.Translate(
				"backupInvitation.title",
				values,
			),
			[]string{translator.Translate("backupInvitation.body", values)},
		)
		return queueDeliveries(ctx, tx, []model.Delivery{invitation})
	})
	if err != nil {
		return model.BackupContact{}, err
	}
	return s.Store.GetBackupContact(ctx, contact.OwnerID, contact.ID)
}

// SetBackupContactState records the contact's decision and cancels what was still queued for them
// when they opt out.
func (s *Service) SetBackupContactState(
	ctx context.Context,
	contact model.BackupContact,
	state model.BackupContactState,
) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		if state == model.BackupContactOptedOut {
			if err := tx.DeletePendingContactDeliveries(ctx, contact.ID); err != nil {
				return err
			}
		}
		tx.invalidateAfterCommit(contact.OwnerID, model.ResourceBackupContacts)
		return tx.SetBackupContactState(ctx, contact.ID, state)
	})
}

func (s *Service) buildContactURL(contact model.BackupContact) string {
	return s.BuildPublicURL("/backup/" + contact.Token)
}

func (s *Service) newContactDelivery(
	contact model.BackupContact, translator *i18n.Translator, title string, lines []string,
) model.Delivery {
	body := strings.Join(lines, "\n\n")
	if contact.Channel == model.ChannelSMS {
		body = formatSMS(translator, title, lines)
	}
	delivery := s.newDelivery(contact.Channel, model.Notification{
		UserID: contact.OwnerID, Recipient: contact.Address, Title: title, Body: body,
	})
	delivery.BackupContactID = &contact.ID
	return delivery
}

func formatOwnerName(translator *i18n.Translator, owner model.User) string {
	return cmp.Or(owner.DisplayName, translator.Translate("owner.unnamed", nil))
}
