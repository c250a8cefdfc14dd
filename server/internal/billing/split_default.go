package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/optional"
)

// versionAmount is an amount that follows a share version, or the course when that is uuid.Nil.
type versionAmount struct {
	shareVersionID uuid.UUID
	amountMinor    int64
}

// paymentUse is what a payment's money is used for, which decides its default split.
type paymentUse struct {
	studentID   uuid.UUID
	allocations []versionAmount
	creditMinor int64
}

// loadDefaultSplits returns the default split of each saved payment, in the order of payments.
func (l *Ledger) loadDefaultSplits(ctx context.Context, payments []store.Payment) ([]money.Split, error) {
	sums, err := l.queries.SumAllocationsByShareVersion(ctx, store.SumAllocationsByShareVersionParams{
		CourseID: l.course.ID, PaymentIds: collection.MapDistinct(payments, func(payment store.Payment) uuid.UUID { return payment.ID }),
	})
	if err != nil {
		return nil, err
	}
	allocationsByPayment := map[uuid.UUID][]versionAmount{}
	for _, sum := range sums {
		allocationsByPayment[sum.PaymentID] = append(allocationsByPayment[sum.PaymentID], versionAmount{optional.GetOrZero(sum.ShareVersionID), sum.AmountMinor})
	}
	uses := make([]paymentUse, len(payments))
	for index, payment := range payments {
		uses[index] = paymentUse{studentID: payment.StudentID, allocations: allocationsByPayment[payment.ID], creditMinor: getCreditMinor(payment)}
	}
	return l.computeDefaultSplits(ctx, uses)
}

// computeDefaultSplits returns the default split of each use, in the order of uses.
func (l *Ledger) computeDefaultSplits(ctx context.Context, uses []paymentUse) ([]money.Split, error) {
	creditGroups, err := l.loadCreditGroups(ctx, uses)
	if err != nil {
		return nil, err
	}
	var amounts []versionAmount
	for _, use := range uses {
		amounts = append(append(amounts, use.allocations...), creditGroups[use.studentID]...)
	}
	sharesByVersion, err := l.loadShares(ctx, collection.MapDistinct(amounts, func(amount versionAmount) uuid.UUID { return amount.shareVersionID }))
	if err != nil {
		return nil, err
	}

	attachShares := func(amounts []versionAmount) []money.WeightedShares {
		weighted := make([]money.WeightedShares, len(amounts))
		for index, amount := range amounts {
			weighted[index] = money.WeightedShares{GroupShares: sharesByVersion[amount.shareVersionID], AmountMinor: amount.amountMinor}
		}
		return weighted
	}
	splits := make([]money.Split, len(uses))
	for index, use := range uses {
		splits[index] = money.ComputeSplit(attachShares(use.allocations), use.creditMinor, attachShares(creditGroups[use.studentID]))
	}
	return splits, nil
}

// loadCreditGroups returns, for each student with credit, the fee and shares of their current
// groups, or of their last group when they are in none today.
func (l *Ledger) loadCreditGroups(ctx context.Context, uses []paymentUse) (map[uuid.UUID][]versionAmount, error) {
	var studentIDs []uuid.UUID
	for _, use := range uses {
		if use.creditMinor > 0 {
			studentIDs = append(studentIDs, use.studentID)
		}
	}
	groups := map[uuid.UUID][]versionAmount{}
	if len(studentIDs) == 0 {
		return groups, nil
	}
	latestFirst, err := l.queries.ListCreditGroupCandidates(ctx, store.ListCreditGroupCandidatesParams{CourseID: l.course.ID, StudentIds: studentIDs})
	for _, row := range latestFirst {
		if !row.StartDate.After(l.today) && !optional.GetOr(row.EndDate, l.today).Before(l.today) {
			groups[row.StudentID] = append(groups[row.StudentID], versionAmount{row.ShareVersionID, row.MonthlyFeeMinor})
		}
	}
	for _, row := range latestFirst {
		if len(groups[row.StudentID]) == 0 {
			groups[row.StudentID] = []versionAmount{{row.ShareVersionID, row.MonthlyFeeMinor}}
		}
	}
	return groups, err
}

func (l *Ledger) loadShares(ctx context.Context, shareVersionIDs []uuid.UUID) (map[uuid.UUID]money.GroupShares, error) {
	rows, err := l.queries.ListSharesOfVersions(ctx, store.ListSharesOfVersionsParams{CourseID: l.course.ID, Ids: shareVersionIDs})
	sharesByVersion := map[uuid.UUID]money.GroupShares{}
	for _, row := range rows {
		share := money.Share{
			Recipient:   money.Recipient{MembershipID: row.MembershipID, SequenceNumber: row.SequenceNumber},
			BasisPoints: row.ShareBasisPoints,
		}
		sharesByVersion[row.ID] = money.GroupShares{GroupID: row.GroupID, Shares: append(sharesByVersion[row.ID].Shares, share)}
	}
	return sharesByVersion, err
}
