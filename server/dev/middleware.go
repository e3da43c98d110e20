package main

import (
	"net/http"
	"strconv"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"shiftyard/server/dev/standin"
	"shiftyard/server/internal/httpserver"
)

// clockOffsetHeader moves the clock of one request by that many seconds.
const clockOffsetHeader = "X-Dev-Clock-Offset"

// newMiddleware returns what the browser preview and the end-to-end tests need.
func newMiddleware(mailbox *standin.Mailbox, pushRecorder *standin.PushRecorder) []gin.HandlerFunc {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization", clockOffsetHeader)
	corsConfig.AddExposeHeaders(httpserver.ServerTimeHeader, "Content-Disposition")

	applyClockOffset := func(c *gin.Context) {
		if seconds, err := strconv.Atoi(c.GetHeader(clockOffsetHeader)); err == nil {
			c.Request = c.Request.WithContext(standin.WithClockOffset(c.Request.Context(), time.Duration(seconds)*time.Second))
		}
	}
	serveRecordings := func(c *gin.Context) {
		switch c.Request.URL.Path {
		case "/dev/mail":
			c.AbortWithStatusJSON(http.StatusOK, mailbox.ListMessages())
		case "/dev/push":
			c.AbortWithStatusJSON(http.StatusOK, pushRecorder.ListMessages())
		}
	}
	return []gin.HandlerFunc{cors.New(corsConfig), applyClockOffset, serveRecordings}
}
