package billing

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// paymentPlan is what a new payment would do. Its preview and its save share it.
type paymentPlan struct {
	// unpaidCharges are in the order in which they are settled.
	unpaidCharges []store.Charge
	allocations   []allocation
	creditMinor   int64
	defaultSplit  money.Split
}

func (l *Ledger) planPayment(ctx context.Context, studentID uuid.UUID, amountMinor int64, firstChargeID *uuid.UUID) (paymentPlan, error) {
	charges, err := l.queries.ListChargesToSettle(ctx, store.ListChargesToSettleParams{CourseID: l.course.ID, StudentIds: []uuid.UUID{studentID}})
	if err != nil {
		return paymentPlan{}, err
	}
	if firstChargeID != nil {
		first, err := getCharge(ctx, l.queries, l.course.ID, *firstChargeID)
		if err != nil {
			return paymentPlan{}, err
		}
		if first.Charge.StudentID != studentID {
			return paymentPlan{}, problem.NotFound("charge")
		}
		moveToFrontOfMonth(charges, first.Charge)
	}

	allocations := planAllocations([]store.Payment{{AmountMinor: amountMinor}}, charges)
	use := paymentUse{studentID: studentID, creditMinor: amountMinor}
	for _, allocation := range allocations {
		use.allocations = append(use.allocations, versionAmount{optional.GetOrZero(allocation.charge.ShareVersionID), allocation.amountMinor})
		use.creditMinor -= allocation.amountMinor
	}
	splits, err := l.computeDefaultSplits(ctx, []paymentUse{use})
	if err != nil {
		return paymentPlan{}, err
	}
	return paymentPlan{unpaidCharges: charges, allocations: allocations, creditMinor: use.creditMinor, defaultSplit: splits[0]}, nil
}

// moveToFrontOfMonth does nothing when first is not among charges, as when it was paid meanwhile.
func moveToFrontOfMonth(charges []store.Charge, first store.Charge) {
	index := slices.IndexFunc(charges, func(charge store.Charge) bool { return charge.ID == first.ID })
	for ; index > 0 && charges[index-1].Month == first.Month; index-- {
		charges[index-1], charges[index] = charges[index], charges[index-1]
	}
}

// PreviewPayment returns what a student owes, and what a payment would settle and credit.
func (s *Service) PreviewPayment(ctx context.Context, input api.PaymentPreviewInput) (api.PaymentPreview, error) {
	return runOnLedger(ctx, s, false, func(ledger *Ledger) (api.PaymentPreview, error) {
		student, err := ledger.getStudent(ctx, input.StudentID)
		if err != nil {
			return api.PaymentPreview{}, err
		}
		amountDueMinor := max(student.BalanceMinor, 0)
		amountMinor := optional.GetOr(input.AmountMinor, min(amountDueMinor, money.MaxAmountMinor))
		plan, err := ledger.planPayment(ctx, student.ID, amountMinor, input.FirstChargeID)
		if err != nil {
			return api.PaymentPreview{}, err
		}
		groupNames, err := ledger.loadGroupNames(ctx, plan)
		if err != nil {
			return api.PaymentPreview{}, err
		}
		splits, err := ledger.describeSplit(ctx, plan.defaultSplit, amountMinor, groupNames)
		return api.PaymentPreview{
			Student:            api.NamedReference{ID: student.ID, Name: student.FullName},
			LedgerVersion:      student.LedgerVersion,
			AmountDueMinor:     amountDueMinor,
			AmountMinor:        amountMinor,
			BalanceBeforeMinor: student.BalanceMinor,
			BalanceAfterMinor:  student.BalanceMinor - amountMinor,
			CreditMinor:        plan.creditMinor,
			Charges:            plan.describeCharges(groupNames),
			Splits:             splits,
		}, err
	})
}

func (l *Ledger) loadGroupNames(ctx context.Context, plan paymentPlan) (map[uuid.UUID]string, error) {
	groupIDs := collection.MapDistinct(plan.unpaidCharges, func(charge store.Charge) uuid.UUID { return optional.GetOrZero(charge.GroupID) })
	for key := range plan.defaultSplit {
		groupIDs = append(groupIDs, key.GroupID)
	}
	groups, err := l.queries.ListLedgerGroups(ctx, store.ListLedgerGroupsParams{CourseID: l.course.ID, Ids: groupIDs})
	names := make(map[uuid.UUID]string, len(groups))
	for _, group := range groups {
		names[group.ID] = group.Name
	}
	return names, err
}

func (p paymentPlan) describeCharges(groupNames map[uuid.UUID]string) []api.PaymentPreviewCharge {
	settledMinor := map[uuid.UUID]int64{}
	for _, allocation := range p.allocations {
		settledMinor[allocation.charge.ID] = allocation.amountMinor
	}
	charges := make([]api.PaymentPreviewCharge, len(p.unpaidCharges))
	for index, charge := range p.unpaidCharges {
		charges[index] = api.PaymentPreviewCharge{
			Charge:       ToLedgerCharge(charge, groupNames[optional.GetOrZero(charge.GroupID)]),
			SettledMinor: settledMinor[charge.ID],
			CanBeFirst: slices.ContainsFunc(p.unpaidCharges, func(other store.Charge) bool {
				return other.Month == charge.Month && other.ID != charge.ID
			}),
		}
	}
	return charges
}

func (l *Ledger) describeSplit(ctx context.Context, split money.Split, amountMinor int64, groupNames map[uuid.UUID]string) ([]api.ProposedSplitLine, error) {
	keys := split.SortKeys()
	membershipIDs := collection.MapDistinct(keys, func(key money.SplitKey) uuid.UUID { return key.Recipient.MembershipID })
	memberships, err := l.loadMemberships(ctx, membershipIDs)

	lines := make([]api.ProposedSplitLine, len(membershipIDs))
	for index, membershipID := range membershipIDs {
		line := api.ProposedSplitLine{Groups: []api.NamedReference{}}
		if membershipID != uuid.Nil {
			line.Teacher = &api.NamedReference{ID: membershipID, Name: memberships[membershipID].DisplayName}
		}
		for _, key := range keys {
			if key.Recipient.MembershipID != membershipID {
				continue
			}
			line.AmountMinor += split[key]
			if key.GroupID != uuid.Nil {
				line.Groups = append(line.Groups, api.NamedReference{ID: key.GroupID, Name: groupNames[key.GroupID]})
			}
		}
		line.ShareBasisPoints = money.ComputeShare(line.AmountMinor, amountMinor)
		lines[index] = line
	}
	return lines, err
}
