package seed

import (
	"context"
	"embed"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

//go:embed files
var sampleFiles embed.FS

func (s seeder) createCareRecords(ctx context.Context, dog, cat model.Pet) {
	s.createWeights(ctx, dog, 24.9, 24.6, 24.1, 23.7, 23.8, 22.9, 22.2, 22)
	s.createWeights(ctx, cat, 8.4, 8.7, 8.8)

	s.createReminder(ctx, dog, "Insulin", "medication", model.RepeatDaily, 3*time.Hour)
	s.createReminder(ctx, cat, "Flea treatment", "medication", model.RepeatMonthly, -2*time.Hour)
	s.createReminder(ctx, dog, "Rabies booster", "vaccination", model.RepeatYearly, 3*day)
	s.createReminder(ctx, cat, "Dental check", "vet", model.RepeatNone, 39*day)
	nailTrim := s.createReminder(ctx, dog, "Nail trim", "other", model.RepeatNone, -5*day)
	lo.Must(s.CompleteReminder(ctx, s.owner.ID, nailTrim.ID, uuid.New(), nailTrim.DueAt))

	for title, fileName := range map[string]string{"Rabies certificate": "certificate.pdf", "Insulin label": "label.png"} {
		document := model.Document{ID: uuid.New(), PetID: dog.ID, OwnerID: s.owner.ID, Title: title}
		document.ObjectKey = s.uploadSampleFile(ctx, s.owner, fileName)
		lo.Must(s.CreateDocument(ctx, document))
	}
	for _, fileName := range []string{"dog-snow.jpg", "dog-beach.jpg", "dog-park.jpg"} {
		photo := model.Photo{
			ID:        uuid.New(),
			PetID:     dog.ID,
			OwnerID:   s.owner.ID,
			ObjectKey: s.uploadSampleFile(ctx, s.owner, fileName),
		}
		lo.Must(s.CreatePhoto(ctx, photo, true))
	}
}

// createWeights adds one entry a month, ending two days ago.
func (s seeder) createWeights(ctx context.Context, pet model.Pet, pounds ...float64) {
	for index, value := range pounds {
		entry := model.WeightEntry{
			ID:           uuid.New(),
			PetID:        pet.ID,
			OwnerID:      s.owner.ID,
			EnteredValue: value,
			EnteredUnit:  model.UnitPound,
		}
		entry.MeasuredOn = s.computeDate(-time.Duration(30*(len(pounds)-1-index)+2) * day)
		lo.Must0(entry.Normalize())
		lo.Must(s.Store.CreateWeightEntry(ctx, entry))
	}
}

func (s seeder) createReminder(
	ctx context.Context, pet model.Pet, title, reminderType string, repeat model.Repeat, dueIn time.Duration,
) model.Reminder {
	dueAt := s.Now().Add(dueIn).Truncate(30 * time.Minute)
	if dueIn.Abs() > day {
		dueAt = time.Date(dueAt.Year(), dueAt.Month(), dueAt.Day(), 9, 30, 0, 0, time.Local)
	}
	return lo.Must(s.Store.CreateReminder(ctx, model.Reminder{
		ID: uuid.New(), PetID: pet.ID, OwnerID: s.owner.ID, Title: title, Type: reminderType,
		DueAt: dueAt, SeriesStartAt: dueAt, TimeZone: "America/New_York", Repeat: repeat,
	}))
}

func (s seeder) uploadSampleFile(ctx context.Context, owner model.User, fileName string) (objectKey string) {
	source := lo.Must(sampleFiles.Open("files/" + fileName))
	defer source.Close()
	return lo.Must(s.UploadFile(ctx, owner.ID, source)).ObjectKey
}
