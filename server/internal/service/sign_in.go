package service

import (
	"context"
	"errors"
	"strings"

	"pawhail/server/internal/model"
)

// SignInRequest holds what every way of signing in needs besides its credential.
type SignInRequest struct {
	ClientIP    string
	Preferences model.Preferences
}

func buildEmailSubject(email string) string {
	return "email:" + email
}

// RequestSignInCode e-mails a code. It behaves the same whether or not the account exists.
func (s *Service) RequestSignInCode(ctx context.Context, request SignInRequest, emailInput string) error {
	email, err := model.ParseEmail("email", emailInput)
	if err != nil {
		return err
	}
	if err := s.Limiter.CheckLimit(ctx, signInRequestsPerIP, request.ClientIP); err != nil {
		return err
	}
	err = s.sendVerificationCode(ctx, codeRequest{
		subject:   buildEmailSubject(email),
		channel:   model.ChannelEmail,
		recipient: email,
		locale:    request.Preferences.Locale,
		messageID: "signInCode",
	})
	if errors.Is(err, model.ErrPermanent) {
		return model.NewFieldError("email", model.FieldInvalidEmail)
	}
	return err
}

// VerifySignInCode consumes the code and returns the address's account, creating it if needed.
func (s *Service) VerifySignInCode(
	ctx context.Context,
	request SignInRequest,
	emailInput, code string,
) (model.User, error) {
	email, err := model.ParseEmail("email", emailInput)
	if err != nil {
		return model.User{}, err
	}
	if err := s.Limiter.CheckLimit(ctx, signInRequestsPerIP, request.ClientIP); err != nil {
		return model.User{}, err
	}
	if err := s.consumeVerificationCode(ctx, buildEmailSubject(email), code); err != nil {
		return model.User{}, err
	}
	return s.Store.GetOrCreateUser(ctx, model.NewUser(email, request.Preferences, s.Now()))
}

// VerifyGoogleSignIn returns the account of the token's subject. An unknown subject is linked by
// e-mail only where Google is the authority for that address.
func (s *Service) VerifyGoogleSignIn(ctx context.Context, request SignInRequest, idToken string) (model.User, error) {
	if s.Google == nil {
		return model.User{}, model.NewError(model.CodeEmailCodeRequired, "Google sign-in is not configured")
	}
	if err := s.Limiter.CheckLimit(ctx, signInRequestsPerIP, request.ClientIP); err != nil {
		return model.User{}, err
	}
	identity, err := s.Google.VerifyIDToken(ctx, idToken)
	if err != nil {
		return model.User{}, err
	}
	user, err := s.Store.GetUserByAuthSubject(ctx, identity.Subject)
	if !model.HasCode(err, model.CodeNotFound) {
		return user, err
	}
	return s.linkGoogleIdentity(ctx, identity, request.Preferences)
}

func (s *Service) linkGoogleIdentity(
	ctx context.Context, identity model.GoogleIdentity, preferences model.Preferences,
) (model.User, error) {
	email, err := model.ParseEmail("email", identity.Email)
	isAuthoritative := identity.EmailVerified && (strings.HasSuffix(email, "@gmail.com") || identity.HostedDomain != "")
	if err != nil || !isAuthoritative {
		return model.User{}, model.NewError(
			model.CodeEmailCodeRequired,
			"Google is not authoritative for the token's e-mail",
		)
	}
	user, err := s.Store.GetOrCreateUser(ctx, model.NewUser(email, preferences, s.Now()))
	if err != nil {
		return model.User{}, err
	}
	return s.Store.UpdateUser(ctx, user.ID, func(user *model.User) error {
		if user.AuthSubject != nil && *user.AuthSubject != identity.Subject {
			return model.NewError(model.CodeEmailCodeRequired, "account is linked to another Google subject")
		}
		user.AuthSubject = &identity.Subject
		return nil
	})
}
