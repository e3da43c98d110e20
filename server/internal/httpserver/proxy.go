package httpserver

import (
	"fmt"
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"shiftyard/server/internal/apperror"
)

// RequireForwardedHTTPS returns middleware for a server behind a proxy that ends TLS. It accepts
// only requests that one of trustedProxies (addresses or CIDR ranges) marks as HTTPS. The health
// routes are exempt: load balancers probe them directly, and they carry no data.
func RequireForwardedHTTPS(trustedProxies []string) (gin.HandlerFunc, error) {
	ranges := make([]netip.Prefix, len(trustedProxies))
	for index, proxy := range trustedProxies {
		var err error
		if ranges[index], err = parseAddressRange(proxy); err != nil {
			return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
		}
	}
	return func(c *gin.Context) {
		if c.FullPath() == "/healthz" || c.FullPath() == "/readyz" {
			return
		}
		peer, err := netip.ParseAddr(c.RemoteIP())
		isTrusted := err == nil && slices.ContainsFunc(ranges, func(trusted netip.Prefix) bool { return trusted.Contains(peer.Unmap()) })
		if !isTrusted || c.GetHeader("X-Forwarded-Proto") != "https" {
			respondWithError(c, apperror.New(http.StatusForbidden, "https_required", "This server accepts only secure connections."))
		}
	}, nil
}

func parseAddressRange(text string) (netip.Prefix, error) {
	if strings.Contains(text, "/") {
		return netip.ParsePrefix(text)
	}
	address, err := netip.ParseAddr(text)
	return netip.PrefixFrom(address, address.BitLen()), err
}
