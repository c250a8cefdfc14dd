package realtime

import (
	"context"
	"slices"

	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
)

// selectRecipients returns those of a course's subscribers who may see what event is about.
func (h *Hub) selectRecipients(ctx context.Context, event Event, subscribers []*subscriber) ([]*subscriber, error) {
	isCourseWide := event.StudentID == nil && event.GroupID == nil && event.MembershipID == nil
	var recipients, candidates []*subscriber
	for _, subscriber := range subscribers {
		switch {
		case !canReceive(subscriber.principal, event):
		case isCourseWide || isAdmin(subscriber.principal):
			recipients = append(recipients, subscriber)
		default:
			candidates = append(candidates, subscriber)
		}
	}
	if len(candidates) == 0 {
		return recipients, nil
	}

	// Yesterday is included, so that those concerned hear of an enrollment that has just ended.
	yesterday := candidates[0].course.DateOf(h.clock.Now()).AddDays(-1)
	audienceIDs, err := h.db.ListEventAudience(ctx, store.ListEventAudienceParams{
		StudentID: event.StudentID, GroupID: event.GroupID, EarliestEndDate: yesterday,
	})
	if event.MembershipID != nil {
		audienceIDs = append(audienceIDs, *event.MembershipID)
	}
	for _, candidate := range candidates {
		if slices.Contains(audienceIDs, candidate.getAudienceID()) {
			recipients = append(recipients, candidate)
		}
	}
	return recipients, err
}

func canReceive(principal access.Principal, event Event) bool {
	switch event.Topic {
	case TopicInbox:
		return event.AccountID != nil && *event.AccountID == principal.GetAccountID()
	case TopicLedger:
		return isAdmin(principal) || principal.Code != nil
	case TopicSalaries:
		return principal.Member != nil
	case TopicRoster, TopicLessons:
		return true
	default:
		return isAdmin(principal)
	}
}

func isAdmin(principal access.Principal) bool {
	return principal.Member != nil && principal.Member.IsAdmin()
}
