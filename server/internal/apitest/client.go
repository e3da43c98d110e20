package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"shiftyard/server/api"
)

// JSON is a request body.
type JSON = map[string]any

// Client calls the API. Every JSON response is checked against openapi.yaml.
type Client struct {
	MemberID uuid.UUID
	server   *Server
	getToken func() string
}

// NewClient returns a client that sends accessToken, or no token if it is empty.
func (s *Server) NewClient(accessToken string) *Client {
	return &Client{server: s, getToken: func() string { return accessToken }}
}

// GetAccessToken returns the token that the client sends now.
func (c *Client) GetAccessToken() string { return c.getToken() }

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body, which may be nil, as JSON.
func (c *Client) Send(method, path string, body any) *Response {
	var content []byte
	if body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.server.t, err)
	}
	return c.SendBytes(method, path, "application/json", content)
}

// SendBytes sends content as it is.
func (c *Client) SendBytes(method, path, contentType string, content []byte) *Response {
	t := c.server.t
	request := httptest.NewRequestWithContext(t.Context(), method, path, bytes.NewReader(content))
	request.Header.Set("Content-Type", contentType)
	if token := c.getToken(); token != "" {
		request.Header.Set("Authorization", "Bearer "+token)
	}
	recorder := httptest.NewRecorder()
	c.server.Handler.ServeHTTP(recorder, request)
	response := &Response{Status: recorder.Code, Header: recorder.Header(), Body: recorder.Body.Bytes(), t: t}
	assert.NoError(t, checkContract(request, response), "response of %s %s", method, path)
	return response
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func checkContract(request *http.Request, response *Response) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, pathParams, err := router.FindRoute(request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !json.Valid(response.Body)},
	})
}

// Response is the server's answer.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is the expected error, and returns that error.
func (r *Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	var refusal api.Error
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &refusal))
	require.Equal(r.t, expectedCode, refusal.Code, "body: %s", r.Body)
	return refusal
}

// Decode fails the test unless response is a success, and returns its body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	require.Less(response.t, response.Status, http.StatusMultipleChoices, "body: %s", response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// SendConcurrently starts all requests at once, and returns their responses in the same order.
func SendConcurrently(requests ...func() *Response) []*Response {
	responses := make([]*Response, len(requests))
	var group sync.WaitGroup
	for index, send := range requests {
		group.Go(func() { responses[index] = send() })
	}
	group.Wait()
	return responses
}
