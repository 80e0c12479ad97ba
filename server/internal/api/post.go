package api

import (
	"context"
	"fmt"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

func (h *handler) ListPosts(
	ctx context.Context, request openapi.ListPostsRequestObject,
) (openapi.ListPostsResponseObject, error) {
	params := request.Params
	filter := store.PostFilter{ViewerID: getUserID(ctx), AuthorID: params.AuthorID}
	page, err := h.store.ListPosts(ctx, filter, newPageRequest(params.Cursor, params.Limit))
	return openapi.ListPosts200JSONResponse{
		Items: convertItems(page.Items, h.toPost), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) GetPost(
	ctx context.Context, request openapi.GetPostRequestObject,
) (openapi.GetPostResponseObject, error) {
	post, err := h.store.GetVisiblePost(ctx, getUserID(ctx), request.ID)
	return openapi.GetPost200JSONResponse(h.toPost(post)), err
}

func (h *handler) CreatePost(
	ctx context.Context, request openapi.CreatePostRequestObject,
) (openapi.CreatePostResponseObject, error) {
	body := request.Body
	post, err := h.service.CreatePost(ctx, model.Post{
		ID: body.ID, AuthorID: getUserID(ctx), Text: body.Text, PhotoKey: body.PhotoKey, PetID: body.PetID,
	})
	return openapi.CreatePost201JSONResponse(h.toPost(post)), err
}

func (h *handler) DeletePost(
	ctx context.Context, request openapi.DeletePostRequestObject,
) (openapi.DeletePostResponseObject, error) {
	return openapi.DeletePost204Response{}, h.service.DeletePost(ctx, getUserID(ctx), request.ID)
}

func (h *handler) DownloadPostPhoto(
	ctx context.Context, request openapi.DownloadPostPhotoRequestObject,
) (openapi.DownloadPostPhotoResponseObject, error) {
	content, err := h.service.OpenPostPhoto(ctx, getUserID(ctx), request.ID)
	return openapi.DownloadPostPhoto200ImageJpegResponse{Body: content, ContentLength: content.SizeBytes}, err
}

func (h *handler) ListComments(
	ctx context.Context, request openapi.ListCommentsRequestObject,
) (openapi.ListCommentsResponseObject, error) {
	params := request.Params
	if _, err := h.store.GetVisiblePost(ctx, getUserID(ctx), request.ID); err != nil {
		return nil, err
	}
	filter := store.CommentFilter{ViewerID: getUserID(ctx), PostID: &request.ID}
	page, err := h.store.ListComments(ctx, filter, newPageRequest(params.Cursor, params.Limit))
	return openapi.ListComments200JSONResponse{
		Items: convertItems(page.Items, toComment), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) CreateComment(
	ctx context.Context, request openapi.CreateCommentRequestObject,
) (openapi.CreateCommentResponseObject, error) {
	comment, err := h.service.CreateComment(ctx, model.Comment{
		ID: request.Body.ID, PostID: request.ID, AuthorID: getUserID(ctx), Text: request.Body.Text,
	})
	return openapi.CreateComment201JSONResponse(toComment(comment)), err
}

func (h *handler) DeleteComment(
	ctx context.Context, request openapi.DeleteCommentRequestObject,
) (openapi.DeleteCommentResponseObject, error) {
	return openapi.DeleteComment204Response{}, h.store.DeleteComment(ctx, getUserID(ctx), request.ID)
}

// toPost exposes the pet's page and cover photo only while the pet is lost.
func (h *handler) toPost(post model.Post) openapi.Post {
	var pet *openapi.PostPet
	var photoPath, profileURL *string
	if post.Pet != nil && post.Pet.Status == model.StatusLost {
		profileURL = new(h.service.BuildProfileURL(post.Pet.PublicID))
		if post.Pet.CoverPhotoID != nil {
			// The query changes with the cover, so that the app's image cache follows it.
			photoPath = new(fmt.Sprintf("/posts/%s/photo?v=%s", post.ID, post.Pet.CoverPhotoID))
		}
	}
	if post.Pet != nil {
		pet = &openapi.PostPet{
			Name:   post.Pet.Name,
			Status: openapi.PetStatus(post.Pet.Status),
			URL:    toNullable(profileURL),
		}
	}
	if post.PhotoKey != nil {
		photoPath = new(fmt.Sprintf("/posts/%s/photo", post.ID))
	}
	return openapi.Post{
		ID:           post.ID,
		Author:       toOwnerCard(post.Author),
		Text:         post.Text,
		PhotoPath:    toNullable(photoPath),
		Pet:          toNullable(pet),
		CommentCount: post.CommentCount,
		CreatedAt:    post.CreatedAt,
	}
}

func toComment(comment model.Comment) openapi.Comment {
	return openapi.Comment{
		ID:        comment.ID,
		PostID:    comment.PostID,
		Author:    toOwnerCard(comment.Author),
		Text:      comment.Text,
		CreatedAt: comment.CreatedAt,
	}
}
