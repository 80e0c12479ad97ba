package service

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

// buildPhoneSubject includes the number, so a code sent to one number cannot verify another.
func buildPhoneSubject(userID uuid.UUID, phone string) string {
	return fmt.Sprintf("phone:%s:%s", userID, phone)
}

// RequestPhoneCode texts a code to the number and then stores the number, so a failure to send
// leaves the previous verified number in place.
func (s *Service) RequestPhoneCode(ctx context.Context, userID uuid.UUID, phoneInput string) (model.User, error) {
	if !s.HasChannel(model.ChannelSMS) {
		return model.User{}, model.NewError(model.CodeSMSUnavailable, "no SMS gateway is configured")
	}
	phone, err := model.ParsePhone("phone", phoneInput, s.Config.PhoneRegion)
	if err != nil {
		return model.User{}, err
	}
	if err := s.Limiter.CheckLimit(ctx, phoneCodesPerUser, userID.String()); err != nil {
		return model.User{}, err
	}
	user, err := s.Store.GetUser(ctx, userID)
	if err != nil {
		return model.User{}, err
	}
	err = s.sendVerificationCode(ctx, codeRequest{
		subject:   buildPhoneSubject(userID, phone),
		userID:    &userID,
		channel:   model.ChannelSMS,
		recipient: phone,
		locale:    user.Locale,
		messageID: "phoneCode",
	})
	if errors.Is(err, model.ErrPermanent) {
		return model.User{}, model.NewFieldError("phone", model.FieldInvalidPhone)
	}
	if err != nil {
		return model.User{}, err
	}
	return s.Store.UpdateUser(ctx, userID, func(user *model.User) error {
		user.PhoneVerified = user.PhoneVerified && lo.FromPtr(user.Phone) == phone
		user.Phone = &phone
		return nil
	})
}

// VerifyPhoneCode marks the user's current number as verified.
func (s *Service) VerifyPhoneCode(ctx context.Context, userID uuid.UUID, code string) (model.User, error) {
	user, err := s.Store.GetUser(ctx, userID)
	if err != nil {
		return model.User{}, err
	}
	phone := lo.FromPtr(user.Phone)
	if err := s.consumeVerificationCode(ctx, buildPhoneSubject(userID, phone), code); err != nil {
		return model.User{}, err
	}
	return s.Store.UpdateUser(ctx, userID, func(user *model.User) error {
		user.Phone, user.PhoneVerified = &phone, true
		return nil
	})
}
