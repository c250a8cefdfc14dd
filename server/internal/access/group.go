package access

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
)

// RequireGroupStaff returns the caller if they are an admin of the group's course or a current
// teacher of the group. Any other group is a 404.
func RequireGroupStaff(ctx context.Context, queries *store.Queries, groupID uuid.UUID) (Member, error) {
	member, err := RequireStaff(ctx)
	if err != nil {
		return Member{}, err
	}
	isTeacher, err := queries.IsGroupTeacher(ctx, store.IsGroupTeacherParams{
		CourseID: member.Course.ID, GroupID: groupID, MembershipID: member.ID,
	})
	if err != nil {
		return Member{}, problem.NotFoundIfNoRows(err, "group")
	}
	if !isTeacher && !member.IsAdmin() {
		return Member{}, problem.NotFound("group")
	}
	return member, nil
}
