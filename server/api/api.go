// Package api holds the HTTP contract and the types and interfaces generated from it.
package api

//go:generate go tool -modfile=../tools/oapi-codegen/go.mod oapi-codegen -config oapi-codegen.yaml openapi.yaml
