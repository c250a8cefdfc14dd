package student

import (
	"context"
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/paging"
	"classtally/server/internal/problem"
)

var (
	phoneQueryPattern = regexp.MustCompile(`^[0-9 ()+./-]*[1-9][0-9 ()+./-]*$`)
	nonDigitPattern   = regexp.MustCompile(`[^0-9]`)
	trigramPattern    = regexp.MustCompile(`[\pL\pN]{3}`)
	likeEscaper       = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)
)

type studentSearch struct {
	courseID uuid.UUID
	today    calendar.Date
	patterns []string
	groupID  *uuid.UUID
	filter   api.StudentFilter
	after    searchKey
	limit    int
}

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
	search := studentSearch{
		courseID: admin.Course.ID, today: admin.Course.DateOf(s.clock.Now()),
		patterns: buildPatterns(optional.GetOrZero(params.Query)), groupID: params.GroupID,
		filter: optional.GetOr(params.Filter, api.StudentFilterActive), after: after, limit: paging.GetLimit(params.Limit),
	}
	findIDs := s.findMatchingIDs
	if len(search.patterns) == 0 && search.groupID == nil {
		findIDs = s.findAllIDs
	}
	studentIDs, counts, err := findIDs(ctx, search)
	if err != nil {
		return api.StudentPage{}, err
	}
	page, err := s.loadPage(ctx, search, studentIDs)
	if search.isFirstPage() {
		page.Counts = &counts
	}
	return page, err
}

// findAllIDs returns the ids of the page and one more. It counts only for the first page.
func (s *Service) findAllIDs(ctx context.Context, search studentSearch) ([]uuid.UUID, api.StudentCounts, error) {
	studentIDs, err := s.db.ListStudentIDs(ctx, store.ListStudentIDsParams{
		CourseID: search.courseID, Filter: string(search.filter),
		AfterSortName: search.after.getSortName(), AfterID: search.after.ID, RowLimit: search.limit + 1,
	})
	if err != nil || !search.isFirstPage() {
		return studentIDs, api.StudentCounts{}, err
	}
	row, err := s.db.CountStudents(ctx, search.courseID)
	return studentIDs, api.StudentCounts{ActiveCount: row.ActiveCount, DebtCount: row.DebtCount, ArchivedCount: row.ArchivedCount}, err
}

// findMatchingIDs is findAllIDs for a search with a query or a group.
func (s *Service) findMatchingIDs(ctx context.Context, search studentSearch) ([]uuid.UUID, api.StudentCounts, error) {
	if err := s.checkGroupFilter(ctx, search.courseID, search.groupID); err != nil {
		return nil, api.StudentCounts{}, err
	}
	longestPattern := slices.MaxFunc(append([]string{"%"}, search.patterns...), func(a, b string) int { return len(a) - len(b) })
	row, err := s.db.SearchStudentIDs(ctx, store.SearchStudentIDsParams{
		CourseID: search.courseID, Patterns: search.patterns, LongestPattern: longestPattern,
		Source:  chooseCandidateSource(search.groupID, longestPattern),
		GroupID: search.groupID, Today: search.today, Filter: string(search.filter),
		AfterSortName: search.after.getSortName(), AfterID: search.after.ID, RowLimit: search.limit + 1,
	})
	return row.StudentIds, api.StudentCounts{ActiveCount: row.ActiveCount, DebtCount: row.DebtCount, ArchivedCount: row.ArchivedCount}, err
}

// chooseCandidateSource avoids the trigram index for a pattern without a trigram, which would read
// the whole index, of every course.
func chooseCandidateSource(groupID *uuid.UUID, longestPattern string) string {
	switch {
	case groupID != nil:
		return "group"
	case trigramPattern.MatchString(longestPattern):
		return "trigram"
	default:
		return "course"
	}
}

func (s *Service) loadPage(ctx context.Context, search studentSearch, studentIDs []uuid.UUID) (api.StudentPage, error) {
	rows, err := s.db.ListStudentSummaries(ctx, store.ListStudentSummariesParams{
		CourseID: search.courseID, StudentIds: studentIDs, Today: search.today, CurrentMonth: search.today.Month(),
	})
	if err != nil {
		return api.StudentPage{}, err
	}
	rows, nextCursor, err := paging.CutPage(rows, search.limit, func(row store.ListStudentSummariesRow) searchKey {
		return searchKey{SortName: []byte(row.SortName), ID: row.ID}
	})
	page := api.StudentPage{Items: make([]api.StudentSummary, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		slices.Sort(row.GroupNames)
		page.Items[index] = api.StudentSummary{
			ID: row.ID, FullName: row.FullName, Phone: row.Phone, DiscountBasisPoints: row.DiscountBasisPoints,
			GroupNames: slices.Compact(row.GroupNames), BalanceMinor: row.BalanceMinor, IsActive: row.Active, IsFrozen: row.IsFrozen,
		}
	}
	return page, err
}

func (s studentSearch) isFirstPage() bool { return s.after.ID == uuid.Nil }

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
