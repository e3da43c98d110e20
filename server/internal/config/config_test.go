package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/internal/config"
)

func parseWith(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":        "postgres://localhost/shiftyard",
		"REDIS_URL":           "redis://localhost",
		"JWT_SECRET":          "secret",
		"DATA_ENCRYPTION_KEY": "a2V5",
		"TRUSTED_PROXIES":     "127.0.0.1",
	}
	maps.Copy(environment, overrides)
	return config.Parse(environment)
}

func TestEncryptionKeyIsReadFromBase64(t *testing.T) {
	parsed, err := parseWith(nil)

	require.NoError(t, err)
	assert.Equal(t, config.Key("key"), parsed.DataEncryptionKey)
}

func TestIncompleteConfigurationNamesTheVariable(t *testing.T) {
	overridesByVariable := map[string]map[string]string{
		"JWT_SECRET":          {"JWT_SECRET": ""},
		"DATA_ENCRYPTION_KEY": {"DATA_ENCRYPTION_KEY": ""},
		"TLS_CERT_FILE":       {"TRUSTED_PROXIES": ""},
		"TLS_KEY_FILE":        {"TLS_CERT_FILE": "server.crt"},
		"MAIL_FROM":           {"SMTP_URL": "smtp://localhost"},
	}
	for variable, overrides := range overridesByVariable {
		_, err := parseWith(overrides)
		assert.ErrorContains(t, err, variable)
	}
}
