// Package store holds the PostgreSQL queries, one file per resource. A method that takes an owner
// id puts it in the SQL predicate, so another owner's row is not found.
package store

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"pawhail/server/internal/model"
)

// insertBatchSize keeps a multi-row INSERT below PostgreSQL's limit of 65,535 parameters.
const insertBatchSize = 1000

// Store runs queries on a connection pool or, inside RunTransaction, on one transaction.
type Store struct {
	db         *gorm.DB
	pool       *sql.DB
	queryCount *atomic.Int64
}

// Options configures Open.
type Options struct {
	DatabaseURL    string
	MaxConnections int
	Now            func() time.Time
	Logger         *slog.Logger
}

// Open connects to PostgreSQL.
func Open(options Options) (*Store, error) {
	dialector := postgres.New(postgres.Config{
		DSN:          options.DatabaseURL,
		OptionOpenDB: []stdlib.OptionOpenDB{stdlib.OptionAfterConnect(registerUUIDCodec)},
	})
	db, err := gorm.Open(dialector, &gorm.Config{
		NowFunc:                  options.Now,
		TranslateError:           true,
		SkipDefaultTransaction:   true,
		DisableNestedTransaction: true,
		CreateBatchSize:          insertBatchSize,
		// gormlogger.NewSlogLogger would format every statement, including those that it does not log.
		Logger: gormlogger.New(slog.NewLogLogger(options.Logger.Handler(), slog.LevelWarn), gormlogger.Config{
			LogLevel:                  gormlogger.Warn,
			SlowThreshold:             time.Second,
			ParameterizedQueries:      true,
			IgnoreRecordNotFoundError: true,
		}),
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(options.MaxConnections)
	pool.SetMaxIdleConns(options.MaxConnections)
	queryCount := &atomic.Int64{}
	err = db.Callback().Query().Register("count_queries", func(*gorm.DB) { queryCount.Add(1) })
	return &Store{db: db, pool: pool, queryCount: queryCount}, wrapError("register query counter", err)
}

// GetQueryCount returns how many queries have read rows since Open.
func (s *Store) GetQueryCount() int64 {
	return s.queryCount.Load()
}

// Close closes the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

// Ping checks that PostgreSQL answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// RunTransaction commits if run returns nil. Inside a transaction, it joins that transaction.
func (s *Store) RunTransaction(ctx context.Context, run func(tx *Store) error) error {
	return s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		return run(&Store{db: db, pool: s.pool, queryCount: s.queryCount})
	})
}

// wrapError names the operation, and gives a code to a missing row or parent and to a duplicate.
func wrapError(operation string, err error) error {
	switch {
	case err == nil:
		return nil
	case errors.Is(err, gorm.ErrRecordNotFound), errors.Is(err, gorm.ErrForeignKeyViolated):
		return model.NewError(model.CodeNotFound, "%s: record not found", operation)
	case errors.Is(err, gorm.ErrDuplicatedKey):
		return model.NewError(model.CodeConflict, "%s: a unique value is already in use", operation)
	default:
		return fmt.Errorf("%s: %w", operation, err)
	}
}
