// Package activity reads the audit log, which package audit writes.
package activity

import (
	"context"
	"encoding/json"
	"fmt"
	"math"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database"
	"classtally/server/internal/database/store"
	"classtally/server/internal/paging"
	"classtally/server/internal/problem"
)

// Service serves the audit log.
type Service struct {
	db *database.DB
}

// NewService returns a Service.
func NewService(db *database.DB) *Service { return &Service{db: db} }

// ListAuditLogs returns a page of the log, newest first. It requires an admin.
func (s *Service) ListAuditLogs(ctx context.Context, params api.ListAuditLogsParams) (list api.AuditLogList, err error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return list, err
	}
	beforeID, err := paging.DecodeCursor(params.Cursor, int64(math.MaxInt64))
	if err != nil {
		return list, err
	}
	if list, err = s.resolveFilterNames(ctx, admin.Course.ID, params); err != nil {
		return list, err
	}
	limit := paging.GetLimit(params.Limit)
	rows, err := s.db.ListAuditLogs(ctx, store.ListAuditLogsParams{
		CourseID: admin.Course.ID, StudentID: params.StudentID, MembershipID: params.MembershipID, BeforeID: beforeID, RowLimit: limit + 1,
	})
	if err != nil {
		return list, err
	}
	if rows, list.NextCursor, err = paging.CutPage(rows, limit, func(row store.ListAuditLogsRow) int64 { return row.ID }); err != nil {
		return list, err
	}

	list.Items = make([]api.AuditLog, len(rows))
	for index, row := range rows {
		if list.Items[index], err = toAuditLog(row, admin.Course); err != nil {
			return list, err
		}
	}
	return list, nil
}

// resolveFilterNames returns a list that holds only the names of the filters in params. A student
// or member of another course is a 404.
func (s *Service) resolveFilterNames(ctx context.Context, courseID uuid.UUID, params api.ListAuditLogsParams) (api.AuditLogList, error) {
	var list api.AuditLogList
	if params.StudentID != nil {
		name, err := s.db.GetAuditLogStudentName(ctx, store.GetAuditLogStudentNameParams{CourseID: courseID, ID: *params.StudentID})
		if err != nil {
			return list, problem.NotFoundIfNoRows(err, "student")
		}
		list.StudentName = &name
	}
	if params.MembershipID != nil {
		name, err := s.db.GetAuditLogMemberName(ctx, store.GetAuditLogMemberNameParams{CourseID: courseID, ID: *params.MembershipID})
		if err != nil {
			return list, problem.NotFoundIfNoRows(err, "teacher")
		}
		list.MemberName = &name
	}
	return list, nil
}

func toAuditLog(row store.ListAuditLogsRow, course access.Course) (api.AuditLog, error) {
	log := api.AuditLog{
		ID:      row.ID,
		Date:    course.DateOf(row.CreatedAt),
		Time:    row.CreatedAt.In(course.Location).Format("15:04"),
		Action:  row.Action,
		Summary: row.Summary,
		Reason:  row.Reason,
		Actor:   api.NewOptionalReference(row.ActorMembershipID, row.ActorName),
		Student: api.NewOptionalReference(row.StudentID, row.StudentName),
		Group:   api.NewOptionalReference(row.GroupID, row.GroupName),
		Member:  api.NewOptionalReference(row.SubjectMembershipID, row.SubjectName),
	}
	if err := json.Unmarshal(row.Changes, &log.Changes); err != nil {
		return log, fmt.Errorf("decode changes of audit log %d: %w", row.ID, err)
	}
	return log, nil
}
