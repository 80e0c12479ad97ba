package seed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
	"pawhail/server/internal/service"
)

type sampleScan struct {
	input     string
	age       time.Duration
	location  *model.Location
	foundText string
}

func (s seeder) createScans(ctx context.Context, dog, cat model.Pet) {
	catTag := s.createTag(ctx, cat, "Collar tag", "violet")
	for _, scan := range []sampleScan{
		{input: dog.PublicID, age: 20 * day},
		{input: demoChipNumber, age: 6 * day},
		{input: cat.PublicID, age: 9 * time.Hour, location: &model.Location{Lat: 40.72445, Lng: -73.94345, AccuracyM: 40}},
		{input: cat.PublicID, age: 2 * time.Hour, location: &model.Location{Lat: 40.72561, Lng: -73.94802, AccuracyM: 25}},
		{
			input:     catTag.Code,
			age:       4 * time.Minute,
			location:  &model.Location{Lat: 40.7231, Lng: -73.9512, AccuracyM: 18},
			foundText: "She’s on my porch and seems fine. Blue door, opposite the bakery.",
		},
	} {
		s.createScan(ctx, scan)
	}
}

// createScan leaves only a found report unopened.
func (s seeder) createScan(ctx context.Context, scan sampleScan) {
	useCases := s.withClockOffset(-scan.age)
	finder := service.Finder{BrowserID: uuid.New(), ClientIP: "seed"}
	target := lo.Must(useCases.ResolveLookup(ctx, scan.input, finder.ClientIP))
	event := lo.Must(useCases.RecordScanEvent(ctx, target, finder))
	if scan.location != nil {
		lo.Must0(useCases.ShareLocation(ctx, target, finder, *scan.location))
	}
	if scan.foundText == "" {
		lo.Must0(useCases.OpenScanEvent(ctx, s.owner.ID, event.ID, s.Now()))
		return
	}
	lo.Must0(useCases.SubmitFinderForm(ctx, target, finder, service.FinderSubmission{
		FormID: uuid.New(), Text: scan.foundText, Phone: "+12025550177", IsFoundReport: true,
	}))
}
