package accesscode

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// GetGroupCodes returns the group's current students, and which kinds of active code each has.
func (s *Service) GetGroupCodes(ctx context.Context, groupID uuid.UUID) (api.GroupAccessCodes, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.GroupAccessCodes{}, err
	}
	return loadGroupCodes(ctx, s.db.Queries, admin.Course, groupID, s.clock.Now())
}

// CreateGroupCodes generates a code of input.Kind for each current student of the group who has
// none. With input.ReplacesExisting, it also replaces the codes that the others have.
func (s *Service) CreateGroupCodes(ctx context.Context, groupID uuid.UUID, input api.GroupAccessCodesInput) (api.IssuedAccessCodeList, error) {
	var items []api.IssuedAccessCode
	err := s.runAsIssuer(ctx, func(issuer issuer) error {
		group, err := loadGroupCodes(ctx, issuer.queries, issuer.admin.Course, groupID, issuer.now)
		if err != nil {
			return err
		}
		items = []api.IssuedAccessCode{}
		if optional.GetOrZero(input.ReplacesExisting) {
			if items, err = issuer.replaceCodesOfStudents(ctx, input.Kind, group.Students); err != nil {
				return err
			}
		}
		for _, student := range group.Students {
			if hasCode(student, input.Kind) {
				continue
			}
			issued, err := issuer.issueCode(ctx, input.Kind, []api.NamedReference{{ID: student.ID, Name: student.Name}})
			if err != nil {
				return err
			}
			items = append(items, issued)
		}
		return nil
	})
	slices.SortStableFunc(items, func(left, right api.IssuedAccessCode) int {
		return strings.Compare(left.Students[0].Name, right.Students[0].Name)
	})
	return api.IssuedAccessCodeList{Items: items}, err
}

// replaceCodesOfStudents keeps each code's links, including those to siblings outside students.
func (i issuer) replaceCodesOfStudents(ctx context.Context, kind api.AccessCodeKind, students []api.GroupAccessCodeStudent) ([]api.IssuedAccessCode, error) {
	filter := store.LockActiveAccessCodesOfStudentsParams{CourseID: i.admin.Course.ID, Kind: string(kind)}
	for _, student := range students {
		filter.StudentIds = append(filter.StudentIds, student.ID)
	}
	codes, err := i.queries.LockActiveAccessCodesOfStudents(ctx, filter)
	if err != nil {
		return nil, err
	}
	replacements := make([]api.IssuedAccessCode, len(codes))
	for index, code := range codes {
		if replacements[index], err = i.replaceCode(ctx, code); err != nil {
			return nil, err
		}
	}
	return replacements, nil
}

func loadGroupCodes(ctx context.Context, queries *store.Queries, course access.Course, groupID uuid.UUID, now time.Time) (api.GroupAccessCodes, error) {
	group, err := queries.GetGroupReference(ctx, store.GetGroupReferenceParams{CourseID: course.ID, ID: groupID})
	if err != nil {
		return api.GroupAccessCodes{}, problem.NotFoundIfNoRows(err, "group")
	}
	rows, err := queries.ListGroupAccessCodeStudents(ctx, store.ListGroupAccessCodeStudentsParams{
		CourseID: course.ID, GroupID: groupID, Today: course.DateOf(now),
	})
	if err != nil {
		return api.GroupAccessCodes{}, err
	}
	students := make([]api.GroupAccessCodeStudent, len(rows))
	for index, row := range rows {
		students[index] = api.GroupAccessCodeStudent{
			ID: row.ID, Name: row.Name, HasStudentCode: row.HasStudentCode, HasParentCode: row.HasParentCode,
		}
	}
	return api.GroupAccessCodes{Group: api.NamedReference(group), Students: students}, nil
}

func hasCode(student api.GroupAccessCodeStudent, kind api.AccessCodeKind) bool {
	if kind == api.AccessCodeKindParent {
		return student.HasParentCode
	}
	return student.HasStudentCode
}
