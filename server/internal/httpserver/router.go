// Package httpserver routes requests to the generated API, behind authentication and validation.
package httpserver

import (
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"shiftyard/server/api"
	"shiftyard/server/internal/access"
	"shiftyard/server/internal/accesstoken"
	"shiftyard/server/internal/apperror"
)

// ServerTimeHeader holds the server's clock in Unix milliseconds. The app corrects its own by it.
const ServerTimeHeader = "X-Server-Time"

const (
	requestTimeout     = 2 * time.Minute
	minCompressedBytes = 4096
	webSocketPath      = "/ws"
)

// RouterOptions holds what NewRouter needs.
type RouterOptions struct {
	Operations api.StrictServerInterface
	WebSocket  http.Handler
	Authority  *accesstoken.Authority
	Clock      access.Clock
	Logger     *slog.Logger
	// TrustedProxies may set X-Forwarded-For.
	TrustedProxies []string
	// Middleware runs before every route.
	Middleware []gin.HandlerFunc
}

// NewRouter returns the handler of every route. It fails if an operation has no access rule.
func NewRouter(options RouterOptions) (http.Handler, error) {
	rules, err := loadRules()
	if err != nil {
		return nil, err
	}
	if err := configureGin(); err != nil {
		return nil, err
	}
	router := gin.New()
	router.ContextWithFallback = true
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequests(options.Logger))
	router.Use(options.Middleware...)
	router.NoRoute(func(c *gin.Context) { respondWithError(c, apperror.NewNotFound()) })
	router.GET(webSocketPath, gin.WrapH(options.WebSocket))

	operations := router.Group("",
		gin.CustomRecoveryWithWriter(nil, respondWithPanic),
		setResponseHeaders(options.Clock),
		enforceRules(rules, options.Authority),
	)
	handler := api.NewStrictHandlerWithOptions(options.Operations, []api.StrictMiddlewareFunc{validateRequest},
		api.StrictGinServerOptions{
			RequestErrorHandlerFunc:  respondWithBindingError,
			HandlerErrorFunc:         respondWithError,
			ResponseErrorHandlerFunc: respondWithError,
		})
	api.RegisterHandlersWithOptions(operations, handler, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { respondWithBindingError(c, err) },
	})
	return compressResponses(router)
}

func compressResponses(handler http.Handler) (http.Handler, error) {
	wrapHandler, err := gzhttp.NewWrapper(
		gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.MinSize(minCompressedBytes), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure response compression: %w", err)
	}
	return wrapHandler(handler), nil
}

// logRequests logs the route's pattern, never its query string or body.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("duration_ms", float64(time.Since(startedAt).Microseconds())/1000),
		}
		if failure := c.Errors.Last(); failure != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure.Error()))
		}
		logger.LogAttrs(context.Background(), level, "request", attributes...)
	}
}

func setResponseHeaders(clock access.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header(ServerTimeHeader, strconv.FormatInt(clock.Now(c.Request.Context()).UnixMilli(), 10))
		c.Header("Cache-Control", "no-store")
	}
}

// enforceRules runs before parameters and body are parsed, and denies a route that has no rule.
func enforceRules(rules map[string]Rule, authority *accesstoken.Authority) gin.HandlerFunc {
	return func(c *gin.Context) {
		rule := rules[c.Request.Method+" "+c.FullPath()]
		ctx, cancel := context.WithTimeout(c.Request.Context(), requestTimeout)
		defer cancel()
		if rule.IsPublic {
			ctx = access.WithClientAddress(ctx, c.ClientIP())
		} else {
			actor, _, err := authority.Authenticate(ctx, strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer "))
			if err == nil {
				err = rule.authorize(actor)
			}
			if err != nil {
				respondWithError(c, err)
				return
			}
			ctx = access.WithActor(ctx, actor)
		}
		c.Request = c.Request.WithContext(ctx)
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, rule.MaxBodyBytes)
		c.Next()
	}
}
