// Package openapi holds the wire types and handler interfaces generated from openapi.yaml.
package openapi

//go:generate go tool -modfile=../../../tools/go.mod oapi-codegen -config config.yaml ../../../openapi.yaml
