package service

import (
	"context"
	"strings"
	"unicode"

	"pawhail/server/internal/model"
)

// ResolveCode resolves the tag code or public id in a profile URL. An active tag is exempt from
// the lookup limit; every other outcome counts, so the limit reveals nothing about a code.
func (s *Service) ResolveCode(ctx context.Context, input, clientIP string) (model.ScanTarget, error) {
	target, err := s.ResolveCodeWithoutLimit(ctx, input)
	if err == nil && target.Source == model.SourceTag {
		return target, nil
	}
	if limitErr := s.checkPublicLimit(ctx, lookupsPerIP, clientIP); limitErr != nil {
		return model.ScanTarget{}, limitErr
	}
	return target, err
}

// ResolveCodeWithoutLimit is for routes that also need a secret which only the profile page gives
// out, and that answer alike for an unknown code and a wrong secret.
func (s *Service) ResolveCodeWithoutLimit(ctx context.Context, input string) (model.ScanTarget, error) {
	code, ok := model.ParseCode(input)
	if !ok {
		return model.ScanTarget{}, model.NewError(model.CodeNotFound, "input is not a tag code or public id")
	}
	if len(code) == model.PublicIDLength {
		return s.Store.GetTargetByPublicID(ctx, code)
	}
	target, err := s.Store.GetTargetByTagCode(ctx, code)
	if !model.HasCode(err, model.CodeNotFound) {
		return target, err
	}

	tag, err := s.Store.GetTagByCode(ctx, code)
	switch {
	case err != nil:
		return model.ScanTarget{}, err
	case tag.State == model.TagUnassigned:
		return model.ScanTarget{}, model.NewError(model.CodeTagUnassigned, "tag is not linked to a pet")
	default:
		return model.ScanTarget{}, model.NewError(model.CodeTagDeactivated, "tag is deactivated")
	}
}

// ResolveLookup resolves the lookup field: a tag code or public id first, then a chip number.
func (s *Service) ResolveLookup(ctx context.Context, input, clientIP string) (model.ScanTarget, error) {
	target, codeErr := s.ResolveCode(ctx, input, clientIP)
	if !model.HasCode(codeErr, model.CodeNotFound) {
		return target, codeErr
	}

	number, err := model.ParseChipNumber(input)
	if err != nil {
		// Eight digits are more likely a mistyped chip number than an unknown public id.
		if code, isCode := model.ParseCode(input); isCode && strings.ContainsFunc(code, unicode.IsLetter) {
			return model.ScanTarget{}, codeErr
		}
		return model.ScanTarget{}, err
	}
	target, err = s.Store.GetTargetByChipNumber(ctx, number)
	if model.HasCode(err, model.CodeNotFound) {
		return model.ScanTarget{}, model.NewError(model.CodeChipNotRegistered, "chip number is not registered")
	}
	return target, err
}
