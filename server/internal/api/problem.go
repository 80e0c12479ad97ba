package api

import (
	"cmp"
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

var statusesByCode = map[model.ErrorCode]int{
	model.CodeInvalidRequest:         http.StatusBadRequest,
	model.CodeFileEmpty:              http.StatusBadRequest,
	model.CodeUnauthorized:           http.StatusUnauthorized,
	model.CodeInvalidCode:            http.StatusUnauthorized,
	model.CodeEmailCodeRequired:      http.StatusForbidden,
	model.CodeBlocked:                http.StatusForbidden,
	model.CodeNotFound:               http.StatusNotFound,
	model.CodeTagUnknown:             http.StatusNotFound,
	model.CodeConflict:               http.StatusConflict,
	model.CodeFileInUse:              http.StatusConflict,
	model.CodeTagAlreadyLinked:       http.StatusConflict,
	model.CodeTagDeactivated:         http.StatusConflict,
	model.CodeChipAlreadyRegistered:  http.StatusConflict,
	model.CodeBackupContactLimit:     http.StatusConflict,
	model.CodeBackupContactDuplicate: http.StatusConflict,
	model.CodeSMSUnavailable:         http.StatusConflict,
	model.CodeRequestTooLarge:        http.StatusRequestEntityTooLarge,
	model.CodeImageUnsupported:       http.StatusUnsupportedMediaType,
	model.CodeImageCorrupt:           http.StatusUnprocessableEntity,
	model.CodeImageTooLarge:          http.StatusUnprocessableEntity,
	model.CodeRateLimited:            http.StatusTooManyRequests,
	model.CodeUnavailable:            http.StatusServiceUnavailable,
}

var fieldCodesBySchemaKeyword = map[string]model.FieldCode{
	"required":  model.FieldRequired,
	"maxLength": model.FieldTooLong,
}

// writeProblem ends the request with the RFC 9457 form of err.
func writeProblem(c *gin.Context, err error) {
	codedError := model.AsError(translateTransportError(err))
	status := cmp.Or(statusesByCode[codedError.Code], http.StatusInternalServerError)
	if status >= http.StatusInternalServerError {
		// The request log prints the errors of the context.
		_ = c.Error(err)
	}
	if c.Writer.Written() {
		// Breaking the connection is the only way left to say that a download is incomplete.
		panic(http.ErrAbortHandler)
	}

	problem := openapi.Problem{
		Type:   "about:blank",
		Title:  http.StatusText(status),
		Status: status,
		Code:   openapi.ErrorCode(codedError.Code),
		Detail: codedError.Detail,
	}
	if codedError.Field != "" {
		problem.Errors = &[]openapi.FieldError{
			{Field: codedError.Field, Code: openapi.FieldErrorCode(codedError.FieldCode)},
		}
	}
	if codedError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(codedError.RetryAfter.Seconds()))))
	}
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, problem)
}

// translateTransportError gives a code to the errors of the body limit and the validator.
func translateTransportError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return model.NewError(model.CodeRequestTooLarge, "request body exceeds %d bytes", sizeError.Limit)
	}
	requestError, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return err
	}
	if requestError.Parameter != nil {
		return model.NewFieldError(requestError.Parameter.Name, model.FieldInvalid)
	}
	schemaError, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return model.NewError(model.CodeInvalidRequest, "request body must be valid JSON of type application/json")
	}
	field := strings.Join(schemaError.JSONPointer(), ".")
	if field == "" {
		return model.NewError(model.CodeInvalidRequest, "request body: %s", schemaError.Reason)
	}
	return model.NewFieldError(field, cmp.Or(fieldCodesBySchemaKeyword[schemaError.SchemaField], model.FieldInvalid))
}
