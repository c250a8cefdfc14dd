package group

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/billing"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// enrollmentsByMonth lists enrollments under the month that joining or leaving priced.
type enrollmentsByMonth map[calendar.Month][]uuid.UUID

func (e editor) changeMembers(ctx context.Context, groupID uuid.UUID, input api.GroupInput) (enrollmentsByMonth, error) {
	changed := enrollmentsByMonth{}
	if leaving := input.Leaving; leaving != nil {
		enrollmentIDs, err := e.endEnrollments(ctx, groupID, *leaving)
		if err != nil {
			return nil, err
		}
		changed[leaving.EndDate.Month()] = enrollmentIDs
	}
	if joining := input.Joining; joining != nil {
		enrollments := make([]billing.NewEnrollment, len(joining.StudentIds))
		for index, studentID := range joining.StudentIds {
			enrollments[index] = billing.NewEnrollment{
				StudentID: studentID, GroupID: groupID, StartDate: joining.StartDate,
				FirstBillingMonth: joining.FirstBillingMonth, Pricing: joining.Pricing,
			}
		}
		enrollmentIDs, err := e.ledger.CreateEnrollments(ctx, enrollments)
		if err != nil {
			return nil, err
		}
		firstBillingMonth := joining.StartDate.Month()
		if joining.FirstBillingMonth != nil {
			firstBillingMonth = *joining.FirstBillingMonth
		} else if joining.StartDate.Before(e.today) {
			firstBillingMonth = e.today.Month()
		}
		changed[firstBillingMonth] = append(changed[firstBillingMonth], enrollmentIDs...)
	}
	return changed, nil
}

func (e editor) endEnrollments(ctx context.Context, groupID uuid.UUID, leaving api.GroupLeaving) ([]uuid.UUID, error) {
	enrollments, err := e.queries.ListOpenGroupEnrollments(ctx, store.ListOpenGroupEnrollmentsParams{
		CourseID: e.courseID, GroupID: groupID, StudentIds: leaving.StudentIds, Today: e.today,
	})
	if err != nil {
		return nil, err
	}
	enrollmentIDs := make([]uuid.UUID, len(enrollments))
	isMember := make(map[uuid.UUID]bool, len(enrollments))
	for index, enrollment := range enrollments {
		enrollmentIDs[index], isMember[enrollment.StudentID] = enrollment.ID, true
		endDate := leaving.EndDate
		if endDate.Before(enrollment.StartDate) {
			// The student has not started yet, so the enrollment is withdrawn.
			endDate = enrollment.StartDate.AddDays(-1)
		}
		if err := e.ledger.EndEnrollment(ctx, enrollment.ID, endDate, leaving.Pricing); err != nil {
			return nil, err
		}
	}
	if len(isMember) < len(leaving.StudentIds) {
		refusal := problem.NotFound("student")
		refusal.Title = "A student that you removed is no longer in this group. Reopen the group and try again."
		refusal.Detail = fmt.Sprintf("%d of %d leaving.studentIds are members", len(isMember), len(leaving.StudentIds))
		return nil, refusal
	}
	return enrollmentIDs, nil
}

func (e editor) listCharges(ctx context.Context, enrollments enrollmentsByMonth, groupName string) ([]api.LedgerCharge, error) {
	charges := []api.LedgerCharge{}
	for month, enrollmentIDs := range enrollments {
		rows, err := e.queries.ListEnrollmentChargesOfMonth(ctx, store.ListEnrollmentChargesOfMonthParams{
			CourseID: e.courseID, EnrollmentIds: enrollmentIDs, Month: month,
		})
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			charges = append(charges, billing.ToLedgerCharge(row, groupName))
		}
	}
	return charges, nil
}
