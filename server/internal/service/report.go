package service

import (
	"context"

	"github.com/google/uuid"

	"pawhail/server/internal/model"
	"pawhail/server/internal/store"
)

// CreateReport stores a report with a copy of the reported text. Blocks are ignored, so that an
// abuser cannot prevent a report by blocking the reporter.
func (s *Service) CreateReport(ctx context.Context, report model.Report) error {
	err := s.Limiter.CheckLimit(ctx, reportsPerUser, report.ReporterID.String())
	if err != nil {
		return err
	}
	if report.ReportedUserID, report.TargetText, err = s.getReportTarget(ctx, report); err != nil {
		return err
	}
	report.Details = model.NormalizeText(report.Details)
	return s.Store.CreateReport(ctx, report)
}

func (s *Service) getReportTarget(
	ctx context.Context,
	report model.Report,
) (authorID uuid.UUID, text string, err error) {
	switch report.TargetType {
	case model.ReportPost:
		post, err := s.Store.GetPost(ctx, report.TargetID)
		return post.AuthorID, post.Text, err
	case model.ReportComment:
		comment, err := s.Store.GetComment(ctx, store.CommentFilter{}, report.TargetID)
		return comment.AuthorID, comment.Text, err
	default:
		user, err := s.Store.GetUser(ctx, report.TargetID)
		return user.ID, user.DisplayName, err
	}
}
