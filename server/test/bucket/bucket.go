// Package bucket runs the S3 simulator gofakes3 on loopback, for tests and benchmarks.
package bucket

import (
	"io"
	"log"
	"net/http/httptest"
	"net/url"
	"os"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/samber/lo"
)

const bucketName = "pawhail"

// Environment gives the AWS SDK static credentials, and keeps it from reading the user's own files
// or contacting the instance metadata service.
var Environment = map[string]string{
	"AWS_ACCESS_KEY_ID":           "test",
	"AWS_SECRET_ACCESS_KEY":       "test",
	"AWS_SESSION_TOKEN":           "",
	"AWS_PROFILE":                 "",
	"AWS_CONFIG_FILE":             os.DevNull,
	"AWS_SHARED_CREDENTIALS_FILE": os.DevNull,
	"AWS_EC2_METADATA_DISABLED":   "true",
}

// Bucket is an in-memory S3 bucket.
type Bucket struct {
	// StorageURL is the value of STORAGE_URL that selects the bucket.
	StorageURL string

	server  *httptest.Server
	backend *s3mem.Backend
}

// Start serves an empty bucket. The caller closes it.
func Start() *Bucket {
	backend := s3mem.New()
	lo.Must0(backend.CreateBucket(bucketName))
	server := httptest.NewUnstartedServer(gofakes3.New(backend).Server())
	// gofakes3 causes a warning whenever a client closes an object before its end.
	server.Config.ErrorLog = log.New(io.Discard, "", 0)
	server.Start()
	query := url.Values{"endpoint": {server.URL}, "region": {"us-east-1"}, "use_path_style": {"true"}}
	return &Bucket{StorageURL: "s3://" + bucketName + "?" + query.Encode(), server: server, backend: backend}
}

// ListKeys returns the keys of the stored objects.
func (b *Bucket) ListKeys() []string {
	objects := lo.Must(b.backend.ListBucket(bucketName, nil, gofakes3.ListBucketPage{}))
	return lo.Map(objects.Contents, func(object *gofakes3.Content, _ int) string { return object.Key })
}

// Close stops the server.
func (b *Bucket) Close() {
	b.server.Close()
}
