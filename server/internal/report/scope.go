package report

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// scope is the part of a course that a report covers.
type scope struct {
	course access.Course
	period period
	// group is nil for all groups.
	group *api.NamedReference
	// teacher is set when the caller is a teacher, whose reports cover their own groups only.
	teacher *access.Member
}

// resolveScope checks that the caller may run the report with filter.
func resolveScope(ctx context.Context, queries *store.Queries, definition definition, filter api.PreviewReportParams) (scope, error) {
	requireRole := access.RequireAdmin
	if definition.isOpenToTeachers {
		requireRole = access.RequireStaff
	}
	member, err := requireRole(ctx)
	if err != nil {
		return scope{}, err
	}
	resolved := scope{course: member.Course}
	if !member.IsAdmin() {
		resolved.teacher = &member
	}
	if filter.GroupID != nil {
		if _, err := access.RequireGroupStaff(ctx, queries, *filter.GroupID); err != nil {
			return scope{}, err
		}
		group, err := queries.GetGroupReference(ctx, store.GetGroupReferenceParams{CourseID: member.Course.ID, ID: *filter.GroupID})
		if err != nil {
			return scope{}, problem.NotFoundIfNoRows(err, "group")
		}
		resolved.group = new(api.NamedReference(group))
	}
	resolved.period, err = resolvePeriod(definition, filter)
	return resolved, err
}

func resolvePeriod(definition definition, filter api.PreviewReportParams) (period, error) {
	switch {
	case filter.From == nil && filter.To == nil && definition.isPeriodOptional:
		return allTime, nil
	case filter.From == nil:
		return period{}, problem.Invalid("from", "Choose the first day", "from is required")
	case filter.To == nil:
		return period{}, problem.Invalid("to", "Choose the last day", "to is required")
	case filter.To.Before(*filter.From):
		return period{}, problem.Invalid("to", "The last day can't be before the first",
			fmt.Sprintf("to %s is before from %s", filter.To, filter.From))
	case definition.isMonthly:
		return period{first: *filter.From, last: *filter.To}.widenToMonths(), nil
	default:
		return period{first: *filter.From, last: *filter.To}, nil
	}
}

func (s scope) getGroupID() *uuid.UUID {
	if s.group == nil {
		return nil
	}
	return &s.group.ID
}

func (s scope) getGroupName() string {
	if s.group == nil {
		return ""
	}
	return s.group.Name
}

func (s scope) getTeacherID() *uuid.UUID {
	if s.teacher == nil {
		return nil
	}
	return &s.teacher.ID
}

// formatLabels names the period and the groups in the user's words.
func (s scope) formatLabels() []string {
	allGroupsLabel := "All groups"
	if s.teacher != nil {
		allGroupsLabel = "Groups of " + s.teacher.DisplayName
	}
	return []string{s.period.formatLabel(), cmp.Or(s.getGroupName(), allGroupsLabel)}
}
