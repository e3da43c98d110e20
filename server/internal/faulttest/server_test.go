package faulttest

import (
	"bytes"
	"crypto/x509"
	"encoding/base64"
	"encoding/json"
	"encoding/pem"
	"fmt"
	"io"
	"log"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"shiftyard/server/dev/standin"
)

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "shiftyard-binary")
	if err != nil {
		log.Fatal(err)
	}
	binaryPath = filepath.Join(directory, "shiftyard")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "../../cmd/shiftyard").CombinedOutput(); err != nil {
		log.Fatalf("build production binary: %v: %s", err, output)
	}
	defer os.RemoveAll(directory)
	m.Run()
}

// productionServer is the production binary, serving TLS.
type productionServer struct {
	*process
	url    string
	client *http.Client
}

func startServer(t *testing.T, databaseURL, redisURL string) *productionServer {
	certificatePath, keyPath, client := writeCertificate(t)
	address := "127.0.0.1:" + findFreePort(t)
	started := startProcess(t, os.Kill, func() *exec.Cmd {
		command := exec.Command(binaryPath)
		command.Env = []string{
			"DATABASE_URL=" + databaseURL, "REDIS_URL=" + redisURL, "LISTEN_ADDRESS=" + address,
			"TLS_CERT_FILE=" + certificatePath, "TLS_KEY_FILE=" + keyPath, "JWT_SECRET=" + standin.JWTSecret,
			"DATA_ENCRYPTION_KEY=" + base64.StdEncoding.EncodeToString([]byte(standin.DataEncryptionKey)),
		}
		return command
	})
	return &productionServer{process: started, url: "https://" + address, client: client}
}

// writeCertificate writes httptest's certificate for 127.0.0.1, and returns a client that trusts it.
func writeCertificate(t *testing.T) (certificatePath, keyPath string, client *http.Client) {
	source := httptest.NewTLSServer(nil)
	defer source.Close()
	key, err := x509.MarshalPKCS8PrivateKey(source.TLS.Certificates[0].PrivateKey)
	require.NoError(t, err)
	certificatePath, keyPath = filepath.Join(t.TempDir(), "server.crt"), filepath.Join(t.TempDir(), "server.key")
	require.NoError(t, os.WriteFile(certificatePath, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: source.Certificate().Raw}), 0o600))
	require.NoError(t, os.WriteFile(keyPath, pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: key}), 0o600))
	return certificatePath, keyPath, source.Client()
}

func (s *productionServer) waitUntilReady() {
	require.Eventually(s.t, func() bool {
		status, _, err := s.send("", http.MethodGet, "/readyz", nil)
		return err == nil && status == http.StatusOK
	}, startTimeout, pollInterval)
}

func (s *productionServer) send(accessToken, method, path string, body any) (status int, responseBody []byte, err error) {
	bodyJSON, err := json.Marshal(body)
	if err != nil {
		return 0, nil, err
	}
	request, err := http.NewRequestWithContext(s.t.Context(), method, s.url+path, bytes.NewReader(bodyJSON))
	if err != nil {
		return 0, nil, err
	}
	request.Header.Set("Authorization", "Bearer "+accessToken)
	request.Header.Set("Content-Type", "application/json")
	response, err := s.client.Do(request)
	if err != nil {
		return 0, nil, fmt.Errorf("send %s %s: %w", method, path, err)
	}
	defer response.Body.Close()
	responseBody, err = io.ReadAll(response.Body)
	return response.StatusCode, responseBody, err
}

// create sends a POST that must succeed, and returns its response.
func create[Response any](server *productionServer, accessToken, path string, body any) (response Response) {
	status, responseBody, err := server.send(accessToken, http.MethodPost, path, body)
	require.NoError(server.t, err)
	require.Equal(server.t, http.StatusCreated, status, "body: %s", responseBody)
	require.NoError(server.t, json.Unmarshal(responseBody, &response))
	return response
}
