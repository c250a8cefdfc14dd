package apiclient

import (
	"context"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"classtally/server/api"
)

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	document, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(document)
})

// CheckContract returns an error if the response does not conform to the OpenAPI contract.
func (r Response) CheckContract(ctx context.Context) error {
	router, err := loadRouter()
	if err != nil {
		return err
	}
	route, pathParameters, err := router.FindRoute(r.Request)
	if err != nil && r.Status >= http.StatusBadRequest {
		return nil
	}
	if err != nil {
		return err
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: r.Request, PathParams: pathParameters, Route: route,
		},
		Status: r.Status,
		Header: r.Header,
		Options: &openapi3filter.Options{
			ExcludeResponseBody: !strings.Contains(r.Header.Get("Content-Type"), "json"),
		},
	}
	return openapi3filter.ValidateResponse(ctx, input.SetBodyBytes(r.Body))
}
