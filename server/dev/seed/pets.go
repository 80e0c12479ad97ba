package seed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"pawhail/server/internal/model"
)

const demoChipNumber = "985141000274316"

func (s seeder) createDog(ctx context.Context) model.Pet {
	dog := model.NewPet(uuid.New(), s.owner.ID)
	dog.Name, dog.Species, dog.Breed, dog.Sex = "Biscuit", "dog", new("Beagle"), new("male")
	dog.BirthDate, dog.Colour = new(s.computeDate(-1670*day)), new("Tan and white")
	dog.MedicalNotes = new("Diabetic. Needs insulin every 12 hours. Please don’t feed him.")
	dog.PublicFields = append(dog.PublicFields, model.PublicMedicalNotes)
	dog.CareFlags = []string{"needsMedicine", "friendly"}
	dog.Contact = model.ContactCard{Phone: new(demoPhone), ShowPhone: true}
	dog = lo.Must(s.CreatePet(ctx, dog))

	s.createTag(ctx, dog, "Collar tag", "teal")
	s.createTag(ctx, dog, "Harness", "amber")
	lo.Must(
		s.RegisterChip(
			ctx,
			model.Microchip{
				ID:      uuid.New(),
				PetID:   dog.ID,
				OwnerID: s.owner.ID,
				Number:  demoChipNumber,
				Brand:   "homeagain",
			},
		),
	)
	return dog
}

func (s seeder) createCat(ctx context.Context) model.Pet {
	cat := model.NewPet(uuid.New(), s.owner.ID)
	cat.Name, cat.Species, cat.Breed, cat.Sex = "Miso", "cat", new("Tabby"), new("female")
	cat.BirthDate, cat.Colour = new(s.computeDate(-800*day)), new("Ginger, white paws")
	cat.CareFlags = []string{"doNotChase"}
	cat.Contact = model.ContactCard{Phone: new(demoPhone)}
	cat.Status = model.StatusLost
	cat.LostDetails = model.LostDetails{
		LastSeen:  new("McGolrick Park"),
		Note:      new("She hides under porches and comes to the sound of a treat bag."),
		ShowPhone: true,
	}
	return lo.Must(s.withClockOffset(-26*time.Hour).CreatePet(ctx, cat))
}

func (s seeder) createTag(ctx context.Context, pet model.Pet, label, colour string) model.Tag {
	tag := model.NewActiveTag(uuid.New(), s.owner.ID, pet.ID)
	tag.Label, tag.Colour, tag.Caption = label, colour, "Scan me to call home"
	return lo.Must(s.Store.CreateTag(ctx, tag))
}

func (s seeder) computeDate(offset time.Duration) model.Date {
	return model.Date(s.Now().Add(offset).Format(time.DateOnly))
}
