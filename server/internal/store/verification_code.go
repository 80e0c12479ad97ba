package store

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pawhail/server/internal/model"
)

// SaveVerificationCode replaces the subject's outstanding code.
func (s *Store) SaveVerificationCode(ctx context.Context, code model.VerificationCode) error {
	db := s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true})
	return insertRows(db, []model.VerificationCode{code})
}

// ConsumeVerificationCode counts one attempt and deletes the code if codeHash matches. Each step is
// one conditional statement, so concurrent requests get no extra attempts and only one succeeds.
func (s *Store) ConsumeVerificationCode(
	ctx context.Context, subject string, codeHash []byte, maxAttemptCount int, now time.Time,
) (isConsumed bool, err error) {
	db := s.db.WithContext(ctx)
	attempt := db.Model(&model.VerificationCode{}).
		Where("subject = ? AND attempt_count < ? AND expires_at > ?", subject, maxAttemptCount, now).
		Update("attempt_count", gorm.Expr("attempt_count + 1"))
	if attempt.RowsAffected == 0 {
		return false, wrapError("count verification attempt", attempt.Error)
	}
	deletion := db.Where("subject = ? AND code_hash = ?", subject, codeHash).Delete(&model.VerificationCode{})
	return deletion.RowsAffected == 1, wrapError("consume VerificationCode", deletion.Error)
}

// DeleteVerificationCode deletes the subject's outstanding code, if any.
func (s *Store) DeleteVerificationCode(ctx context.Context, subject string) error {
	return deleteRows[model.VerificationCode](s.db.WithContext(ctx).Where("subject = ?", subject))
}

// DeleteExpiredVerificationCodes deletes the codes that have expired at now.
func (s *Store) DeleteExpiredVerificationCodes(ctx context.Context, now time.Time) error {
	return deleteRows[model.VerificationCode](s.db.WithContext(ctx).Where("expires_at <= ?", now))
}
