package store

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"pawhail/server/internal/model"
)

// PostFilter selects the posts that ViewerID may see, from one author when AuthorID is set.
type PostFilter struct {
	ViewerID uuid.UUID
	AuthorID *uuid.UUID
}

func (s *Store) selectVisiblePosts(ctx context.Context, viewerID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).
		Select("posts.*, (SELECT count(*) FROM comments WHERE post_id = posts.id AND ?) AS comment_count",
			excludeBlocked("comments.author_id", viewerID)).
		Where(excludeBlocked("posts.author_id", viewerID)).
		Preload("Author").Preload("Pet")
}

// ListPosts returns a page of posts with their Author, Pet and CommentCount.
func (s *Store) ListPosts(
	ctx context.Context,
	filter PostFilter,
	request model.PageRequest,
) (model.Page[model.Post], error) {
	query := s.selectVisiblePosts(ctx, filter.ViewerID)
	if filter.AuthorID != nil {
		query = query.Where("author_id = ?", *filter.AuthorID)
	}
	return findPage(query, request, "created_at", func(post model.Post) cursor {
		return cursor{post.CreatedAt, post.ID}
	})
}

// GetVisiblePost returns a post whose author has no block with the viewer.
func (s *Store) GetVisiblePost(ctx context.Context, viewerID, id uuid.UUID) (model.Post, error) {
	return takeRow[model.Post](s.selectVisiblePosts(ctx, viewerID).Where("id = ?", id))
}

// GetPost returns a post without regard to blocks.
func (s *Store) GetPost(ctx context.Context, id uuid.UUID) (model.Post, error) {
	return takeRow[model.Post](s.db.WithContext(ctx).Where("id = ?", id))
}

// GetOwnPost is GetVisiblePost for a post that authorID wrote.
func (s *Store) GetOwnPost(ctx context.Context, authorID, id uuid.UUID) (model.Post, error) {
	return takeRow[model.Post](s.selectVisiblePosts(ctx, authorID).Where("id = ? AND author_id = ?", id, authorID))
}

// InsertPost inserts the post unless its id exists.
func (s *Store) InsertPost(ctx context.Context, post model.Post) (isInserted bool, err error) {
	return insertOnce(s.db.WithContext(ctx), &post)
}

// DeletePost deletes one of the author's posts and its comments, but not its file.
func (s *Store) DeletePost(ctx context.Context, authorID, id uuid.UUID) error {
	return deleteRow[model.Post](s.db.WithContext(ctx).Where("id = ? AND author_id = ?", id, authorID))
}
