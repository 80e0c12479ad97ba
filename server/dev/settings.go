package main

import (
	"cmp"
	"context"
	"fmt"
	"net"
	"net/url"
	"os"
	"path/filepath"

	"pawhail/server/internal/config"
	"pawhail/server/test/database"
)

// prepareSettings creates the database and returns the settings. RedisURL may be empty.
func prepareSettings(ctx context.Context, temporaryDatabase string) (config.Config, error) {
	databaseURL, err := prepareDatabase(ctx, temporaryDatabase)
	if err != nil {
		return config.Config{}, err
	}
	httpAddress := cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080")
	host, port, err := net.SplitHostPort(httpAddress)
	if err != nil {
		return config.Config{}, fmt.Errorf("parse HTTP_ADDRESS: %w", err)
	}
	// Every checkout uses the same database, so its files live outside the checkout too.
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return config.Config{}, fmt.Errorf("find the storage directory: %w", err)
	}
	namespace := cmp.Or(temporaryDatabase, "pawhail_dev")
	storageDirectory := filepath.Join(cacheDirectory, "pawhail", filepath.Base(namespace))
	storageURL := url.URL{Scheme: "file", Path: filepath.ToSlash(storageDirectory), RawQuery: "create_dir=true"}

	return config.Config{
		HTTPAddress: httpAddress,
		PublicBaseURL: cmp.Or(
			os.Getenv("PUBLIC_BASE_URL"),
			"http://"+net.JoinHostPort(cmp.Or(host, findLANHost()), port),
		),
		DatabaseURL:            databaseURL,
		DatabaseMaxConnections: 20,
		RedisURL:               os.Getenv("REDIS_URL"),
		RedisNamespace:         namespace,
		StorageURL:             storageURL.String(),
		JWTSecret:              "development",
		SupportEmail:           "support@example.com",
		PhoneRegion:            "US",
		TrustedProxies:         []string{"127.0.0.1"},
		WorkerEnabled:          true,
	}, nil
}

func prepareDatabase(ctx context.Context, temporaryDatabase string) (databaseURL string, err error) {
	databaseURL = database.GetDevelopmentURL()
	if temporaryDatabase != "" {
		if databaseURL, err = database.BuildURL(temporaryDatabase); err != nil {
			return "", err
		}
		if err := database.DropIfExists(ctx, databaseURL); err != nil {
			return "", err
		}
	}
	return databaseURL, database.CreateIfMissing(ctx, databaseURL)
}

// findLANHost returns this computer's private IPv4 address, so that a phone can open a tag's URL.
func findLANHost() string {
	addresses, _ := net.InterfaceAddrs()
	for _, address := range addresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "localhost"
}
