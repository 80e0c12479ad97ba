package api

import (
	"context"

	"github.com/samber/lo"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
)

func (h *handler) RequestSignInCode(
	ctx context.Context, request openapi.RequestSignInCodeRequestObject,
) (openapi.RequestSignInCodeResponseObject, error) {
	err := h.service.RequestSignInCode(ctx, newSignInRequest(ctx, request.Body.Locale, nil), request.Body.Email)
	return openapi.RequestSignInCode204Response{}, err
}

func (h *handler) VerifySignInCode(
	ctx context.Context, request openapi.VerifySignInCodeRequestObject,
) (openapi.VerifySignInCodeResponseObject, error) {
	body := request.Body
	user, err := h.service.VerifySignInCode(ctx, newSignInRequest(ctx, body.Locale, body.Units), body.Email, body.Code)
	if err != nil {
		return nil, err
	}
	token, err := h.service.CreateSession(ctx, user.ID)
	return openapi.VerifySignInCode200JSONResponse{Token: token, User: toUser(user)}, err
}

func (h *handler) SignInWithGoogle(
	ctx context.Context, request openapi.SignInWithGoogleRequestObject,
) (openapi.SignInWithGoogleResponseObject, error) {
	body := request.Body
	user, err := h.service.VerifyGoogleSignIn(ctx, newSignInRequest(ctx, body.Locale, body.Units), body.IDToken)
	if err != nil {
		return nil, err
	}
	token, err := h.service.CreateSession(ctx, user.ID)
	return openapi.SignInWithGoogle200JSONResponse{Token: token, User: toUser(user)}, err
}

func (h *handler) DeleteSession(
	ctx context.Context, _ openapi.DeleteSessionRequestObject,
) (openapi.DeleteSessionResponseObject, error) {
	return openapi.DeleteSession204Response{}, h.store.DeleteSession(ctx, getCaller(ctx).session.ID)
}

func newSignInRequest(ctx context.Context, locale *openapi.Locale, units *openapi.WeightUnit) service.SignInRequest {
	return service.SignInRequest{
		ClientIP:    getCaller(ctx).clientIP,
		Preferences: model.Preferences{Locale: string(lo.FromPtr(locale)), Units: model.WeightUnit(lo.FromPtr(units))},
	}
}
