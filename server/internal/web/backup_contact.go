package web

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"

	"pawhail/server/internal/i18n"
	"pawhail/server/internal/model"
)

type backupContactView struct {
	page
	State model.BackupContactState
	Text  string
}

// showBackupContact changes nothing, because mail scanners and chat apps open links by themselves.
func (h *handler) showBackupContact(c *gin.Context) {
	contact, err := h.getBackupContact(c)
	if err != nil {
		h.showError(c, err)
		return
	}
	view := backupContactView{page: h.newPage(c, c.Request.URL.Path, c.Request.URL.Query()), State: contact.State}
	messageID := "backup." + string(contact.State)
	ownerName := cmp.Or(contact.Owner.DisplayName, view.Translate("backup.owner"))
	view.Title = view.Translator.Translate(messageID+".title", i18n.Values{"Name": ownerName})
	view.Text = view.Translate(messageID + ".text")
	h.renderPage(c, http.StatusOK, "backupContact", view)
}

func (h *handler) updateBackupContact(c *gin.Context) {
	contact, err := h.getBackupContact(c)
	state := model.BackupContactState(c.PostForm("state"))
	if err == nil && (state == model.BackupContactConfirmed || state == model.BackupContactOptedOut) {
		err = h.service.SetBackupContactState(c.Request.Context(), contact, state)
	}
	if err != nil {
		h.showError(c, err)
		return
	}
	c.Redirect(http.StatusSeeOther, "/backup/"+contact.Token)
}

func (h *handler) getBackupContact(c *gin.Context) (model.BackupContact, error) {
	contact, err := h.service.Store.GetBackupContactByToken(c.Request.Context(), model.NormalizeLine(c.Param("token")))
	if model.HasCode(err, model.CodeNotFound) {
		return contact, model.NewError(model.CodeUnauthorized, "backup contact token is unknown")
	}
	return contact, err
}
