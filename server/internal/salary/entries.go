package salary

import (
	"context"
	"math"
	"strconv"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/paging"
	"classtally/server/internal/problem"
)

type entryCursor struct {
	Date calendar.Date
	ID   int64
}

// ListEntries returns a page of the split entries that credit a teacher in a month. Only an admin
// may call it.
func (s *Service) ListEntries(ctx context.Context, membershipID uuid.UUID, params api.ListSalaryEntriesParams) (api.SalaryEntryPage, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.SalaryEntryPage{}, err
	}
	courseID := admin.Course.ID
	if _, err := s.db.GetTeacher(ctx, store.GetTeacherParams{CourseID: courseID, ID: membershipID}); err != nil {
		return api.SalaryEntryPage{}, problem.NotFoundIfNoRows(err, "teacher")
	}
	cursor, err := paging.DecodeCursor(params.Cursor, entryCursor{Date: params.Month.LastDay(), ID: math.MaxInt64})
	if err != nil {
		return api.SalaryEntryPage{}, err
	}

	limit := paging.GetLimit(params.Limit)
	rows, err := s.db.ListSalaryEntries(ctx, store.ListSalaryEntriesParams{
		CourseID: courseID, MembershipID: membershipID, FirstDate: params.Month.FirstDay(), LastDate: params.Month.LastDay(),
		BeforeDate: cursor.Date, BeforeID: cursor.ID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.SalaryEntryPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(rows, limit, func(row store.ListSalaryEntriesRow) entryCursor {
		return entryCursor{Date: row.EntryDate, ID: row.ID}
	})
	if err != nil {
		return api.SalaryEntryPage{}, err
	}
	entries, err := describeEntries(ctx, s.db.Queries, courseID, rows)
	return api.SalaryEntryPage{Items: entries, NextCursor: nextCursor}, err
}

func describeEntries(
	ctx context.Context, queries *store.Queries, courseID uuid.UUID, rows []store.ListSalaryEntriesRow,
) ([]api.SalaryEntry, error) {
	entries := make([]api.SalaryEntry, len(rows))
	entryIDs := make([]int64, len(rows))
	entriesByID := make(map[int64]*api.SalaryEntry, len(rows))
	for index, row := range rows {
		entries[index] = api.SalaryEntry{
			ID:                 strconv.FormatInt(row.ID, 10),
			Kind:               api.SalaryEntryKind(row.Kind),
			Date:               row.EntryDate,
			AmountMinor:        row.AmountMinor,
			PaymentID:          row.PaymentID,
			PaymentAmountMinor: row.PaymentAmountMinor,
			PaymentDate:        row.PaidOn,
			ReceiptNumber:      row.ReceiptNumber,
			Student:            api.NamedReference{ID: row.StudentID, Name: row.FullName},
			GroupName:          row.GroupName,
			IsManual:           row.IsSplitManual,
			Counterparts:       []api.SalaryEntryCounterpart{},
		}
		entryIDs[index], entriesByID[row.ID] = row.ID, &entries[index]
	}

	counterparts, err := queries.ListSalaryEntryCounterparts(ctx, store.ListSalaryEntryCounterpartsParams{
		CourseID: courseID, EntryIds: entryIDs,
	})
	for _, row := range counterparts {
		entry := entriesByID[row.EntryID]
		entry.Counterparts = append(entry.Counterparts, api.SalaryEntryCounterpart{TeacherName: row.TeacherName, GroupName: row.GroupName})
	}
	return entries, err
}
