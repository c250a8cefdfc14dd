package finance

import (
	"context"
	"math"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/paging"
)

type debtorSortKey struct {
	AmountMinor int64
	StudentID   uuid.UUID
}

// ListDebts returns the debt of every month, and a page of one month's debtors.
func (s *Service) ListDebts(ctx context.Context, params api.ListDebtsParams) (list api.DebtList, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return list, err
	}
	after, err := paging.DecodeCursor(params.Cursor, debtorSortKey{AmountMinor: math.MaxInt64})
	if err != nil {
		return list, err
	}
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		if list, err = summarizeDebts(ctx, queries, admin.Course.ID); err != nil || len(list.Months) == 0 {
			return err
		}
		list.Month = params.Month
		if list.Month == nil {
			list.Month = &list.Months[0].Month
		}
		list.Items, list.NextCursor, err = listDebtors(ctx, queries, admin.Course.ID, *list.Month, after, paging.GetLimit(params.Limit))
		return err
	})
	return list, err
}

// summarizeDebts returns a list with its totals and months, and no items.
func summarizeDebts(ctx context.Context, queries *store.Queries, courseID uuid.UUID) (api.DebtList, error) {
	total, err := queries.GetDebtTotal(ctx, courseID)
	if err != nil {
		return api.DebtList{}, err
	}
	rows, err := queries.ListDebtMonths(ctx, courseID)
	list := api.DebtList{TotalMinor: total.AmountMinor, StudentCount: total.StudentCount, Months: []api.DebtMonth{}, Items: []api.Debtor{}}
	for _, row := range rows {
		list.MonthlyMinor += row.MonthlyMinor
		list.CarriedMinor += row.CarriedMinor
		if row.StudentCount > 0 {
			list.Months = append(list.Months, api.DebtMonth{Month: row.Month, AmountMinor: row.MonthlyMinor, StudentCount: row.StudentCount})
		}
	}
	return list, err
}

func listDebtors(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, month calendar.Month, after debtorSortKey, limit int,
) (debtors []api.Debtor, nextCursor *string, err error) {
	rows, err := queries.ListMonthDebtors(ctx, store.ListMonthDebtorsParams{
		CourseID: courseID, Month: month, AfterAmountMinor: after.AmountMinor, AfterStudentID: after.StudentID, RowLimit: limit + 1,
	})
	if err != nil {
		return nil, nil, err
	}
	rows, nextCursor, err = paging.CutPage(rows, limit, func(row store.ListMonthDebtorsRow) debtorSortKey {
		return debtorSortKey{AmountMinor: row.AmountMinor, StudentID: row.StudentID}
	})
	debtors = make([]api.Debtor, len(rows))
	for index, row := range rows {
		debtors[index] = api.Debtor{
			Student:        api.NamedReference{ID: row.StudentID, Name: row.FullName},
			AmountMinor:    row.AmountMinor,
			Titles:         row.Titles,
			LastRemindedOn: row.RemindedOn,
		}
	}
	return debtors, nextCursor, err
}

// ListCarriedDebts returns a page of the unpaid charges that are carried from frozen months.
func (s *Service) ListCarriedDebts(ctx context.Context, params api.ListCarriedDebtsParams) (list api.CarriedDebtList, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return list, err
	}
	// A carried charge precedes a month that has begun, so its month starts before today.
	before, err := paging.DecodeCursor(params.Cursor, ledgerSortKey{Date: admin.Course.DateOf(s.clock.Now())})
	if err != nil {
		return list, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := s.db.ListCarriedDebts(ctx, store.ListCarriedDebtsParams{
		CourseID: admin.Course.ID, BeforeDate: before.Date, BeforeSequenceNumber: before.SequenceNumber, RowLimit: limit + 1,
	})
	if err != nil {
		return list, err
	}

	rows, list.NextCursor, err = paging.CutPage(rows, limit, func(row store.ListCarriedDebtsRow) ledgerSortKey {
		return ledgerSortKey{Date: row.Month.FirstDay(), SequenceNumber: row.SequenceNumber}
	})
	list.Items = make([]api.CarriedDebt, len(rows))
	for index, row := range rows {
		list.Items[index] = api.CarriedDebt{
			ChargeID:       row.ID,
			Student:        api.NamedReference{ID: row.StudentID, Name: row.FullName},
			Month:          row.Month,
			AmountMinor:    row.AmountMinor,
			TeacherNames:   row.TeacherNames,
			LastRemindedOn: row.RemindedOn,
		}
	}
	return list, err
}
