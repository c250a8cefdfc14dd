package apitest

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"classtally/server/api"
	"classtally/server/dev/apiclient"
)

// JSON is a request body written in place.
type JSON = map[string]any

// Client calls the server as one caller, and checks every JSON response against the contract.
// Its request methods may be called from several goroutines.
type Client struct {
	apiclient.Client
	t testing.TB
}

// Response is the answer to one request.
type Response struct {
	apiclient.Response
	t testing.TB
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.t.Helper()
	return c.Do(http.MethodGet, path, nil)
}

// Post sends a POST request. body is nil, an apiclient.RawBody or a value to encode as JSON.
func (c *Client) Post(path string, body any) *Response {
	c.t.Helper()
	return c.Do(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response {
	c.t.Helper()
	return c.Do(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.t.Helper()
	return c.Do(http.MethodDelete, path, nil)
}

// Do sends a request.
func (c *Client) Do(method, path string, body any) *Response {
	c.t.Helper()
	response, err := c.Send(c.t.Context(), method, path, body)
	if assert.NoError(c.t, err) {
		assert.NoError(c.t, c.checkContract(response), "response to %s %s breaks the contract", method, path)
	}
	return &Response{Response: response, t: c.t}
}

// Via returns a client that calls server, usually a replica, with the same session.
func (c *Client) Via(server *Server) *Client {
	client := *c
	client.BaseURL = server.URL
	return &client
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

func (c *Client) checkContract(response apiclient.Response) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(response.Request)
	if err != nil && response.Status >= http.StatusBadRequest {
		return nil
	}
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: response.Request, PathParams: pathParameters, Route: route,
		},
		Status: response.Status,
		Header: response.Header,
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.Contains(response.Header.Get("Content-Type"), "json"),
		},
	}
	return openapi3filter.ValidateResponse(c.t.Context(), input.SetBodyBytes(response.Body))
}

// RequireSuccess fails the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.True(r.t, r.Status >= http.StatusOK && r.Status < http.StatusMultipleChoices, "status %d: %s", r.Status, r.Body)
}

// RequireProblem fails the test unless the status is expectedStatus, and returns the problem document.
func (r *Response) RequireProblem(expectedStatus int) api.Problem {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var document api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &document))
	return document
}

// Decode requires a successful response and returns its body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// GenerateClientID returns a value of the ClientId schema.
func GenerateClientID() string { return rand.Text() }
