package api

import (
	"context"

	"github.com/samber/lo"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

func (h *handler) GetOwnerCard(
	ctx context.Context, request openapi.GetOwnerCardRequestObject,
) (openapi.GetOwnerCardResponseObject, error) {
	user, err := h.store.GetVisibleUser(ctx, getUserID(ctx), request.UserID)
	return openapi.GetOwnerCard200JSONResponse(toOwnerCard(user)), err
}

func (h *handler) ListBlockedOwners(
	ctx context.Context, request openapi.ListBlockedOwnersRequestObject,
) (openapi.ListBlockedOwnersResponseObject, error) {
	params := request.Params
	page, err := h.store.ListBlockedUsers(ctx, getUserID(ctx), newPageRequest(params.Cursor, params.Limit))
	return openapi.ListBlockedOwners200JSONResponse{
		Items: convertItems(page.Items, toOwnerCard), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) BlockOwner(
	ctx context.Context, request openapi.BlockOwnerRequestObject,
) (openapi.BlockOwnerResponseObject, error) {
	if request.UserID == getUserID(ctx) {
		return nil, model.NewFieldError("userId", model.FieldInvalid)
	}
	block := model.Block{BlockerID: getUserID(ctx), BlockedID: request.UserID}
	return openapi.BlockOwner204Response{}, h.store.CreateBlock(ctx, block)
}

func (h *handler) UnblockOwner(
	ctx context.Context, request openapi.UnblockOwnerRequestObject,
) (openapi.UnblockOwnerResponseObject, error) {
	block := model.Block{BlockerID: getUserID(ctx), BlockedID: request.UserID}
	return openapi.UnblockOwner204Response{}, h.store.DeleteBlock(ctx, block)
}

func (h *handler) CreateReport(
	ctx context.Context, request openapi.CreateReportRequestObject,
) (openapi.CreateReportResponseObject, error) {
	body := request.Body
	return openapi.CreateReport204Response{}, h.service.CreateReport(ctx, model.Report{
		ID:         body.ID,
		ReporterID: getUserID(ctx),
		TargetType: model.ReportTargetType(body.TargetType),
		TargetID:   body.TargetID,
		Reason:     string(body.Reason),
		Details:    lo.FromPtr(body.Details),
	})
}

// toOwnerCard is all that one owner learns about another.
func toOwnerCard(user model.User) openapi.OwnerCard {
	return openapi.OwnerCard{ID: user.ID, DisplayName: user.DisplayName, MemberSince: user.CreatedAt}
}
