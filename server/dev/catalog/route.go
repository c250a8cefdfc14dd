package catalog

import (
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"classtally/server/api"
)

// Route is what the contract says about an operation.
type Route struct {
	Method              string
	QueryParameterNames []string
}

// LoadRoutes returns the contract's operations by the lower-case form of their id, because the
// embedded contract has the ids in the letter case of their Go names.
var LoadRoutes = sync.OnceValue(func() map[string]Route {
	document, err := api.GetSpec()
	if err != nil {
		panic(err)
	}
	routes := map[string]Route{}
	for _, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			route := Route{Method: method}
			for _, parameter := range operation.Parameters {
				if parameter.Value.In == openapi3.ParameterInQuery {
					route.QueryParameterNames = append(route.QueryParameterNames, parameter.Value.Name)
				}
			}
			routes[strings.ToLower(operation.OperationID)] = route
		}
	}
	return routes
})

// GetRoute returns the operation's entry in the contract.
func (o Operation) GetRoute() Route { return LoadRoutes()[strings.ToLower(o.ID)] }
