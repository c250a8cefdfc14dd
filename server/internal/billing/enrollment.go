package billing

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/audit"
	"classtally/server/internal/calendar"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// NewEnrollment describes a student who joins a group.
type NewEnrollment struct {
	StudentID uuid.UUID
	GroupID   uuid.UUID
	StartDate calendar.Date
	// FirstBillingMonth is by default the month of StartDate, or the current month when that is later.
	FirstBillingMonth *calendar.Month
	// Pricing applies to the first billing month, which is prorated by default.
	Pricing *api.MonthPricing
}

// CreateEnrollments adds students to groups, posts the months that have begun, and returns the ids.
func (l *Ledger) CreateEnrollments(ctx context.Context, inputs []NewEnrollment) ([]uuid.UUID, error) {
	write := newEnrollmentWrite()
	for _, input := range inputs {
		enrollment := buildEnrollment(input.StudentID, input.GroupID, input.StartDate, l.today)
		err := setFirstBillingMonth(&enrollment, input.FirstBillingMonth, l.today)
		if err != nil {
			return nil, err
		}
		if enrollment.StartPricing, enrollment.StartAmountMinor, err = parsePricing(input.Pricing, "pricing"); err != nil {
			return nil, err
		}
		write.inserts = append(write.inserts, enrollment)
	}
	roster, err := l.writeEnrollments(ctx, write)
	if err != nil {
		return nil, err
	}
	for _, enrollment := range write.inserts {
		changes := []audit.Change{
			{Label: "Start date", After: audit.Date(enrollment.StartDate)},
			{Label: "Billed from", After: audit.Month(enrollment.FirstBillingMonth)},
		}
		changes = append(changes, describePricingChanges(store.Enrollment{}, enrollment)...)
		l.auditEnrollment("enrollment.create", "Added to "+roster.groups[enrollment.GroupID].Name, enrollment, changes)
	}
	return collection.MapDistinct(write.inserts, getEnrollmentID), nil
}

// EndEnrollment sets the last day attended. pricing applies to that month, which is prorated by
// default, and the charges of later months go to zero.
func (l *Ledger) EndEnrollment(ctx context.Context, enrollmentID uuid.UUID, endDate calendar.Date, pricing *api.MonthPricing) error {
	before, err := l.getEnrollment(ctx, enrollmentID)
	if err != nil {
		return err
	}
	after := before
	if err := setEndDate(&after, &endDate); err != nil {
		return err
	}
	if after.EndPricing, after.EndAmountMinor, err = parsePricing(pricing, "pricing"); err != nil {
		return err
	}
	return l.updateEnrollment(ctx, before, after, "enrollment.end", "Removed from ")
}

func (l *Ledger) correctEnrollmentDates(ctx context.Context, before store.Enrollment, input api.EnrollmentDatesInput) (err error) {
	after := before
	setStartDate(&after, input.StartDate, l.today)
	if err := setFirstBillingMonth(&after, input.FirstBillingMonth, l.today); err != nil {
		return err
	}
	if err := setEndDate(&after, input.EndDate); err != nil {
		return err
	}
	if input.StartPricing != nil || after.StartDate != before.StartDate || after.FirstBillingMonth != before.FirstBillingMonth {
		if after.StartPricing, after.StartAmountMinor, err = parsePricing(input.StartPricing, "startPricing"); err != nil {
			return err
		}
	}
	if input.EndPricing != nil || !optional.Equal(after.EndDate, before.EndDate) || isArchived(before) {
		if after.EndPricing, after.EndAmountMinor, err = parsePricing(input.EndPricing, "endPricing"); err != nil {
			return err
		}
	}
	return l.updateEnrollment(ctx, before, after, "enrollment.correctDates", "Corrected the dates in ")
}

func (l *Ledger) updateEnrollment(ctx context.Context, before, after store.Enrollment, action, summaryPrefix string) error {
	write := newEnrollmentWrite()
	write.addUpdate(before, after)
	roster, err := l.writeEnrollments(ctx, write)
	if err != nil {
		return err
	}
	changes := audit.FilterChanged(
		audit.Change{Label: "Start date", Before: audit.Date(before.StartDate), After: audit.Date(after.StartDate)},
		audit.Change{Label: "Last day", Before: describeEndDate(before), After: describeEndDate(after)},
		audit.Change{Label: "Billed from", Before: audit.Month(before.FirstBillingMonth), After: audit.Month(after.FirstBillingMonth)},
	)
	l.auditEnrollment(action, summaryPrefix+roster.groups[after.GroupID].Name, after, append(changes, describePricingChanges(before, after)...))
	return nil
}

// transferEnrollment moves the student's later freezes along, and bills the new group from the
// day on which the old one stops being billed, even when that is in an earlier month.
func (l *Ledger) transferEnrollment(ctx context.Context, source store.Enrollment, input api.EnrollmentTransferInput) (err error) {
	if err := checkTransfer(source, input); err != nil {
		return err
	}
	ended := source
	if err := setEndDate(&ended, new(input.StartDate.AddDays(-1))); err != nil {
		return err
	}
	if ended.EndPricing, ended.EndAmountMinor, err = parsePricing(input.EndPricing, "endPricing"); err != nil {
		return err
	}
	target := buildEnrollment(source.StudentID, input.GroupID, input.StartDate, l.today)
	target.FirstBillingMonth = pickLatest(input.StartDate.Month(), source.FirstBillingMonth)
	if target.StartPricing, target.StartAmountMinor, err = parsePricing(input.StartPricing, "startPricing"); err != nil {
		return err
	}

	write := newEnrollmentWrite()
	write.addUpdate(source, ended)
	write.addSuccessor(source, target)
	roster, err := l.writeEnrollments(ctx, write)
	if err != nil {
		return err
	}
	sourceName, targetName := roster.groups[source.GroupID].Name, roster.groups[target.GroupID].Name
	changes := []audit.Change{
		{Label: "Group", Before: audit.Text(sourceName), After: audit.Text(targetName)},
		{Label: "Start date", After: audit.Date(target.StartDate)},
	}
	changes = slices.Concat(changes, describePricingChanges(source, ended), describePricingChanges(store.Enrollment{}, target))
	l.auditEnrollment("enrollment.transfer", "Transferred to "+targetName, target, changes)
	return nil
}

func checkTransfer(source store.Enrollment, input api.EnrollmentTransferInput) error {
	switch {
	case input.GroupID == source.GroupID:
		return problem.Invalid("groupId", "Choose another group", fmt.Sprintf("groupId %s is the enrollment's own group", input.GroupID))
	case input.StartDate.Before(source.StartDate):
		return problem.Invalid("startDate", "The student wasn't in this group yet on that day",
			fmt.Sprintf("startDate %s is before the enrollment's start %s", input.StartDate, source.StartDate))
	case source.EndDate != nil && input.StartDate.After(source.EndDate.AddDays(1)):
		return problem.Invalid("startDate", "The student has left this group by that day",
			fmt.Sprintf("startDate %s is after the enrollment's end %s", input.StartDate, source.EndDate))
	case input.StartDate.Month().Before(source.FirstBillingMonth) && optional.GetOrZero(input.StartPricing).Mode == api.MonthPricingModeCustom:
		return problem.Invalid("startPricing.amountMinor",
			"Billing begins in "+source.FirstBillingMonth.Format(auditMonthLayout)+". Add a one-off charge for an earlier month.",
			fmt.Sprintf("startDate %s is before the enrollment's firstBillingMonth %s", input.StartDate, source.FirstBillingMonth))
	}
	return nil
}

func (l *Ledger) auditEnrollment(action, summary string, enrollment store.Enrollment, changes []audit.Change) {
	l.AddAuditEntry(audit.Entry{Action: action, Summary: summary, Changes: changes, StudentID: &enrollment.StudentID, GroupID: &enrollment.GroupID})
}

func describeEndDate(enrollment store.Enrollment) *audit.Value {
	if enrollment.EndDate == nil {
		return audit.Text("None")
	}
	return audit.Date(*enrollment.EndDate)
}

// describePricingChanges takes the zero value as before for a new enrollment.
func describePricingChanges(before, after store.Enrollment) []audit.Change {
	return audit.FilterChanged(
		audit.Change{
			Label:  "First month",
			Before: describePricing(before.StartPricing, before.StartAmountMinor),
			After:  describePricing(after.StartPricing, after.StartAmountMinor),
		},
		audit.Change{
			Label:  "Last month",
			Before: describePricing(before.EndPricing, before.EndAmountMinor),
			After:  describePricing(after.EndPricing, after.EndAmountMinor),
		},
	)
}

func describePricing(mode string, customMinor int64) *audit.Value {
	switch api.MonthPricingMode(mode) {
	case api.MonthPricingModeCustom:
		return audit.Amount(customMinor)
	case api.MonthPricingModeFull:
		return audit.Text("Full fee")
	default:
		return audit.Text("Prorated")
	}
}
