package student

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/database/store"
	"classtally/server/internal/paging"
	"classtally/server/internal/problem"
)

var (
	phoneQueryPattern = regexp.MustCompile(`^[0-9 ()+./-]*[1-9][0-9 ()+./-]*$`)
	nonDigitPattern   = regexp.MustCompile(`[^0-9]`)
	likeEscaper       = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

type searchKey struct {
	// SortName is bytes so that the cursor stays within its length limit for any name.
	SortName []byte    `json:"name"`
	ID       uuid.UUID `json:"id"`
}

// SearchStudents returns a page of students by name, with the counts of each filter on the first.
func (s *Service) SearchStudents(ctx context.Context, params api.SearchStudentsParams) (api.StudentPage, error) {
	admin, err := access.RequireAdmin(ctx)
	if err != nil {
		return api.StudentPage{}, err
	}
	after, err := paging.DecodeCursor(params.Cursor, searchKey{})
	if err != nil {
		return api.StudentPage{}, err
	}
	if err := s.checkGroupFilter(ctx, admin.Course.ID, params.GroupID); err != nil {
		return api.StudentPage{}, err
	}

	today, limit := admin.Course.DateOf(s.clock.Now()), paging.GetLimit(params.Limit)
	patterns := buildPatterns(getOrDefault(params.Query, ""))
	rows, err := s.db.SearchStudents(ctx, store.SearchStudentsParams{
		CourseID: admin.Course.ID, Patterns: patterns, GroupID: params.GroupID, Today: today,
		Filter:        string(getOrDefault(params.Filter, api.StudentFilterActive)),
		AfterSortName: after.getSortName(), AfterID: after.ID, RowLimit: limit + 1,
	})
	if err != nil {
		return api.StudentPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(rows, limit, func(row store.SearchStudentsRow) searchKey {
		return searchKey{SortName: []byte(row.SortName), ID: row.ID}
	})
	if err != nil {
		return api.StudentPage{}, err
	}

	page := api.StudentPage{Items: make([]api.StudentSummary, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		slices.Sort(row.GroupNames)
		page.Items[index] = api.StudentSummary{
			ID: row.ID, FullName: row.FullName, Phone: row.Phone, DiscountBasisPoints: row.DiscountBasisPoints,
			GroupNames: slices.Compact(row.GroupNames), BalanceMinor: row.BalanceMinor, IsActive: row.Active, IsFrozen: row.IsFrozen,
		}
	}
	if after.ID != uuid.Nil {
		return page, nil
	}
	counts, err := s.db.CountStudents(ctx, store.CountStudentsParams{
		CourseID: admin.Course.ID, Patterns: patterns, GroupID: params.GroupID, Today: today,
	})
	page.Counts = &api.StudentCounts{ActiveCount: counts.ActiveCount, DebtCount: counts.DebtCount, ArchivedCount: counts.ArchivedCount}
	return page, err
}

// getSortName drops what PostgreSQL refuses in text, which only a forged cursor holds.
func (k searchKey) getSortName() string {
	return strings.ReplaceAll(strings.ToValidUTF8(string(k.SortName), ""), "\x00", "")
}

func (s *Service) checkGroupFilter(ctx context.Context, courseID uuid.UUID, groupID *uuid.UUID) error {
	if groupID == nil {
		return nil
	}
	hasGroup, err := s.db.CourseHasGroup(ctx, store.CourseHasGroupParams{CourseID: courseID, ID: *groupID})
	if err == nil && !hasGroup {
		return problem.NotFound("group")
	}
	return err
}

// buildPatterns returns a LIKE pattern for each word of query. A phone number is one word, without
// its leading zeros, so that "050 123" finds +994 50 123.
func buildPatterns(query string) []string {
	words := strings.Fields(query)
	if phoneQueryPattern.MatchString(query) {
		words = []string{strings.TrimLeft(nonDigitPattern.ReplaceAllString(query, ""), "0")}
	}
	patterns := make([]string, len(words))
	for index, word := range words {
		patterns[index] = "%" + likeEscaper.Replace(word) + "%"
	}
	return patterns
}
