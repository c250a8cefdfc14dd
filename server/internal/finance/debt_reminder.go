package finance

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/realtime"
)

// GetDebtReminder returns what a student owes, for which months, and their phone numbers.
func (s *Service) GetDebtReminder(ctx context.Context, studentID uuid.UUID) (api.DebtReminder, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.DebtReminder{}, err
	}
	contact, err := s.db.GetDebtReminderContact(ctx, store.GetDebtReminderContactParams{CourseID: admin.Course.ID, StudentID: studentID})
	if err != nil {
		return api.DebtReminder{}, problem.NotFoundIfNoRows(err, "student")
	}
	debts, err := s.db.ListStudentDebtMonths(ctx, store.ListStudentDebtMonthsParams{CourseID: admin.Course.ID, StudentID: studentID})
	reminder := api.DebtReminder{
		Student:        api.NamedReference{ID: studentID, Name: contact.FullName},
		Months:         make([]api.YearMonth, len(debts)),
		Phone:          contact.Phone,
		ParentName:     contact.ParentName,
		ParentPhone:    contact.ParentPhone,
		LastRemindedOn: contact.RemindedOn,
	}
	for index, debt := range debts {
		reminder.Months[index] = debt.Month
		reminder.AmountMinor += debt.AmountMinor
	}
	return reminder, err
}

// RecordDebtReminder records that a student was reminded today.
func (s *Service) RecordDebtReminder(ctx context.Context, studentID uuid.UUID) error {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return err
	}
	return s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		rowCount, err := queries.SaveDebtReminder(ctx, store.SaveDebtReminderParams{
			CourseID: admin.Course.ID, StudentID: studentID, RemindedOn: admin.Course.DateOf(s.clock.Now()),
		})
		if err != nil {
			return err
		}
		if rowCount == 0 {
			return problem.NotFound("student")
		}
		return realtime.Publish(ctx, queries, realtime.Event{CourseID: admin.Course.ID, Topic: realtime.TopicAdministration})
	})
}
