package main

import (
	"encoding/csv"
	"encoding/json"
	"fmt"
	"strconv"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"pawhail/server/internal/app"
)

const (
	maxBlankTagCount = 100_000
	maxReportCount   = 1000
)

func generateTags(command *cobra.Command, application *app.App, arguments []string) error {
	tagCount, err := strconv.Atoi(arguments[0])
	if err != nil || tagCount < 1 || tagCount > maxBlankTagCount {
		return fmt.Errorf("COUNT must be an integer from 1 to %d, got %q", maxBlankTagCount, arguments[0])
	}
	tags, err := application.Service.Store.CreateBlankTags(command.Context(), tagCount)
	if err != nil {
		return err
	}
	rows := [][]string{{"code", "url"}}
	for _, tag := range tags {
		rows = append(rows, []string{tag.Code, application.Service.BuildProfileURL(tag.Code)})
	}
	return csv.NewWriter(command.OutOrStdout()).WriteAll(rows)
}

func releaseChip(command *cobra.Command, application *app.App, arguments []string) error {
	return application.Service.ReleaseChipNumber(command.Context(), arguments[0])
}

func listReports(command *cobra.Command, application *app.App, _ []string) error {
	reports, err := application.Service.Store.ListReports(command.Context(), maxReportCount)
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(command.OutOrStdout())
	for _, report := range reports {
		if err := encoder.Encode(report); err != nil {
			return fmt.Errorf("print report %s: %w", report.ID, err)
		}
	}
	return nil
}

func removePost(command *cobra.Command, application *app.App, arguments []string) error {
	id, err := uuid.Parse(arguments[0])
	if err != nil {
		return fmt.Errorf("parse post ID: %w", err)
	}
	return application.Service.DeletePostAsOperator(command.Context(), id)
}

func removeComment(command *cobra.Command, application *app.App, arguments []string) error {
	id, err := uuid.Parse(arguments[0])
	if err != nil {
		return fmt.Errorf("parse comment ID: %w", err)
	}
	return application.Service.Store.DeleteCommentAsOperator(command.Context(), id)
}
