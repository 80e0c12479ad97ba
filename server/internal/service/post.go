package service

import (
	"context"

	"github.com/google/uuid"

	"pawhail/server/internal/media"
	"pawhail/server/internal/model"
)

// CreatePost publishes a post. Its photo and its pet, if given, must be the author's own.
func (s *Service) CreatePost(ctx context.Context, post model.Post) (model.Post, error) {
	var err error
	if post.Text, err = model.ParseCommunityText(post.Text); err != nil {
		return model.Post{}, err
	}
	if err := s.Limiter.CheckLimit(ctx, postsPerUser, post.AuthorID.String()); err != nil {
		return model.Post{}, err
	}
	if post.PetID != nil {
		if _, err := s.Store.GetPet(ctx, post.AuthorID, *post.PetID); err != nil {
			return model.Post{}, err
		}
	}
	var file model.File
	if post.PhotoKey != nil {
		if file, err = s.convertToPhoto(ctx, post.AuthorID, *post.PhotoKey, post.ID); err != nil {
			return model.Post{}, err
		}
		post.PhotoKey = &file.ObjectKey
	}
	err = s.runTransaction(ctx, func(tx *transaction) error {
		if isInserted, err := tx.InsertPost(ctx, post); err != nil || !isInserted || post.PhotoKey == nil {
			return err
		}
		return s.attachPhotoFile(ctx, tx, file)
	})
	if err != nil {
		return model.Post{}, err
	}
	return s.Store.GetOwnPost(ctx, post.AuthorID, post.ID)
}

// DeletePost deletes one of the author's posts with its comments and photo.
func (s *Service) DeletePost(ctx context.Context, authorID, id uuid.UUID) error {
	return s.deleteWithFiles(ctx, authorID, func(tx *transaction) error { return tx.DeletePost(ctx, authorID, id) })
}

// DeletePostAsOperator is DeletePost for a post by any author.
func (s *Service) DeletePostAsOperator(ctx context.Context, id uuid.UUID) error {
	post, err := s.Store.GetPost(ctx, id)
	if err != nil {
		return err
	}
	return s.DeletePost(ctx, post.AuthorID, id)
}

// OpenPostPhoto opens the post's own photo or, while its pet is lost, that pet's cover photo.
func (s *Service) OpenPostPhoto(ctx context.Context, viewerID, id uuid.UUID) (media.Content, error) {
	post, err := s.Store.GetVisiblePost(ctx, viewerID, id)
	switch {
	case err != nil:
		return media.Content{}, err
	case post.PhotoKey != nil:
		return s.Storage.OpenVariant(ctx, *post.PhotoKey, model.VariantFull)
	case post.Pet != nil && post.Pet.Status == model.StatusLost:
		return s.OpenCoverPhoto(ctx, *post.Pet, model.VariantFull)
	default:
		return media.Content{}, model.NewError(model.CodeNotFound, "post %s has no photo", id)
	}
}

// CreateComment adds a comment to a post that its author can see.
func (s *Service) CreateComment(ctx context.Context, comment model.Comment) (model.Comment, error) {
	var err error
	if comment.Text, err = model.ParseCommunityText(comment.Text); err != nil {
		return model.Comment{}, err
	}
	if err := s.Limiter.CheckLimit(ctx, commentsPerUser, comment.AuthorID.String()); err != nil {
		return model.Comment{}, err
	}
	err = s.runTransaction(ctx, func(tx *transaction) error {
		post, err := tx.GetVisiblePost(ctx, comment.AuthorID, comment.PostID)
		if err != nil {
			return err
		}
		tx.invalidateAfterCommit(post.AuthorID, model.ResourceComments)
		comment, err = tx.CreateComment(ctx, comment)
		return err
	})
	return comment, err
}
