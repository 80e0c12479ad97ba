package api

import (
	"archive/zip"
	"context"
	"net/http"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

func (h *handler) ExportAccount(
	ctx context.Context, _ openapi.ExportAccountRequestObject,
) (openapi.ExportAccountResponseObject, error) {
	user, err := h.store.GetUser(ctx, getUserID(ctx))
	return exportResponse(func(writer *zip.Writer) error { return h.writeExport(ctx, writer, user) }), err
}

// exportResponse streams the archive that it writes.
type exportResponse func(writer *zip.Writer) error

func (writeArchive exportResponse) VisitExportAccountResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "application/zip")
	writer.Header().Set("Content-Disposition", `attachment; filename="pawhail-export.zip"`)
	zipWriter := zip.NewWriter(writer)
	if err := writeArchive(zipWriter); err != nil {
		return err
	}
	return zipWriter.Close()
}

// writeExport writes each kind of record in its API form, and then the files that they name.
func (h *handler) writeExport(ctx context.Context, writer *zip.Writer, user model.User) error {
	archive := &exportArchive{writer: writer, modifiedAt: h.service.Now()}
	filter := store.PetFilter{OwnerID: user.ID}

	archive.writeObject("account.json", toUser(user))
	writeList(ctx, archive, "backup-contacts.json", h.store.ListBackupContacts, user.ID, toBackupContact)
	writeList(ctx, archive, "pets.json", h.store.ListPets, user.ID, h.toPet)
	writeList(ctx, archive, "tags.json", h.store.ListTags, filter, h.toTag)
	writeList(ctx, archive, "microchips.json", h.store.ListMicrochips, filter, h.toMicrochip)
	writeList(ctx, archive, "scans.json", h.store.ListScanEvents,
		store.ScanEventFilter{PetFilter: filter, WithDetails: true}, toScanEventDetail)
	writeList(ctx, archive, "weights.json", h.store.ListWeightEntries, filter, toWeightEntry)
	writeList(
		ctx,
		archive,
		"reminders.json",
		h.store.ListReminders,
		store.ReminderFilter{PetFilter: filter},
		h.toReminder,
	)
	writeList(ctx, archive, "comments.json", h.store.ListComments,
		store.CommentFilter{ViewerID: user.ID, AuthorID: &user.ID}, toComment)
	writeList(ctx, archive, "messages.json", h.store.ListMessages, store.MessageFilter{ViewerID: user.ID}, toMessage)
	writeList(ctx, archive, "blocks.json", h.store.ListBlockedUsers, user.ID, toOwnerCard)

	var files []exportFile
	writeList(
		ctx,
		archive,
		"documents.json",
		h.store.ListDocuments,
		filter,
		func(document model.Document) openapi.Document {
			files = append(
				files,
				exportFile{directory: "documents", title: document.Title, objectKey: document.ObjectKey},
			)
			return toDocument(document)
		},
	)
	writeList(ctx, archive, "photos.json", h.store.ListPhotos, filter, func(photo model.Photo) openapi.Photo {
		files = append(files, exportFile{directory: "photos", objectKey: photo.ObjectKey})
		return toPhoto(photo)
	})
	postFilter := store.PostFilter{ViewerID: user.ID, AuthorID: &user.ID}
	writeList(ctx, archive, "posts.json", h.store.ListPosts, postFilter, func(post model.Post) openapi.Post {
		if post.PhotoKey != nil {
			files = append(files, exportFile{directory: "posts", objectKey: *post.PhotoKey})
		}
		return h.toPost(post)
	})
	if archive.err != nil {
		return archive.err
	}

	for _, file := range files {
		content, err := h.service.OpenFile(ctx, user.ID, file.objectKey, false)
		if err != nil {
			return err
		}
		if err := archive.writeFile(file, content); err != nil {
			return err
		}
	}
	return nil
}
