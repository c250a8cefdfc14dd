package httpapi

import (
	"fmt"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
)

// contract is the OpenAPI document, with the facts about its routes that the middleware needs.
// The route keys are "METHOD /path", so these routes cannot have path parameters.
type contract struct {
	document     *openapi3.T
	publicRoutes map[string]bool
	uploadRoutes map[string]bool
}

var loadContract = sync.OnceValues(func() (*contract, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate))

	document, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	loaded := &contract{document: document, publicRoutes: map[string]bool{}, uploadRoutes: map[string]bool{}}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := method + " " + path
			loaded.publicRoutes[route] = operation.Security != nil && len(*operation.Security) == 0
			loaded.uploadRoutes[route] = operation.RequestBody != nil &&
				operation.RequestBody.Value.Content["multipart/form-data"] != nil
		}
	}
	return loaded, nil
})

func (c *contract) isPublic(request *http.Request) bool {
	return c.publicRoutes[request.Method+" "+request.URL.EscapedPath()]
}

func (c *contract) isUpload(request *http.Request) bool {
	return c.uploadRoutes[request.Method+" "+request.URL.EscapedPath()]
}

func validateDate(text string) error {
	_, err := calendar.ParseDate(text)
	return err
}
