package service

import (
	"context"

	"pawhail/server/internal/model"
	"pawhail/server/internal/ratelimit"
)

// docs/api.md lists these limits.
var (
	codesPerRecipient        = ratelimit.Limit{Name: "codes_per_recipient", Burst: 5, PerHour: 5}
	phoneCodesPerUser        = ratelimit.Limit{Name: "phone_codes_per_user", Burst: 5, PerHour: 5}
	signInRequestsPerIP      = ratelimit.Limit{Name: "sign_in_requests_per_ip", Burst: 200, PerHour: 200}
	lookupsPerIP             = ratelimit.Limit{Name: "lookups_per_ip", Burst: 200, PerHour: 600}
	scanAlertsPerPetAndIP    = ratelimit.Limit{Name: "scan_alerts_per_pet_and_ip", Burst: 30, PerHour: 30}
	finderActionsPerPetAndIP = ratelimit.Limit{Name: "finder_actions_per_pet_and_ip", Burst: 30, PerHour: 60}
	testAlertsPerUser        = ratelimit.Limit{Name: "test_alerts_per_user", Burst: 3, PerHour: 3}
	invitationsPerUser       = ratelimit.Limit{Name: "invitations_per_user", Burst: 8, PerHour: 1}
	uploadsPerUser           = ratelimit.Limit{Name: "uploads_per_user", Burst: 300, PerHour: 600}
	postsPerUser             = ratelimit.Limit{Name: "posts_per_user", Burst: 10, PerHour: 20}
	commentsPerUser          = ratelimit.Limit{Name: "comments_per_user", Burst: 30, PerHour: 120}
	messagesPerUser          = ratelimit.Limit{Name: "messages_per_user", Burst: 60, PerHour: 600}
	reportsPerUser           = ratelimit.Limit{Name: "reports_per_user", Burst: 20, PerHour: 20}
)

// checkPublicLimit returns a CodeRateLimited error or nil. It drops any other error, so that public
// pages stay available while Redis is down.
func (s *Service) checkPublicLimit(ctx context.Context, limit ratelimit.Limit, key string) error {
	if err := s.Limiter.CheckLimit(ctx, limit, key); model.HasCode(err, model.CodeRateLimited) {
		return err
	}
	return nil
}
