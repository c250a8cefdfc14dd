package group

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/billing"
	"classtally/server/internal/database/store"
	"classtally/server/internal/idempotency"
	"classtally/server/internal/lesson"
	"classtally/server/internal/problem"
)

// saveResult is what a save did, for its preview.
type saveResult struct {
	groupID       uuid.UUID
	before, after setup
	billingChange *api.GroupBillingChange
	memberCharges []api.LedgerCharge
}

func (r saveResult) hasNewTeachersOrSlots() bool {
	return !haveSameElements(r.before.teachers, r.after.teachers) || !haveSameElements(r.before.slots, r.after.slots)
}

// SaveGroup updates the group with groupID, or creates one, once per client id, when groupID is nil.
func (s *Service) SaveGroup(ctx context.Context, groupID *uuid.UUID, input api.GroupInput) (api.GroupDetail, error) {
	if groupID != nil {
		input.ClientID = nil
	}
	var savedID uuid.UUID
	err := s.runEditor(ctx, false, func(e editor) (err error) {
		savedID, err = idempotency.RunOnce(ctx, e.queries, e.courseID, input.ClientID, input, func() (uuid.UUID, error) {
			return e.saveGroupAndLessons(ctx, groupID, input)
		})
		return err
	})
	if err != nil {
		return api.GroupDetail{}, err
	}
	return s.GetGroup(ctx, savedID)
}

func (e editor) saveGroupAndLessons(ctx context.Context, groupID *uuid.UUID, input api.GroupInput) (uuid.UUID, error) {
	result, err := e.saveGroup(ctx, groupID, input)
	if err != nil {
		return uuid.Nil, err
	}
	if result.hasNewTeachersOrSlots() {
		if err := lesson.RegenerateGroupLessons(ctx, e.queries, e.courseID, result.groupID, e.now); err != nil {
			return uuid.Nil, err
		}
	}
	return result.groupID, e.publishChange(ctx, result.groupID, result.before.listTeacherIDs()...)
}

// PreviewGroup runs SaveGroup's changes in a transaction that is rolled back, and describes them.
func (s *Service) PreviewGroup(ctx context.Context, groupID *uuid.UUID, input api.GroupInput) (preview api.GroupPreview, err error) {
	err = s.runEditor(ctx, true, func(e editor) error {
		result, err := e.saveGroup(ctx, groupID, input)
		preview = api.GroupPreview{
			BillingChange: result.billingChange, MemberCharges: result.memberCharges, DoubleBookings: []api.LessonDoubleBooking{},
		}
		if err != nil || !result.hasNewTeachersOrSlots() {
			return err
		}
		bookings, err := lesson.FindDoubleBookings(ctx, e.queries, e.courseID, result.groupID, result.after.listTeacherIDs(), result.after.slots)
		preview.DoubleBookings = append(preview.DoubleBookings, bookings...)
		return err
	})
	return preview, err
}

func (e editor) saveGroup(ctx context.Context, groupID *uuid.UUID, input api.GroupInput) (result saveResult, err error) {
	input.Name, input.Subject = strings.TrimSpace(input.Name), strings.TrimSpace(input.Subject)
	if groupID == nil {
		result, err = e.createGroup(ctx, input)
	} else {
		result, err = e.updateGroup(ctx, *groupID, input)
	}
	if err != nil {
		return result, err
	}
	// Members change last, so that their months are priced with the new fee and slots.
	changedMonths, err := e.changeMembers(ctx, result.groupID, input)
	if err != nil {
		return result, err
	}
	if err := e.ledger.Finish(ctx); err != nil {
		return result, err
	}
	result.memberCharges, err = e.listCharges(ctx, changedMonths, input.Name)
	return result, err
}

func (e editor) createGroup(ctx context.Context, input api.GroupInput) (result saveResult, err error) {
	if result.after, err = parseSetup(ctx, e.queries, e.courseID, input); err != nil {
		return result, err
	}
	shareVersionID := uuid.New()
	result.groupID, err = e.queries.CreateGroup(ctx, store.CreateGroupParams{
		CourseID: e.courseID, Name: input.Name, Subject: input.Subject, MonthlyFeeMinor: input.MonthlyFeeMinor,
		ShareVersionID: shareVersionID, CreatedAt: e.now,
	})
	if err != nil {
		return result, err
	}
	if err := e.createShareVersion(ctx, result.groupID, shareVersionID, result.after); err != nil {
		return result, err
	}
	if err := e.replaceSlots(ctx, result.groupID, result.after); err != nil {
		return result, err
	}
	return result, e.recordAudit(ctx, result.groupID, "group.create", "Created "+input.Name,
		audit.Change{Label: "Monthly fee", After: audit.Amount(input.MonthlyFeeMinor)},
		audit.Change{Label: "Shares", After: audit.Text(result.after.describeShares())},
	)
}

func (e editor) updateGroup(ctx context.Context, groupID uuid.UUID, input api.GroupInput) (saveResult, error) {
	stored, err := loadGroup(ctx, e.queries, e.courseID, groupID)
	if err != nil {
		return saveResult{}, err
	}
	if input.Version == nil {
		return saveResult{}, problem.Invalid("version", "Reload the group and try again", "an update requires version")
	}
	if *input.Version != stored.Version {
		return saveResult{}, problem.StaleVersion("group")
	}
	result := saveResult{groupID: groupID, before: stored.setup}
	if result.after, err = parseSetup(ctx, e.queries, e.courseID, input); err != nil {
		return result, err
	}

	changes := audit.FilterChanged(
		audit.Change{Label: "Monthly fee", Before: audit.Amount(stored.MonthlyFeeMinor), After: audit.Amount(input.MonthlyFeeMinor)})
	shareVersionID := stored.ShareVersionID
	if !haveSameElements(result.before.teachers, result.after.teachers) {
		shareVersionID = uuid.New()
		if err := e.createShareVersion(ctx, groupID, shareVersionID, result.after); err != nil {
			return result, err
		}
		changes = append(changes, audit.Change{
			Label: "Shares", Before: audit.Text(result.before.describeShares()), After: audit.Text(result.after.describeShares()),
		})
	}
	err = e.queries.UpdateGroup(ctx, store.UpdateGroupParams{
		CourseID: e.courseID, ID: groupID, Name: input.Name, Subject: input.Subject,
		MonthlyFeeMinor: input.MonthlyFeeMinor, ShareVersionID: shareVersionID,
	})
	if err != nil {
		return result, err
	}
	if err := e.replaceSlots(ctx, groupID, result.after); err != nil || len(changes) == 0 {
		return result, err
	}
	result.billingChange, err = e.applyBillingChange(ctx, groupID, input, changes, billing.GroupChange{
		IsFeeChanged: input.MonthlyFeeMinor != stored.MonthlyFeeMinor, AreSharesChanged: shareVersionID != stored.ShareVersionID,
	})
	return result, err
}

// applyBillingChange applies and audits a saved change of fee or shares. It returns nil when this
// month has no charges, and the timing therefore makes no difference.
func (e editor) applyBillingChange(
	ctx context.Context, groupID uuid.UUID, input api.GroupInput, changes []audit.Change, groupChange billing.GroupChange,
) (change *api.GroupBillingChange, err error) {
	status, err := billing.GetGroupChargeStatus(ctx, e.queries, e.courseID, groupID, e.today.Month())
	if err != nil {
		return nil, err
	}
	timing := api.ChangeTimingThisMonth
	if input.AppliesFrom != nil {
		timing = *input.AppliesFrom
	} else if status.HasPayments {
		timing = api.ChangeTimingNextMonth
	}
	groupChange.Timing = timing
	if err := e.ledger.ApplyGroupChange(ctx, groupID, groupChange); err != nil {
		return nil, err
	}

	if status.ChargeCount > 0 {
		change = &api.GroupBillingChange{AppliesFrom: timing, ChargeCount: status.ChargeCount, HasPayments: status.HasPayments}
	}
	changes = append(changes, audit.Change{Label: "Applies from", After: audit.Month(billing.GetFirstMonth(timing, e.today))})
	return change, e.recordAudit(ctx, groupID, "group.update", "Changed the billing of "+input.Name, changes...)
}

func (e editor) createShareVersion(ctx context.Context, groupID, shareVersionID uuid.UUID, groupSetup setup) error {
	params := store.CreateGroupShareVersionParams{
		ID: shareVersionID, CourseID: e.courseID, GroupID: groupID, CreatedAt: e.now, MembershipIds: groupSetup.listTeacherIDs(),
	}
	for _, teacher := range groupSetup.teachers {
		params.SharesBasisPoints = append(params.SharesBasisPoints, teacher.ShareBasisPoints)
	}
	return e.queries.CreateGroupShareVersion(ctx, params)
}

func (e editor) replaceSlots(ctx context.Context, groupID uuid.UUID, groupSetup setup) error {
	if err := e.queries.DeleteGroupSlots(ctx, store.DeleteGroupSlotsParams{CourseID: e.courseID, GroupID: groupID}); err != nil {
		return err
	}
	params := store.CreateGroupSlotsParams{CourseID: e.courseID, GroupID: groupID}
	for _, slot := range groupSetup.slots {
		params.Weekdays = append(params.Weekdays, slot.Weekday)
		params.StartMinutes = append(params.StartMinutes, slot.StartMinute)
		params.DurationsMinutes = append(params.DurationsMinutes, slot.DurationMinutes)
	}
	return e.queries.CreateGroupSlots(ctx, params)
}
