package store

import (
	"context"
	"embed"
	"fmt"
	"io/fs"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
)

//go:embed migrations/*.sql
var migrationFiles embed.FS

// Migrate applies the pending migrations. An advisory lock makes concurrent calls safe.
func (s *Store) Migrate(ctx context.Context) error {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return wrapError("apply migrations", err)
}

// HasPendingMigrations reports whether the schema is older than this binary needs.
func (s *Store) HasPendingMigrations(ctx context.Context) (bool, error) {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return false, err
	}
	hasPending, err := provider.HasPending(ctx)
	return hasPending, wrapError("check migrations", err)
}

func (s *Store) newMigrationProvider() (*goose.Provider, error) {
	files, err := fs.Sub(migrationFiles, "migrations")
	if err != nil {
		return nil, fmt.Errorf("open embedded migrations: %w", err)
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, fmt.Errorf("create migration lock: %w", err)
	}
	return goose.NewProvider(goose.DialectPostgres, s.pool, files, goose.WithSessionLocker(locker))
}
