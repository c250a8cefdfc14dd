package student

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/billing"
	"classtally/server/internal/calendar"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/money"
	"classtally/server/internal/problem"
)

// GetStudent returns a student with their balance and enrollments.
func (s *Service) GetStudent(ctx context.Context, studentID uuid.UUID) (detail api.StudentDetail, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return detail, err
	}
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		detail, err = loadDetail(ctx, queries, admin.Course.ID, studentID, admin.Course.DateOf(s.clock.Now()))
		return err
	})
	return detail, err
}

func loadDetail(ctx context.Context, queries *store.Queries, courseID, studentID uuid.UUID, today calendar.Date) (api.StudentDetail, error) {
	row, err := queries.GetStudentDetail(ctx, store.GetStudentDetailParams{CourseID: courseID, ID: studentID})
	if err != nil {
		return api.StudentDetail{}, problem.NotFoundIfNoRows(err, "student")
	}
	enrollments, err := queries.ListStudentDetailEnrollments(ctx, store.ListStudentDetailEnrollmentsParams{CourseID: courseID, StudentID: studentID})
	if err != nil {
		return api.StudentDetail{}, err
	}
	chargeStatus, err := billing.GetStudentChargeStatus(ctx, queries, courseID, studentID, today.Month())
	if err != nil {
		return api.StudentDetail{}, err
	}

	student := row.Student
	detail := api.StudentDetail{
		ID: student.ID, FullName: student.FullName, Phone: student.Phone,
		ParentName: student.ParentName, ParentPhone: student.ParentPhone,
		DiscountBasisPoints: student.DiscountBasisPoints, IsActive: student.Active, Version: student.Version,
		BalanceMinor: row.BalanceMinor, UnpaidMonths: collection.Map(row.UnpaidMonthStarts, calendar.Date.Month),
		Enrollments: make([]api.StudentEnrollment, len(enrollments)), CurrentMonthCharges: chargeStatus,
	}
	for index, enrollment := range enrollments {
		detail.Enrollments[index] = toEnrollment(enrollment, student.DiscountBasisPoints, today)
	}
	return detail, nil
}

func toEnrollment(row store.ListStudentDetailEnrollmentsRow, discountBasisPoints int, today calendar.Date) api.StudentEnrollment {
	enrollment := row.Enrollment
	return api.StudentEnrollment{
		ID:                 enrollment.ID,
		Group:              api.NamedReference{ID: enrollment.GroupID, Name: row.GroupName},
		Status:             getEnrollmentStatus(enrollment, today),
		StartDate:          enrollment.StartDate,
		EndDate:            enrollment.EndDate,
		FirstBillingMonth:  enrollment.FirstBillingMonth,
		StartPricing:       toPricing(enrollment.StartPricing, enrollment.StartAmountMinor),
		EndPricing:         toPricing(enrollment.EndPricing, enrollment.EndAmountMinor),
		MonthlyChargeMinor: money.ComputeCharge(row.MonthlyFeeMinor, discountBasisPoints, 1, 1),
		FrozenMonths:       collection.Map(row.FrozenMonthStarts, calendar.Date.Month),
	}
}

func getEnrollmentStatus(enrollment store.Enrollment, today calendar.Date) api.StudentEnrollmentStatus {
	switch {
	case enrollment.EndDate != nil && enrollment.EndDate.Before(enrollment.StartDate):
		return api.StudentEnrollmentStatusCancelled
	case enrollment.EndDate != nil && enrollment.EndDate.Before(today):
		return api.StudentEnrollmentStatusEnded
	case enrollment.StartDate.After(today):
		return api.StudentEnrollmentStatusUpcoming
	default:
		return api.StudentEnrollmentStatusCurrent
	}
}

func toPricing(mode string, amountMinor int64) api.MonthPricing {
	pricing := api.MonthPricing{Mode: api.MonthPricingMode(mode)}
	if pricing.Mode == api.MonthPricingModeCustom {
		pricing.AmountMinor = &amountMinor
	}
	return pricing
}
