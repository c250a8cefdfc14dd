package finance

import (
	"context"
	"fmt"
	"math"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/paging"
	"classtally/server/internal/problem"
)

const maxPeriodDayCount = 31

var paymentMethods = []api.PaymentMethod{api.PaymentMethodCash, api.PaymentMethodCard, api.PaymentMethodTransfer}

// ledgerSortKey is the cursor of a list that is ordered by date and then by creation, newest first.
type ledgerSortKey struct {
	Date           calendar.Date
	SequenceNumber int64
}

// ListPayments returns a page of a period's payments and refunds, with the totals of the period.
func (s *Service) ListPayments(ctx context.Context, params api.ListPaymentsParams) (api.CashEntryList, error) {
	var list api.CashEntryList
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return list, err
	}
	if dayCount := params.To.DaysSince(params.From) + 1; dayCount < 1 || dayCount > maxPeriodDayCount {
		return list, problem.Invalid("to", fmt.Sprintf("Choose a period of 1 to %d days", maxPeriodDayCount),
			fmt.Sprintf("from %s to %s is %d days", params.From, params.To, dayCount))
	}
	before, err := paging.DecodeCursor(params.Cursor, ledgerSortKey{Date: params.To, SequenceNumber: math.MaxInt64})
	if err != nil {
		return list, err
	}
	limit := paging.GetLimit(params.Limit)

	var rows []store.ListCashEntriesRow
	err = s.db.RunInSnapshot(ctx, func(queries *store.Queries) error {
		if list.Totals, err = GetCashTotals(ctx, queries, admin.Course.ID, params.From, params.To); err != nil {
			return err
		}
		rows, err = queries.ListCashEntries(ctx, store.ListCashEntriesParams{
			CourseID: admin.Course.ID, FirstDate: params.From,
			BeforeDate: before.Date, BeforeSequenceNumber: before.SequenceNumber, RowLimit: limit + 1,
		})
		return err
	})
	if err != nil {
		return list, err
	}

	rows, list.NextCursor, err = paging.CutPage(rows, limit, func(row store.ListCashEntriesRow) ledgerSortKey {
		return ledgerSortKey{Date: row.EntryDate, SequenceNumber: row.SequenceNumber}
	})
	list.Items = make([]api.CashEntry, len(rows))
	for index, row := range rows {
		list.Items[index] = api.CashEntry{
			ID:            row.ID,
			Kind:          api.CashEntryKind(row.Kind),
			ReceiptNumber: row.ReceiptNumber,
			Student:       api.NamedReference{ID: row.StudentID, Name: row.StudentName},
			AmountMinor:   row.AmountMinor,
			Method:        api.PaymentMethod(row.Method),
			Date:          row.EntryDate,
			StaffName:     row.StaffName,
			IsVoided:      row.IsVoided,
		}
	}
	return list, err
}

// GetCashTotals sums the payments and refunds from firstDate to lastDate, both included. It does
// not authorize.
func GetCashTotals(ctx context.Context, queries *store.Queries, courseID uuid.UUID, firstDate, lastDate calendar.Date) (api.CashTotals, error) {
	rows, err := queries.ListCashTotals(ctx, store.ListCashTotalsParams{CourseID: courseID, FirstDate: firstDate, LastDate: lastDate})
	if err != nil {
		return api.CashTotals{}, err
	}

	totals := api.CashTotals{Receivers: []api.CashReceiverTotal{}}
	netMinorByMethod := map[api.PaymentMethod]int64{}
	for index, row := range rows {
		method, netMinor := api.PaymentMethod(row.Method), row.ReceivedMinor-row.RefundedMinor
		totals.NetMinor += netMinor
		totals.RefundedMinor += row.RefundedMinor
		totals.PaymentCount += row.PaymentCount
		netMinorByMethod[method] += netMinor

		// The rows of one receiver are adjacent.
		if index == 0 || rows[index-1].StaffID != row.StaffID {
			totals.Receivers = append(totals.Receivers, api.CashReceiverTotal{Receiver: api.NamedReference{ID: row.StaffID, Name: row.StaffName}})
		}
		receiver := &totals.Receivers[len(totals.Receivers)-1]
		receiver.NetMinor += netMinor
		receiver.Methods = append(receiver.Methods, api.CashMethodTotal{Method: method, NetMinor: netMinor})
	}
	for _, method := range paymentMethods {
		totals.Methods = append(totals.Methods, api.CashMethodTotal{Method: method, NetMinor: netMinorByMethod[method]})
	}
	return totals, nil
}
