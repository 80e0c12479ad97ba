package api

import (
	"context"

	"pawhail/server/internal/api/openapi"
	"pawhail/server/internal/model"
)

func (h *handler) ListPets(
	ctx context.Context, request openapi.ListPetsRequestObject,
) (openapi.ListPetsResponseObject, error) {
	params := request.Params
	page, err := h.store.ListPets(ctx, getUserID(ctx), newPageRequest(params.Cursor, params.Limit))
	return openapi.ListPets200JSONResponse{
		Items: convertItems(page.Items, h.toPet), NextCursor: toNullable(page.NextCursor),
	}, err
}

func (h *handler) GetPet(
	ctx context.Context, request openapi.GetPetRequestObject,
) (openapi.GetPetResponseObject, error) {
	pet, err := h.store.GetPet(ctx, getUserID(ctx), request.ID)
	return openapi.GetPet200JSONResponse(h.toPet(pet)), err
}

func (h *handler) CreatePet(
	ctx context.Context, request openapi.CreatePetRequestObject,
) (openapi.CreatePetResponseObject, error) {
	body := request.Body
	pet := model.NewPet(body.ID, getUserID(ctx))
	applyPetUpdate(&pet, openapi.PetUpdate{
		Name:         &body.Name,
		Species:      body.Species,
		Breed:        body.Breed,
		Sex:          body.Sex,
		BirthDate:    body.BirthDate,
		Colour:       body.Colour,
		MedicalNotes: body.MedicalNotes,
		PublicFields: body.PublicFields,
		CareFlags:    body.CareFlags,
		Status:       body.Status,
		Contact:      body.Contact,
	})
	pet, err := h.service.CreatePet(ctx, pet)
	return openapi.CreatePet201JSONResponse(h.toPet(pet)), err
}

func (h *handler) UpdatePet(
	ctx context.Context, request openapi.UpdatePetRequestObject,
) (openapi.UpdatePetResponseObject, error) {
	pet, err := h.service.UpdatePet(ctx, getUserID(ctx), request.ID, func(pet *model.Pet) {
		applyPetUpdate(pet, *request.Body)
	})
	return openapi.UpdatePet200JSONResponse(h.toPet(pet)), err
}

func (h *handler) DeletePet(
	ctx context.Context, request openapi.DeletePetRequestObject,
) (openapi.DeletePetResponseObject, error) {
	return openapi.DeletePet204Response{}, h.service.DeletePet(ctx, getUserID(ctx), request.ID)
}

func (h *handler) CreatePreviewLink(
	ctx context.Context, request openapi.CreatePreviewLinkRequestObject,
) (openapi.CreatePreviewLinkResponseObject, error) {
	previewURL, err := h.service.CreatePreviewURL(ctx, getUserID(ctx), request.ID)
	return openapi.CreatePreviewLink200JSONResponse{URL: previewURL}, err
}

func applyPetUpdate(pet *model.Pet, update openapi.PetUpdate) {
	applyValue(&pet.Name, update.Name)
	applyString(&pet.Species, update.Species)
	applyString(&pet.Status, update.Status)
	applyNullableString(&pet.Breed, update.Breed)
	applyNullableString(&pet.Sex, update.Sex)
	applyNullableString(&pet.BirthDate, update.BirthDate)
	applyNullableString(&pet.Colour, update.Colour)
	applyNullableString(&pet.MedicalNotes, update.MedicalNotes)
	if update.PublicFields != nil {
		pet.PublicFields = convertStrings[model.PublicField](*update.PublicFields)
	}
	if update.CareFlags != nil {
		pet.CareFlags = convertStrings[string](*update.CareFlags)
	}
	if update.CoverPhotoID.IsNull() {
		pet.CoverPhotoID = nil
	} else if update.CoverPhotoID.IsSpecified() {
		pet.CoverPhotoID = new(update.CoverPhotoID.MustGet())
	}
	if contact := update.Contact; contact != nil {
		applyNullableString(&pet.Contact.Phone, contact.Phone)
		applyNullableString(&pet.Contact.Email, contact.Email)
		applyValue(&pet.Contact.ShowPhone, contact.ShowPhone)
		applyValue(&pet.Contact.ShowEmail, contact.ShowEmail)
	}
	if details := update.LostDetails; details != nil {
		applyNullableString(&pet.LostDetails.LastSeen, details.LastSeen)
		applyNullableString(&pet.LostDetails.Note, details.Note)
		applyValue(&pet.LostDetails.ShowPhone, details.ShowPhone)
		applyValue(&pet.LostDetails.ShowMedicalNotes, details.ShowMedicalNotes)
	}
}

func (h *handler) toPet(pet model.Pet) openapi.Pet {
	return openapi.Pet{
		ID:           pet.ID,
		PublicID:     pet.PublicID,
		PublicURL:    h.service.BuildProfileURL(pet.PublicID),
		Name:         pet.Name,
		Species:      openapi.Species(pet.Species),
		Breed:        toNullable(pet.Breed),
		Sex:          toNullable((*openapi.Sex)(pet.Sex)),
		BirthDate:    toNullable((*string)(pet.BirthDate)),
		Colour:       toNullable(pet.Colour),
		MedicalNotes: toNullable(pet.MedicalNotes),
		PublicFields: convertStrings[openapi.PublicField](pet.PublicFields),
		CareFlags:    convertStrings[openapi.CareFlag](pet.CareFlags),
		Status:       openapi.PetStatus(pet.Status),
		LostSince:    toNullable(pet.LostSince),
		LostDetails: openapi.LostDetails{
			LastSeen:         toNullable(pet.LostDetails.LastSeen),
			Note:             toNullable(pet.LostDetails.Note),
			ShowPhone:        pet.LostDetails.ShowPhone,
			ShowMedicalNotes: pet.LostDetails.ShowMedicalNotes,
		},
		CoverPhotoID: toNullable(pet.CoverPhotoID),
		Contact: openapi.ContactCard{
			Phone:     toNullable(pet.Contact.Phone),
			Email:     toNullable(pet.Contact.Email),
			ShowPhone: pet.Contact.ShowPhone,
			ShowEmail: pet.Contact.ShowEmail,
		},
		CreatedAt: pet.CreatedAt,
		UpdatedAt: pet.UpdatedAt,
	}
}
