package api

import (
	"context"

	"github.com/samber/lo"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

func (h *handler) GetCapabilities(
	context.Context,
	openapi.GetCapabilitiesRequestObject,
) (openapi.GetCapabilitiesResponseObject, error) {
	return openapi.GetCapabilities200JSONResponse{
		PushAvailable: h.service.HasChannel(model.ChannelPush),
		SmsAvailable:  h.service.HasChannel(model.ChannelSMS),
		SupportEmail:  h.service.Config.SupportEmail,
		ChipDatabases: lo.CoalesceSliceOrEmpty(h.service.ListChipDatabases()),
	}, nil
}

func (h *handler) GetUser(
	ctx context.Context, _ openapi.GetUserRequestObject,
) (openapi.GetUserResponseObject, error) {
	user, err := h.store.GetUser(ctx, getUserID(ctx))
	return openapi.GetUser200JSONResponse(toUser(user)), err
}

func (h *handler) UpdateUser(
	ctx context.Context, request openapi.UpdateUserRequestObject,
) (openapi.UpdateUserResponseObject, error) {
	body := request.Body
	user, err := h.store.UpdateUser(ctx, getUserID(ctx), func(user *model.User) error {
		applyString(&user.Units, body.Units)
		applyString(&user.Locale, body.Locale)
		applyValue(&user.PushEnabled, body.PushEnabled)
		applyValue(&user.SMSEnabled, body.SmsEnabled)
		if body.ContactsConfirmedAt != nil {
			user.ContactsConfirmedAt = lo.Latest(
				user.ContactsConfirmedAt,
				lo.Earliest(*body.ContactsConfirmedAt, h.service.Now()),
			)
		}
		if body.DisplayName != nil {
			return user.SetDisplayName(*body.DisplayName)
		}
		return nil
	})
	return openapi.UpdateUser200JSONResponse(toUser(user)), err
}

func (h *handler) DeleteUser(
	ctx context.Context, _ openapi.DeleteUserRequestObject,
) (openapi.DeleteUserResponseObject, error) {
	return openapi.DeleteUser204Response{}, h.service.DeleteAccount(ctx, getUserID(ctx))
}

func (h *handler) RequestPhoneCode(
	ctx context.Context, request openapi.RequestPhoneCodeRequestObject,
) (openapi.RequestPhoneCodeResponseObject, error) {
	user, err := h.service.RequestPhoneCode(ctx, getUserID(ctx), request.Body.Phone)
	return openapi.RequestPhoneCode200JSONResponse(toUser(user)), err
}

func (h *handler) VerifyPhoneCode(
	ctx context.Context, request openapi.VerifyPhoneCodeRequestObject,
) (openapi.VerifyPhoneCodeResponseObject, error) {
	user, err := h.service.VerifyPhoneCode(ctx, getUserID(ctx), request.Body.Code)
	return openapi.VerifyPhoneCode200JSONResponse(toUser(user)), err
}

func (h *handler) RegisterDevice(
	ctx context.Context, request openapi.RegisterDeviceRequestObject,
) (openapi.RegisterDeviceResponseObject, error) {
	session, token := getCaller(ctx).session, model.NormalizeLine(request.Body.Token)
	if token == "" {
		return nil, model.NewFieldError("token", model.FieldRequired)
	}
	device := model.Device{
		Token:     token,
		SessionID: session.ID,
		UserID:    session.UserID,
		Platform:  model.Platform(request.Body.Platform),
	}
	return openapi.RegisterDevice204Response{}, h.store.SaveDevice(ctx, device)
}

func (h *handler) UnregisterDevice(
	ctx context.Context, _ openapi.UnregisterDeviceRequestObject,
) (openapi.UnregisterDeviceResponseObject, error) {
	return openapi.UnregisterDevice204Response{}, h.store.DeleteSessionDevice(ctx, getCaller(ctx).session.ID)
}

func (h *handler) GetUnreadCounts(
	ctx context.Context, _ openapi.GetUnreadCountsRequestObject,
) (openapi.GetUnreadCountsResponseObject, error) {
	counts, err := h.store.GetUnreadCounts(ctx, getUserID(ctx))
	return openapi.GetUnreadCounts200JSONResponse(counts), err
}

func (h *handler) SendTestAlert(
	ctx context.Context, _ openapi.SendTestAlertRequestObject,
) (openapi.SendTestAlertResponseObject, error) {
	channels, err := h.service.SendTestAlert(ctx, getUserID(ctx))
	return openapi.SendTestAlert200JSONResponse{Channels: convertStrings[openapi.Channel](channels)}, err
}

func toUser(user model.User) openapi.User {
	return openapi.User{
		ID:                  user.ID,
		Email:               user.Email,
		DisplayName:         user.DisplayName,
		Phone:               toNullable(user.Phone),
		PhoneVerified:       user.PhoneVerified,
		Units:               openapi.WeightUnit(user.Units),
		Locale:              openapi.Locale(user.Locale),
		PushEnabled:         user.PushEnabled,
		SmsEnabled:          user.SMSEnabled,
		ContactsConfirmedAt: user.ContactsConfirmedAt,
		CreatedAt:           user.CreatedAt,
	}
}
