package apitest

import (
	"crypto/rand"
	"encoding/json"
	"net/http"
	"testing"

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
		assert.NoError(c.t, response.CheckContract(c.t.Context()), "response to %s %s breaks the contract", method, path)
	}
	return &Response{Response: response, t: c.t}
}

// Via returns a client that calls server, usually a replica, with the same session.
func (c *Client) Via(server *Server) *Client {
	client := *c
	client.BaseURL = server.URL
	return &client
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
