// Package apiclient calls the API, for the demo data, the benchmarks and the tests.
package apiclient

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"classtally/server/api"
	"classtally/server/dev/standin"
)

// Client calls one server as one caller.
type Client struct {
	BaseURL    string
	HTTPClient *http.Client
	// SessionToken and CourseID are empty for an anonymous caller.
	SessionToken string
	CourseID     string
}

// RawBody is a request body that is sent as it is, rather than encoded as JSON.
type RawBody struct {
	ContentType string
	Content     []byte
}

// Response is a response that has been read to its end.
type Response struct {
	Request *http.Request
	Status  int
	Header  http.Header
	Body    []byte
}

// Send makes a request. body is nil, a RawBody or a value to encode as JSON.
func (c Client) Send(ctx context.Context, method, path string, body any) (Response, error) {
	rawBody, isRaw := body.(RawBody)
	if !isRaw && body != nil {
		content, err := json.Marshal(body)
		if err != nil {
			return Response{}, err
		}
		rawBody = RawBody{ContentType: "application/json", Content: content}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.BaseURL+path, bytes.NewReader(rawBody.Content))
	if err != nil {
		return Response{}, err
	}
	request.Header.Set("Content-Type", rawBody.ContentType)
	request.Header.Set("Authorization", "Bearer "+c.SessionToken)
	request.Header.Set("X-Course-Id", c.CourseID)

	response, err := c.HTTPClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	content, err := io.ReadAll(response.Body)
	return Response{Request: request, Status: response.StatusCode, Header: response.Header, Body: content},
		errors.Join(err, response.Body.Close())
}

// Call makes a request that must succeed, and decodes its JSON response, if it has one.
func Call[Result any](ctx context.Context, client Client, method, path string, body any) (Result, error) {
	var result Result
	response, err := client.Send(ctx, method, path, body)
	if err != nil {
		return result, err
	}
	if response.Status >= http.StatusMultipleChoices {
		return result, fmt.Errorf("%s %s: status %d: %s", method, path, response.Status, response.Body)
	}
	if response.Status == http.StatusNoContent {
		return result, nil
	}
	return result, json.Unmarshal(response.Body, &result)
}

// SignInWithGoogle returns a copy of c that calls as a test Google account.
func (c Client) SignInWithGoogle(ctx context.Context, email, name string) (Client, error) {
	session, err := Call[api.NewSessionJSONResponse](ctx, c, http.MethodPost, "/auth/google",
		api.SignInWithGoogleJSONRequestBody{IDToken: standin.NewIDToken(email, name)})
	c.SessionToken = session.Tokens.SessionToken
	return c, err
}
