package service

import (
	"context"
	"errors"
	"time"
)

// unattachedFileLifetime is how long an upload waits for the request that creates its record.
const unattachedFileLifetime = 24 * time.Hour

// RunMaintenance deletes expired rows and queues existing chips for newly configured databases.
// Any number of instances may run it at once.
func (s *Service) RunMaintenance(ctx context.Context) error {
	err := errors.Join(
		s.Store.DeleteExpiredSessions(ctx, s.Now()),
		s.Store.DeleteExpiredVerificationCodes(ctx, s.Now()),
		s.deleteUnattachedFiles(ctx),
	)
	for database := range s.ChipRegistries {
		err = errors.Join(err, s.Store.InsertMissingChipSyncs(ctx, database, s.Now()))
	}
	return err
}

func (s *Service) deleteUnattachedFiles(ctx context.Context) error {
	return s.runTransaction(ctx, func(tx *transaction) error {
		files, err := tx.DeleteUnattachedFiles(ctx, s.Now().Add(-unattachedFileLifetime))
		if err != nil {
			return err
		}
		return s.queueFileDeletions(ctx, tx, files)
	})
}
