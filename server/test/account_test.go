package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pawhail/server/test/testserver"
)

// accountFixture is an owner with one record of every kind.
type accountFixture struct {
	petFixture
	// idsByCollection maps the first segment of an API path to the id or key of the owner's record.
	idsByCollection map[string]string
}

func createAccountFixture(t *testing.T) accountFixture {
	t.Helper()
	fixture := createPetFixture(t)
	owner, peer, blockedOwner := fixture.owner, fixture.CreateOwner(), fixture.CreateOwner()
	getID := func(response testserver.Response) string {
		return testserver.DecodeBody[struct{ ID string }](response).ID
	}

	fixture.sendFinderMessage(fixture.scanTag(), "On my porch", "")
	owner.Put("/blocks/"+blockedOwner.User.ID.String(), nil).RequireSuccess()
	owner.Post("/reports", testserver.NewRecord(body{"targetType": "user", "targetId": peer.User.ID, "reason": "spam"})).
		RequireSuccess()
	fixture.RunDueJobs()
	requestSignInCode(t, fixture.Server, owner.User.Email)
	requestPhoneCode(t, fixture, testserver.OwnerPhone)
	peer.SendMessage(owner, "Hello").RequireSuccess()
	post := owner.CreatePost(body{"photoKey": owner.UploadFile(createJPEG(8, 8))})

	return accountFixture{fixture, map[string]string{
		"pets":            fixture.pet.ID.String(),
		"tags":            fixture.tag.ID.String(),
		"scans":           fixture.getLatestScan().Event.ID.String(),
		"chips":           registerChip(fixture).ID.String(),
		"files":           owner.UploadFile([]byte("unused")),
		"documents":       createDocument(fixture, "%PDF-1.7").ID.String(),
		"photos":          getID(fixture.addCoverPhoto(createJPEG(8, 8))),
		"weights":         getID(owner.Post("/weights", fixture.newPetRecord(weightFields))),
		"reminders":       createReminder(fixture, nil).ID.String(),
		"backup-contacts": getID(inviteBackupContact(fixture, backupPhone)),
		"posts":           post.ID.String(),
		"comments":        getID(addComment(owner, post)),
		"messages":        getID(owner.SendMessage(peer, "Hello")),
		"conversations":   peer.User.ID.String(),
		"blocks":          blockedOwner.User.ID.String(),
		"owners":          owner.User.ID.String(),
	}}
}

// dumpTables returns every row of every non-empty application table as text, by table name.
func dumpTables(t *testing.T, server *testserver.Server) map[string]string {
	t.Helper()
	ctx := t.Context()
	connection := lo.Must(pgx.Connect(ctx, server.App.Service.Config.DatabaseURL))
	defer connection.Close(ctx)
	queryStrings := func(statement string) []string {
		return lo.Must(pgx.CollectRows(lo.Must(connection.Query(ctx, statement)), pgx.RowTo[string]))
	}

	dump := map[string]string{}
	for _, table := range queryStrings("SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'") {
		if rows := queryStrings("SELECT record::text FROM " + table + " AS record ORDER BY 1"); len(rows) > 0 {
			dump[table] = strings.Join(rows, "\n")
		}
	}
	return dump
}

func createDeletedAccountFixture(t *testing.T) accountFixture {
	t.Helper()
	fixture := createAccountFixture(t)
	fixture.RunDueJobs()
	fixture.owner.Delete("/me").RequireSuccess()
	fixture.RunDueJobs()
	return fixture
}

func TestDeleteAccount_LeavesNoRow(t *testing.T) {
	fixture := createDeletedAccountFixture(t)

	dump := dumpTables(t, fixture.Server)

	assert.ElementsMatch(
		t,
		[]string{"users", "sessions", "devices", "tags"},
		lo.Keys(dump),
		"only other accounts and the tag code remain",
	)
	assert.NotContains(t, strings.Join(lo.Values(dump), "\n"), fixture.owner.User.ID.String())
}

func TestDeleteAccount_LeavesNoFile(t *testing.T) {
	fixture := createDeletedAccountFixture(t)

	assert.Empty(t, listStoredFiles(fixture.petFixture))
}

func TestDeleteAccount_RevokesTheToken(t *testing.T) {
	fixture := createDeletedAccountFixture(t)

	fixture.owner.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestDeleteAccount_FreesTheChipNumber(t *testing.T) {
	fixture := createDeletedAccountFixture(t)

	require.Empty(t, fixture.Registry.GetRecords())
	newOwner := fixture.CreateOwner()

	assert.Equal(t, http.StatusCreated, newOwner.RegisterChip(newOwner.CreatePet(nil).ID, chipNumber).Status)
}

func TestDeleteAccount_LeavesTheTagInactive(t *testing.T) {
	fixture := createDeletedAccountFixture(t)

	assert.Contains(t, fixture.getProfileText(), "This tag is inactive")
}
