package store

import (
	"context"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
)

// ListBackupContacts returns a page of the owner's backup contacts.
func (s *Store) ListBackupContacts(
	ctx context.Context, ownerID uuid.UUID, request model.PageRequest,
) (model.Page[model.BackupContact], error) {
	query := s.db.WithContext(ctx).Where("owner_id = ?", ownerID)
	return findPage(query, request, "created_at", func(contact model.BackupContact) cursor {
		return cursor{contact.CreatedAt, contact.ID}
	})
}

// ListConfirmedBackupContacts returns the contacts who have agreed to receive alerts.
func (s *Store) ListConfirmedBackupContacts(ctx context.Context, ownerID uuid.UUID) ([]model.BackupContact, error) {
	return findRows[model.BackupContact](s.db.WithContext(ctx).
		Where("owner_id = ? AND state = ?", ownerID, model.BackupContactConfirmed).Order("created_at"))
}

// CountBackupContacts counts the owner's backup contacts in any state.
func (s *Store) CountBackupContacts(ctx context.Context, ownerID uuid.UUID) (int, error) {
	return countRows[model.BackupContact](s.db.WithContext(ctx).Where("owner_id = ?", ownerID))
}

// GetBackupContact returns one of the owner's backup contacts.
func (s *Store) GetBackupContact(ctx context.Context, ownerID, id uuid.UUID) (model.BackupContact, error) {
	return takeRow[model.BackupContact](s.filterByID(ctx, ownerID, id))
}

// GetBackupContactByToken returns the contact with its Owner.
func (s *Store) GetBackupContactByToken(ctx context.Context, token string) (model.BackupContact, error) {
	return takeRow[model.BackupContact](s.db.WithContext(ctx).Preload("Owner").Where("token = ?", token))
}

// InsertBackupContact inserts the contact unless its id exists.
func (s *Store) InsertBackupContact(ctx context.Context, contact model.BackupContact) (isInserted bool, err error) {
	isInserted, err = insertOnce(s.db.WithContext(ctx), &contact)
	if model.HasCode(err, model.CodeConflict) {
		return false, model.NewError(model.CodeBackupContactDuplicate, "address is already a backup contact")
	}
	return isInserted, err
}

// SetBackupContactState records the contact's own decision.
func (s *Store) SetBackupContactState(ctx context.Context, id uuid.UUID, state model.BackupContactState) error {
	result := s.db.WithContext(ctx).Model(&model.BackupContact{}).Where("id = ?", id).Update("state", state)
	return requireAffectedRow("update BackupContact", result)
}

// DeleteBackupContact deletes one of the owner's backup contacts.
func (s *Store) DeleteBackupContact(ctx context.Context, ownerID, id uuid.UUID) error {
	return deleteRow[model.BackupContact](s.filterByID(ctx, ownerID, id))
}
