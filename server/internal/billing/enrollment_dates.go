package billing

import (
	"fmt"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// buildEnrollment returns an open enrollment with the default billing: prorated, from the month of
// startDate, or from today's month when that is later.
func buildEnrollment(studentID, groupID uuid.UUID, startDate, today calendar.Date) store.Enrollment {
	return store.Enrollment{
		ID:                createID(),
		StudentID:         studentID,
		GroupID:           groupID,
		StartDate:         startDate,
		FirstBillingMonth: pickLatest(startDate, today).Month(),
		StartPricing:      string(api.MonthPricingModeProrated),
		EndPricing:        string(api.MonthPricingModeProrated),
	}
}

// setFirstBillingMonth keeps the enrollment's month when chosen is nil. Billing may begin next month
// at the latest, unless the enrollment itself starts later.
func setFirstBillingMonth(enrollment *store.Enrollment, chosen *calendar.Month, today calendar.Date) error {
	if chosen == nil {
		return nil
	}
	earliest := enrollment.StartDate.Month()
	latest := pickLatest(earliest, today.Month().AddMonths(1))
	detail := fmt.Sprintf("firstBillingMonth %s is not between %s and %s", chosen, earliest, latest)
	if chosen.Before(earliest) {
		return problem.Invalid("firstBillingMonth", "Billing can't begin before the start date", detail)
	}
	if chosen.After(latest) {
		return problem.Invalid("firstBillingMonth", "Billing must begin by "+latest.Format(auditMonthLayout), detail)
	}
	enrollment.FirstBillingMonth = *chosen
	return nil
}

// setStartDate moves the start. Billing follows it to a later month, and to an earlier one only as
// far as the current month.
func setStartDate(enrollment *store.Enrollment, startDate, today calendar.Date) {
	billedFrom := enrollment.FirstBillingMonth
	if billedFrom == enrollment.StartDate.Month() {
		billedFrom = pickEarliest(billedFrom, today.Month())
	}
	enrollment.StartDate, enrollment.FirstBillingMonth = startDate, pickLatest(startDate.Month(), billedFrom)
}

// setEndDate also makes the end the admin's own, which restoring from the archive leaves alone.
func setEndDate(enrollment *store.Enrollment, endDate *calendar.Date) error {
	if endDate != nil && endDate.AddDays(1).Before(enrollment.StartDate) {
		return problem.Invalid("endDate", "The last day can't be before the start date",
			fmt.Sprintf("endDate %s is before startDate %s", endDate, enrollment.StartDate))
	}
	enrollment.EndDate = endDate
	enrollment.StartDateBeforeArchive, enrollment.EndDateBeforeArchive = nil, nil
	return nil
}

// parsePricing returns the column values of pricing, which is prorated when nil.
func parsePricing(pricing *api.MonthPricing, field string) (mode string, amountMinor int64, err error) {
	switch {
	case pricing == nil:
		return string(api.MonthPricingModeProrated), 0, nil
	case pricing.Mode != api.MonthPricingModeCustom:
		return string(pricing.Mode), 0, nil
	case pricing.AmountMinor == nil:
		return "", 0, problem.Invalid(field+".amountMinor", "Enter an amount", field+".amountMinor is required when mode is custom")
	}
	return string(pricing.Mode), *pricing.AmountMinor, nil
}
