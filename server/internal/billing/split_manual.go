package billing

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// resolveSplitLines checks lines that an admin typed, and returns those that are not zero.
func (l *Ledger) resolveSplitLines(ctx context.Context, inputs []api.SplitLineInput, amountMinor int64) (map[money.Recipient]int64, error) {
	membershipIDs := collection.MapDistinct(inputs, func(line api.SplitLineInput) uuid.UUID { return optional.GetOrZero(line.MembershipID) })
	if len(membershipIDs) != len(inputs) {
		return nil, problem.Invalid("splits", "Each teacher can have only one line", "splits holds a membershipId twice")
	}
	memberships, err := l.loadMemberships(ctx, membershipIDs)
	if err != nil {
		return nil, err
	}
	lines := map[money.Recipient]int64{}
	var totalMinor int64
	for _, input := range inputs {
		membership, isFound := memberships[optional.GetOrZero(input.MembershipID)]
		if input.MembershipID != nil && !isFound {
			return nil, problem.NotFound("teacher")
		}
		if input.AmountMinor > 0 {
			lines[money.Recipient{MembershipID: membership.ID, SequenceNumber: membership.SequenceNumber}] = input.AmountMinor
		}
		totalMinor += input.AmountMinor
	}
	if totalMinor != amountMinor {
		detail := fmt.Sprintf("split total %d does not equal amountMinor %d", totalMinor, amountMinor)
		return nil, problem.Invalid("splits", "Split must equal payment", detail).WithCode("split_total_mismatch")
	}
	return lines, nil
}

func (l *Ledger) loadMemberships(ctx context.Context, ids []uuid.UUID) (map[uuid.UUID]store.ListLedgerMembershipsRow, error) {
	rows, err := l.queries.ListLedgerMemberships(ctx, store.ListLedgerMembershipsParams{CourseID: l.course.ID, Ids: ids})
	memberships := make(map[uuid.UUID]store.ListLedgerMembershipsRow, len(rows))
	for _, row := range rows {
		memberships[row.ID] = row
	}
	return memberships, err
}

// describeSplitChange lists, for the audit log, each recipient whose line differs.
func (l *Ledger) describeSplitChange(ctx context.Context, before, after money.Split) ([]audit.Change, error) {
	linesBefore, linesAfter := before.SumByRecipient(), after.SumByRecipient()
	keys := after.Subtract(before).SortKeys()
	membershipIDs := collection.MapDistinct(keys, func(key money.SplitKey) uuid.UUID { return key.Recipient.MembershipID })
	memberships, err := l.loadMemberships(ctx, membershipIDs)

	var changes []audit.Change
	for _, id := range membershipIDs {
		recipient := money.Recipient{MembershipID: id, SequenceNumber: memberships[id].SequenceNumber}
		label := memberships[id].DisplayName
		if id == uuid.Nil {
			label = "Course"
		}
		changes = append(changes, audit.Change{Label: label, Before: audit.Amount(linesBefore[recipient]), After: audit.Amount(linesAfter[recipient])})
	}
	return audit.FilterChanged(changes...), err
}
