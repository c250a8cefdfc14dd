package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/internal/audit"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
)

// auditMonthLayout formats a month in the summary of an audit entry.
const auditMonthLayout = "January 2006"

// AddAuditEntry queues entry for Finish, which adds the course, actor, time and balance.
func (l *Ledger) AddAuditEntry(entry audit.Entry) {
	l.pending.auditEntries = append(l.pending.auditEntries, entry)
}

// AddGroupAuditEntry queues entry for a group, with what the changes since Begin did to the total of
// that group's charges for this month.
func (l *Ledger) AddGroupAuditEntry(ctx context.Context, groupID uuid.UUID, entry audit.Entry) error {
	entry.GroupID = &groupID
	month := l.today.Month()
	if changeMinor := l.pending.totals.groups[monthKey[uuid.UUID]{groupID, month}].chargedMinor; changeMinor != 0 {
		before, err := l.queries.GetGroupMonthTotals(ctx, store.GetGroupMonthTotalsParams{CourseID: l.course.ID, GroupID: groupID, Month: month})
		if err != nil {
			return err
		}
		entry.Changes = append(entry.Changes, audit.Change{
			Label:  "Charged for " + month.Format(auditMonthLayout),
			Before: audit.Amount(before.ChargedMinor), After: audit.Amount(before.ChargedMinor + changeMinor),
		})
	}
	l.AddAuditEntry(entry)
	return nil
}

// saveAuditEntries puts each student's change of balance on their last entry.
func (l *Ledger) saveAuditEntries(ctx context.Context, balances map[uuid.UUID]int64) error {
	lastIndexes := map[uuid.UUID]int{}
	for index, entry := range l.pending.auditEntries {
		lastIndexes[optional.GetOrZero(entry.StudentID)] = index
	}
	for index, entry := range l.pending.auditEntries {
		entry.CourseID, entry.ActorID, entry.Time = l.course.ID, l.actorID, l.now
		studentID := optional.GetOrZero(entry.StudentID)
		if changeMinor := l.pending.totals.balances[studentID]; changeMinor != 0 && lastIndexes[studentID] == index {
			entry.Changes = append(entry.Changes, audit.Change{
				Label: "Balance", Before: audit.Balance(balances[studentID] - changeMinor), After: audit.Balance(balances[studentID]),
			})
		}
		if err := audit.Record(ctx, l.queries, entry); err != nil {
			return err
		}
	}
	return nil
}
