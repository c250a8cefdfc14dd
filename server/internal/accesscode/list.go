package accesscode

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/paging"
	"classtally/server/internal/problem"
)

// ListCodes returns a page of the course's active or revoked codes, newest first.
func (s *Service) ListCodes(ctx context.Context, params api.ListAccessCodesParams) (api.AccessCodePage, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.AccessCodePage{}, err
	}
	codes, nextCursor, err := s.findCodes(ctx, admin.Course.ID, params)
	if err != nil {
		return api.AccessCodePage{}, err
	}
	codeIDs := make([]uuid.UUID, len(codes))
	for index, code := range codes {
		codeIDs[index] = code.ID
	}
	studentsByCode, err := loadLinkedStudents(ctx, s.db.Queries, admin.Course.ID, codeIDs)
	if err != nil {
		return api.AccessCodePage{}, err
	}

	items := make([]api.AccessCodeSummary, len(codes))
	for index, code := range codes {
		items[index] = api.AccessCodeSummary{
			ID:         code.ID,
			Kind:       api.AccessCodeKind(code.Kind),
			Suffix:     code.CodeSuffix,
			Students:   studentsByCode[code.ID],
			CreatedOn:  admin.Course.DateOf(code.CreatedAt),
			LastUsedOn: toOptionalDate(admin.Course, code.LastUsedAt),
			RevokedOn:  toOptionalDate(admin.Course, code.RevokedAt),
		}
	}
	return api.AccessCodePage{Items: items, NextCursor: nextCursor}, nil
}

func (s *Service) findCodes(ctx context.Context, courseID uuid.UUID, params api.ListAccessCodesParams) ([]store.AccessCode, *string, error) {
	if params.StudentID != nil {
		_, err := s.db.GetStudentName(ctx, store.GetStudentNameParams{CourseID: courseID, ID: *params.StudentID})
		if err != nil {
			return nil, nil, problem.NotFoundIfNoRows(err, "student")
		}
	}
	beforeID, err := paging.DecodeCursor(params.Cursor, uuid.Max)
	if err != nil {
		return nil, nil, err
	}
	limit := paging.GetLimit(params.Limit)
	filter := store.ListAccessCodesParams{
		CourseID: courseID, StudentID: params.StudentID, BeforeID: beforeID, RowLimit: limit + 1,
		IsRevoked: optional.GetOrZero(params.IsRevoked),
	}
	if params.Query != nil {
		filter.NamePart = strings.TrimSpace(*params.Query)
	}
	codes, err := s.db.ListAccessCodes(ctx, filter)
	if err != nil {
		return nil, nil, err
	}
	return paging.CutPage(codes, limit, func(code store.AccessCode) uuid.UUID { return code.ID })
}

// loadLinkedStudents maps each of codeIDs to its students, in name order.
func loadLinkedStudents(ctx context.Context, queries *store.Queries, courseID uuid.UUID, codeIDs []uuid.UUID) (map[uuid.UUID][]api.NamedReference, error) {
	rows, err := queries.ListStudentsOfAccessCodes(ctx, store.ListStudentsOfAccessCodesParams{
		CourseID: courseID, AccessCodeIds: codeIDs,
	})
	if err != nil {
		return nil, err
	}
	studentsByCode := make(map[uuid.UUID][]api.NamedReference, len(codeIDs))
	for _, row := range rows {
		student := api.NamedReference{ID: row.ID, Name: row.FullName}
		studentsByCode[row.AccessCodeID] = append(studentsByCode[row.AccessCodeID], student)
	}
	return studentsByCode, nil
}

func toOptionalDate(course access.Course, instant *time.Time) *calendar.Date {
	if instant == nil {
		return nil
	}
	return new(course.DateOf(*instant))
}
