// Package model holds the entities, their validation and the coded error type. It performs no I/O.
package model

import (
	"errors"
	"fmt"
	"time"
)

// ErrorCode is the stable identifier that the API returns and the app translates.
type ErrorCode string

// Error codes. The ErrorCode schema of openapi.yaml lists the same values.
const (
	CodeInvalidRequest         ErrorCode = "invalid_request"
	CodeUnauthorized           ErrorCode = "unauthorized"
	CodeInvalidCode            ErrorCode = "invalid_code"
	CodeEmailCodeRequired      ErrorCode = "email_code_required"
	CodeNotFound               ErrorCode = "not_found"
	CodeConflict               ErrorCode = "conflict"
	CodeRateLimited            ErrorCode = "rate_limited"
	CodeUnavailable            ErrorCode = "unavailable"
	CodeInternal               ErrorCode = "internal"
	CodeRequestTooLarge        ErrorCode = "request_too_large"
	CodeFileEmpty              ErrorCode = "file_empty"
	CodeFileInUse              ErrorCode = "file_in_use"
	CodeImageUnsupported       ErrorCode = "image_unsupported"
	CodeImageCorrupt           ErrorCode = "image_corrupt"
	CodeImageTooLarge          ErrorCode = "image_too_large"
	CodeTagUnknown             ErrorCode = "tag_unknown"
	CodeTagAlreadyLinked       ErrorCode = "tag_already_linked"
	CodeTagDeactivated         ErrorCode = "tag_deactivated"
	CodeChipAlreadyRegistered  ErrorCode = "chip_already_registered"
	CodeBlocked                ErrorCode = "blocked"
	CodeBackupContactLimit     ErrorCode = "backup_contact_limit"
	CodeBackupContactDuplicate ErrorCode = "backup_contact_duplicate"
	CodeSMSUnavailable         ErrorCode = "sms_unavailable"
)

// Error codes that only the public pages produce.
const (
	CodeTagUnassigned     ErrorCode = "tag_unassigned"
	CodeChipNotRegistered ErrorCode = "chip_not_registered"
)

// FieldCode says what is wrong with one input field.
type FieldCode string

// Field codes. The FieldErrorCode schema of openapi.yaml lists the same values.
const (
	FieldRequired             FieldCode = "required"
	FieldInvalid              FieldCode = "invalid"
	FieldTooLong              FieldCode = "too_long"
	FieldOutOfRange           FieldCode = "out_of_range"
	FieldFutureDate           FieldCode = "future_date"
	FieldInvalidEmail         FieldCode = "invalid_email"
	FieldInvalidPhone         FieldCode = "invalid_phone"
	FieldInvalidTagCode       FieldCode = "invalid_tag_code"
	FieldChipDigitMissing     FieldCode = "chip_digit_missing"
	FieldChipDigitExtra       FieldCode = "chip_digit_extra"
	FieldChipRounded          FieldCode = "chip_rounded"
	FieldChipInvalidLength    FieldCode = "chip_invalid_length"
	FieldChipInvalidCharacter FieldCode = "chip_invalid_character"
)

// Error is a failure whose code and detail are safe to return to the client.
type Error struct {
	Code   ErrorCode
	Detail string
	// Field and FieldCode are set when one input field caused the failure.
	Field     string
	FieldCode FieldCode
	// RetryAfter is set with CodeRateLimited.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// NewError returns an Error with a formatted detail.
func NewError(code ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewFieldError returns a CodeInvalidRequest error for one field.
func NewFieldError(field string, fieldCode FieldCode) error {
	return &Error{
		Code:      CodeInvalidRequest,
		Detail:    fmt.Sprintf("field %s: %s", field, fieldCode),
		Field:     field,
		FieldCode: fieldCode,
	}
}

// AsError returns the Error in err's chain, or a CodeInternal error that reveals nothing of err.
func AsError(err error) *Error {
	if codedError, ok := errors.AsType[*Error](err); ok {
		return codedError
	}
	return &Error{Code: CodeInternal, Detail: "internal server error"}
}

// HasCode reports whether err's chain holds an Error with the given code.
func HasCode(err error, code ErrorCode) bool {
	return err != nil && AsError(err).Code == code
}
