// Package config reads the production server's environment variables.
package config

import (
	"encoding/base64"
	"errors"
	"fmt"

	"github.com/caarlos0/env/v11"
)

// Config is documented in docs/deployment.md. No secret has a default.
type Config struct {
	DatabaseURL            string   `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int      `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string   `env:"REDIS_URL,notEmpty"`
	ListenAddress          string   `env:"LISTEN_ADDRESS" envDefault:":8443"`
	TLSCertFile            string   `env:"TLS_CERT_FILE"`
	TLSKeyFile             string   `env:"TLS_KEY_FILE"`
	TrustedProxies         []string `env:"TRUSTED_PROXIES"`
	JWTSecret              string   `env:"JWT_SECRET,notEmpty"`
	DataEncryptionKey      Key      `env:"DATA_ENCRYPTION_KEY,notEmpty"`
	SMTPURL                string   `env:"SMTP_URL"`
	MailFrom               string   `env:"MAIL_FROM"`
}

// Key is a secret key that the environment holds in base64.
type Key []byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *Key) UnmarshalText(text []byte) (err error) {
	*k, err = base64.StdEncoding.DecodeString(string(text))
	return err
}

// Parse reads and checks the variables in environment.
func Parse(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, fmt.Errorf("read configuration: %w", err)
	}
	switch {
	case (config.TLSCertFile == "") != (config.TLSKeyFile == ""):
		return Config{}, errors.New("set TLS_CERT_FILE and TLS_KEY_FILE together")
	case config.TLSCertFile == "" && len(config.TrustedProxies) == 0:
		return Config{}, errors.New("the server speaks TLS only: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES")
	case (config.SMTPURL == "") != (config.MailFrom == ""):
		return Config{}, errors.New("set SMTP_URL and MAIL_FROM together")
	case config.DatabaseMaxConnections < 2:
		return Config{}, fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, expected at least 2", config.DatabaseMaxConnections)
	}
	return config, nil
}
