package api

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"pawhail/server/internal/model"
	"pawhail/server/internal/ratelimit"
	"pawhail/server/internal/service"
)

const (
	maxJSONSizeBytes = 64 << 10
	// maxUploadSizeBytes allows for the multipart framing around the file.
	maxUploadSizeBytes = model.MaxFileSizeBytes + maxJSONSizeBytes
	uploadRoute        = "POST /files"
)

// transferTimeouts replace the server's timeouts on the routes that carry files.
var transferTimeouts = map[string]time.Duration{
	uploadRoute:            15 * time.Minute,
	"GET /files/:key":      15 * time.Minute,
	"GET /posts/:id/photo": 5 * time.Minute,
	"GET /me/export":       2 * time.Hour,
}

type callerKey struct{}

// caller describes who sent the request. session is zero on the sign-in routes.
type caller struct {
	session  model.Session
	clientIP string
}

func getCaller(ctx context.Context) caller {
	return ctx.Value(callerKey{}).(caller)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getCaller(ctx).session.UserID
}

// requestGuard enforces openapi.yaml before a handler runs.
type requestGuard struct {
	// routes is keyed by method and Gin pattern.
	routes  map[string]*routers.Route
	service *service.Service
}

func newRequestGuard(specification *openapi3.T, useCases *service.Service) requestGuard {
	guard := requestGuard{routes: map[string]*routers.Route{}, service: useCases}
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	for path, item := range specification.Paths.Map() {
		for method, operation := range item.Operations() {
			guard.routes[method+" "+toGinPattern.Replace(path)] = &routers.Route{
				Spec: specification, Path: path, PathItem: item, Method: method, Operation: operation,
			}
		}
	}
	return guard
}

// checkRequest limits the body, authenticates and validates, in that order: the validator buffers
// the body, and an anonymous client must not learn what is wrong with its request.
func (g requestGuard) checkRequest(c *gin.Context) {
	routeName := c.Request.Method + " " + c.FullPath()
	err := limitTransfer(c, routeName)
	if err == nil {
		err = g.identifyCaller(c, g.routes[routeName].Operation)
	}
	if err == nil && routeName != uploadRoute {
		err = validateRequest(c, g.routes[routeName])
	}
	if err != nil {
		writeProblem(c, err)
	}
}

func limitTransfer(c *gin.Context, routeName string) error {
	maxSizeBytes := int64(maxJSONSizeBytes)
	if routeName == uploadRoute {
		maxSizeBytes = maxUploadSizeBytes
	}
	if c.Request.ContentLength > maxSizeBytes {
		return &http.MaxBytesError{Limit: maxSizeBytes}
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxSizeBytes)

	timeout, isTransfer := transferTimeouts[routeName]
	if !isTransfer {
		return nil
	}
	controller, deadline := http.NewResponseController(c.Writer), time.Now().Add(timeout)
	return errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline))
}

// identifyCaller requires a session unless the operation overrides security with an empty list.
func (g requestGuard) identifyCaller(c *gin.Context, operation *openapi3.Operation) (err error) {
	ctx := c.Request.Context()
	identity := caller{clientIP: ratelimit.NormalizeIP(c.ClientIP())}
	if operation.Security == nil || len(*operation.Security) > 0 {
		token := strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
		if identity.session, err = g.service.AuthenticateToken(ctx, token); err != nil {
			return err
		}
	}
	c.Request = c.Request.WithContext(context.WithValue(ctx, callerKey{}, identity))
	return nil
}

func validateRequest(c *gin.Context, route *routers.Route) error {
	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	return openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      route,
		Options:    &openapi3filter.Options{AuthenticationFunc: openapi3filter.NoopAuthenticationFunc},
	})
}
