// Package database creates and drops PostgreSQL databases for development, tests and benchmarks.
package database

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	defaultURL                = "postgres://localhost:5432/pawhail_dev?sslmode=disable"
	undefinedDatabaseSQLState = "3D000"
)

// GetDevelopmentURL returns DATABASE_URL or its default.
func GetDevelopmentURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// BuildURL returns the URL of another database on the development server.
func BuildURL(databaseName string) (string, error) {
	databaseURL, err := url.Parse(GetDevelopmentURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + databaseName
	return databaseURL.String(), nil
}

// CreateIfMissing creates the database that databaseURL names.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok && serverError.Code != undefinedDatabaseSQLState {
		return fmt.Errorf("PostgreSQL refused the connection (%s): set DATABASE_URL", serverError.Message)
	}
	return runStatement(ctx, databaseURL, "CREATE DATABASE %s TEMPLATE template0 ENCODING 'UTF8'")
}

// DropIfExists drops the database that databaseURL names, closing its connections.
func DropIfExists(ctx context.Context, databaseURL string) error {
	return runStatement(ctx, databaseURL, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

// runStatement formats the statement with the database's name and runs it on the maintenance database.
func runStatement(ctx context.Context, databaseURL, statementFormat string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{settings.Database}.Sanitize())
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return fmt.Errorf(
			"PostgreSQL is not reachable at %s:%d: start it, or set DATABASE_URL",
			settings.Host,
			settings.Port,
		)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}
