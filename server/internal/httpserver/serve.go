package httpserver

import (
	"context"
	"fmt"
	"net/http"
	"time"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
)

// Endpoint is where a server listens. Without a certificate it speaks plain HTTP.
type Endpoint struct {
	Address     string
	TLSCertFile string
	TLSKeyFile  string
}

// Serve serves handler until ctx ends, and then lets the open requests finish.
func Serve(ctx context.Context, endpoint Endpoint, handler http.Handler) error {
	server := &http.Server{
		Addr:              endpoint.Address,
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       requestTimeout,
		WriteTimeout:      2 * requestTimeout,
		IdleTimeout:       idleTimeout,
	}
	failure := make(chan error, 1)
	go func() {
		if endpoint.TLSCertFile == "" {
			failure <- server.ListenAndServe()
		} else {
			failure <- server.ListenAndServeTLS(endpoint.TLSCertFile, endpoint.TLSKeyFile)
		}
	}()
	select {
	case err := <-failure:
		return fmt.Errorf("serve on %s: %w", endpoint.Address, err)
	case <-ctx.Done():
	}
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	return server.Shutdown(shutdownContext)
}
