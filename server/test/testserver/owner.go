package testserver

import (
	"bytes"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

// OwnerPhone is the verified phone number of every Owner.
const OwnerPhone = "+12025550100"

// Owner is a signed-in client with a verified phone and one push token.
type Owner struct {
	*Client
	User  model.User
	Token string
}

// CreateOwner creates an account and signs in.
func (s *Server) CreateOwner() *Owner {
	s.t.Helper()
	user := model.NewUser(uuid.NewString()+"@example.com", model.Preferences{}, s.Clock.Now())
	user.DisplayName, user.Phone, user.PhoneVerified = "Test Owner", new(OwnerPhone), true
	user, err := s.App.Service.Store.GetOrCreateUser(s.t.Context(), user)
	require.NoError(s.t, err)
	token, err := s.App.Service.CreateSession(s.t.Context(), user.ID)
	require.NoError(s.t, err)

	owner := &Owner{Client: s.NewClient(), User: user, Token: token}
	owner.Header.Set("Authorization", "Bearer "+token)
	owner.Put("/me/device", Body{"token": "device-" + user.ID.String(), "platform": "ios"}).RequireSuccess()
	return owner
}

// NewRecord merges the given fields, later ones winning, into a body with a new id.
func NewRecord(fields ...Body) Body {
	return lo.Assign(append([]Body{{"id": uuid.New()}}, fields...)...)
}

// CreatePet creates a dog named Biscuit, unless fields say otherwise.
func (o *Owner) CreatePet(fields Body) openapi.Pet {
	return DecodeBody[openapi.Pet](o.Post("/pets", NewRecord(Body{"name": "Biscuit", "species": "dog"}, fields)))
}

// CreateTag creates an active tag.
func (o *Owner) CreateTag(petID uuid.UUID) openapi.Tag {
	return DecodeBody[openapi.Tag](o.Post("/tags", NewRecord(Body{"petId": petID})))
}

// RegisterChip sends a chip registration.
func (o *Owner) RegisterChip(petID uuid.UUID, number string) Response {
	return o.Post("/chips", NewRecord(Body{"petId": petID, "number": number, "brand": "other"}))
}

// CreatePost creates a post.
func (o *Owner) CreatePost(fields Body) openapi.Post {
	return DecodeBody[openapi.Post](o.Post("/posts", NewRecord(Body{"text": "Hello"}, fields)))
}

// SendMessage sends a message to another owner.
func (o *Owner) SendMessage(recipient *Owner, text string) Response {
	return o.Post("/messages", NewRecord(Body{"toId": recipient.User.ID, "text": text}))
}

// ListScanEvents returns up to 500 scan events, newest first.
func (o *Owner) ListScanEvents() []openapi.ScanEvent {
	return DecodeItems[openapi.ScanEvent](o.Get("/scans?limit=500"))
}

// SendFile uploads content under the name a.jpg, whatever it is.
func (o *Owner) SendFile(content []byte) Response {
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	lo.Must(lo.Must(writer.CreateFormFile("file", "a.jpg")).Write(content))
	lo.Must0(writer.Close())
	return o.SendRequest(http.MethodPost, "/files", writer.FormDataContentType(), &body)
}

// UploadFile is SendFile for an upload that must succeed.
func (o *Owner) UploadFile(content []byte) (objectKey string) {
	return DecodeBody[openapi.StoredFile](o.SendFile(content)).ObjectKey
}
