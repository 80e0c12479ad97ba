// Package api implements the JSON API of openapi.yaml. Each exported method of handler is the
// operation of the same name, and is documented there.
package api

import (
	"fmt"

	"github.com/gin-gonic/gin"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
	"pawhail/server/internal/store"
)

type handler struct {
	service *service.Service
	store   *store.Store
}

// RegisterRoutes adds every operation to router.
func RegisterRoutes(router gin.IRouter, useCases *service.Service) error {
	specification, err := openapi.GetSpec()
	if err != nil {
		return fmt.Errorf("load OpenAPI specification: %w", err)
	}
	// The generated default error handlers would send err.Error() to the client.
	writeMalformedRequest := func(c *gin.Context, _ error) {
		writeProblem(c, model.NewError(model.CodeInvalidRequest, "a parameter or the request body is malformed"))
	}
	strictHandler := openapi.NewStrictHandlerWithOptions(
		&handler{service: useCases, store: useCases.Store},
		[]openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  writeMalformedRequest,
			HandlerErrorFunc:         writeProblem,
			ResponseErrorHandlerFunc: writeProblem,
		})
	group := router.Group("", newRequestGuard(specification, useCases).checkRequest)
	openapi.RegisterHandlersWithOptions(group, strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { writeMalformedRequest(c, err) },
	})
	return nil
}

// copyContext is needed because the generated code passes *gin.Context as the context.Context. Gin
// reuses that value for the next request while database/sql may still be watching it.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
