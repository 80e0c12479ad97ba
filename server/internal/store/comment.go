package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pawhail/server/internal/model"
)

// CommentFilter selects the comments that ViewerID may see, on one post or from one author.
type CommentFilter struct {
	ViewerID uuid.UUID
	PostID   *uuid.UUID
	AuthorID *uuid.UUID
}

func (s *Store) filterComments(ctx context.Context, filter CommentFilter) *gorm.DB {
	query := s.db.WithContext(ctx).Where(excludeBlocked("author_id", filter.ViewerID)).Preload("Author")
	if filter.PostID != nil {
		query = query.Where("post_id = ?", *filter.PostID)
	}
	if filter.AuthorID != nil {
		query = query.Where("author_id = ?", *filter.AuthorID)
	}
	return query
}

// ListComments returns a page of comments with their Author.
func (s *Store) ListComments(
	ctx context.Context, filter CommentFilter, request model.PageRequest,
) (model.Page[model.Comment], error) {
	return findPage(s.filterComments(ctx, filter), request, "created_at", func(comment model.Comment) cursor {
		return cursor{comment.CreatedAt, comment.ID}
	})
}

// GetComment returns the comment with the given id if filter matches it.
func (s *Store) GetComment(ctx context.Context, filter CommentFilter, id uuid.UUID) (model.Comment, error) {
	return takeRow[model.Comment](s.filterComments(ctx, filter).Where("id = ?", id))
}

// CreateComment inserts the comment once and returns what its author has stored under its id.
func (s *Store) CreateComment(ctx context.Context, comment model.Comment) (model.Comment, error) {
	if _, err := insertOnce(s.db.WithContext(ctx), &comment); err != nil {
		return model.Comment{}, err
	}
	return s.GetComment(ctx, CommentFilter{ViewerID: comment.AuthorID, AuthorID: &comment.AuthorID}, comment.ID)
}

// DeleteComment deletes one of the author's comments.
func (s *Store) DeleteComment(ctx context.Context, authorID, id uuid.UUID) error {
	return deleteRow[model.Comment](s.db.WithContext(ctx).Where("id = ? AND author_id = ?", id, authorID))
}

// DeleteCommentAsOperator deletes a comment, whoever wrote it.
func (s *Store) DeleteCommentAsOperator(ctx context.Context, id uuid.UUID) error {
	return deleteRow[model.Comment](s.db.WithContext(ctx).Where("id = ?", id))
}
