package store

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pawhail/server/internal/model"
)

// MessageFilter selects the messages that ViewerID sent or received, with one peer when PeerID is set.
type MessageFilter struct {
	ViewerID uuid.UUID
	PeerID   *uuid.UUID
}

// selectVisibleMessages adds the column peer_id and omits the peers who have a block with the viewer.
func (s *Store) selectVisibleMessages(ctx context.Context, viewerID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Table(`(
		SELECT *, to_id AS peer_id FROM messages WHERE from_id = ?
		UNION ALL SELECT *, from_id FROM messages WHERE to_id = ?) AS messages`, viewerID, viewerID).
		Where(excludeBlocked("peer_id", viewerID))
}

// ListMessages returns a page of messages.
func (s *Store) ListMessages(
	ctx context.Context, filter MessageFilter, request model.PageRequest,
) (model.Page[model.Message], error) {
	query := s.selectVisibleMessages(ctx, filter.ViewerID)
	if filter.PeerID != nil {
		query = query.Where("peer_id = ?", *filter.PeerID)
	}
	return findPage(query, request, "created_at", func(message model.Message) cursor {
		return cursor{message.CreatedAt, message.ID}
	})
}

// conversationsQuery finds the peers in the indexes alone, and reads only the latest message of each.
const conversationsQuery = `
	SELECT latest.*, peer_id,
		(SELECT count(*) FROM messages WHERE to_id = @viewer AND from_id = peer_id AND NOT read) AS unread_count
	FROM (
		SELECT DISTINCT to_id AS peer_id FROM messages WHERE from_id = @viewer
		UNION SELECT DISTINCT from_id FROM messages WHERE to_id = @viewer
	) AS peers, LATERAL (
		(SELECT * FROM messages WHERE from_id = @viewer AND to_id = peer_id ORDER BY created_at DESC, id DESC LIMIT 1)
		UNION ALL
		(SELECT * FROM messages WHERE from_id = peer_id AND to_id = @viewer ORDER BY created_at DESC, id DESC LIMIT 1)
		ORDER BY created_at DESC, id DESC LIMIT 1
	) AS latest`

// ListConversations returns a page of the viewer's conversations, latest message first.
func (s *Store) ListConversations(
	ctx context.Context, viewerID uuid.UUID, request model.PageRequest,
) (model.Page[model.Conversation], error) {
	conversations := clause.NamedExpr{SQL: conversationsQuery, Vars: []any{sql.Named("viewer", viewerID)}}
	query := s.db.WithContext(ctx).Table("(?) AS conversations", conversations).
		Where(excludeBlocked("peer_id", viewerID)).
		Preload("Peer")
	return findPage(query, request, "created_at", func(conversation model.Conversation) cursor {
		return cursor{conversation.CreatedAt, conversation.ID}
	})
}

// GetSentMessage returns a message that fromID sent.
func (s *Store) GetSentMessage(ctx context.Context, fromID, id uuid.UUID) (model.Message, error) {
	return takeRow[model.Message](s.db.WithContext(ctx).Where("id = ? AND from_id = ?", id, fromID))
}

// InsertMessage inserts the message unless its id exists.
func (s *Store) InsertMessage(ctx context.Context, message model.Message) (isInserted bool, err error) {
	return insertOnce(s.db.WithContext(ctx), &message)
}

// MarkMessagesRead marks the messages from peerID to viewerID up to createdUntil.
func (s *Store) MarkMessagesRead(
	ctx context.Context, viewerID, peerID uuid.UUID, createdUntil time.Time,
) (isChanged bool, err error) {
	result := s.db.WithContext(ctx).Model(&model.Message{}).
		Where("to_id = ? AND from_id = ? AND NOT read AND created_at <= ?", viewerID, peerID, createdUntil).
		Where(excludeBlocked("from_id", viewerID)).
		Update("read", true)
	return result.RowsAffected > 0, wrapError("mark Message read", result.Error)
}
