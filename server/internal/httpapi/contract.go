package httpapi

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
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
	// propertyNames holds the property names of all request bodies, by their foldCase form.
	propertyNames map[string][]string
}

var loadContract = sync.OnceValues(func() (*contract, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date", openapi3.NewCallbackValidator(validateDate))

	document, err := api.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	loaded := &contract{document: document, publicRoutes: map[string]bool{}, uploadRoutes: map[string]bool{}, propertyNames: map[string][]string{}}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := method + " " + path
			loaded.publicRoutes[route] = operation.Security != nil && len(*operation.Security) == 0
			if operation.RequestBody == nil {
				continue
			}
			for mediaType, content := range operation.RequestBody.Value.Content {
				loaded.uploadRoutes[route] = mediaType == "multipart/form-data"
				loaded.addPropertyNames(content.Schema.Value)
			}
		}
	}
	return loaded, nil
})

func (c *contract) addPropertyNames(schema *openapi3.Schema) {
	for name, property := range schema.Properties {
		c.propertyNames[foldCase(name)] = append(c.propertyNames[foldCase(name)], name)
		c.addPropertyNames(property.Value)
	}
	for _, part := range schema.AllOf {
		c.addPropertyNames(part.Value)
	}
	if schema.Items != nil {
		c.addPropertyNames(schema.Items.Value)
	}
}

// isMiscasedProperty reports whether key is a property's name in another letter case.
func (c *contract) isMiscasedProperty(key string) bool {
	names, isProperty := c.propertyNames[foldCase(key)]
	return isProperty && !slices.Contains(names, key)
}

func foldCase(text string) string { return strings.ToLower(strings.ToUpper(text)) }

// splitByFirstSegment returns, for each first path segment, the document with only those paths.
func (c *contract) splitByFirstSegment() map[string]*openapi3.T {
	documents := map[string]*openapi3.T{}
	for path, pathItem := range c.document.Paths.Map() {
		segment := getFirstSegment(path)
		if documents[segment] == nil {
			documents[segment] = &openapi3.T{
				OpenAPI: c.document.OpenAPI, Components: c.document.Components, Security: c.document.Security, Paths: openapi3.NewPaths(),
			}
		}
		documents[segment].Paths.Set(path, pathItem)
	}
	return documents
}

func getFirstSegment(path string) string {
	segment, _, _ := strings.Cut(strings.TrimPrefix(path, "/"), "/")
	return segment
}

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
