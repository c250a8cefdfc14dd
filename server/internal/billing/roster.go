package billing

import (
	"context"

	"github.com/google/uuid"

	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/problem"
	"classtally/server/internal/schedule"
)

// roster holds the current values of the students and groups that some enrollments refer to.
type roster struct {
	students map[uuid.UUID]store.ListLedgerStudentsRow
	groups   map[uuid.UUID]store.ListLedgerGroupsRow
	slots    map[uuid.UUID][]schedule.Slot
}

// loadRoster returns a 404 when a student or group is not in the course.
func (l *Ledger) loadRoster(ctx context.Context, enrollments []store.Enrollment) (roster, error) {
	groupIDs := collection.MapDistinct(enrollments, func(enrollment store.Enrollment) uuid.UUID { return enrollment.GroupID })
	students, err := l.loadStudents(ctx, collection.MapDistinct(enrollments, getStudentID))
	if err != nil {
		return roster{}, err
	}
	groups, err := loadGroups(ctx, l.queries, l.course.ID, groupIDs)
	if err != nil {
		return roster{}, err
	}
	slots, err := loadSlots(ctx, l.queries, l.course.ID, groupIDs)
	return roster{students: students, groups: groups, slots: slots}, err
}

func (l *Ledger) loadStudents(ctx context.Context, distinctIDs []uuid.UUID) (map[uuid.UUID]store.ListLedgerStudentsRow, error) {
	rows, err := l.queries.ListLedgerStudents(ctx, store.ListLedgerStudentsParams{CourseID: l.course.ID, Ids: distinctIDs})
	if err != nil {
		return nil, err
	}
	if len(rows) != len(distinctIDs) {
		return nil, problem.NotFound("student")
	}
	students := make(map[uuid.UUID]store.ListLedgerStudentsRow, len(rows))
	for _, row := range rows {
		students[row.ID] = row
	}
	return students, nil
}

func loadGroups(ctx context.Context, queries *store.Queries, courseID uuid.UUID, distinctIDs []uuid.UUID) (map[uuid.UUID]store.ListLedgerGroupsRow, error) {
	rows, err := queries.ListLedgerGroups(ctx, store.ListLedgerGroupsParams{CourseID: courseID, Ids: distinctIDs})
	if err != nil {
		return nil, err
	}
	if len(rows) != len(distinctIDs) {
		return nil, problem.NotFound("group")
	}
	groups := make(map[uuid.UUID]store.ListLedgerGroupsRow, len(rows))
	for _, row := range rows {
		groups[row.ID] = row
	}
	return groups, nil
}

func getGroup(ctx context.Context, queries *store.Queries, courseID, groupID uuid.UUID) (store.ListLedgerGroupsRow, error) {
	groups, err := loadGroups(ctx, queries, courseID, []uuid.UUID{groupID})
	return groups[groupID], err
}

func loadSlots(ctx context.Context, queries *store.Queries, courseID uuid.UUID, groupIDs []uuid.UUID) (map[uuid.UUID][]schedule.Slot, error) {
	rows, err := queries.ListLedgerSlots(ctx, store.ListLedgerSlotsParams{CourseID: courseID, GroupIds: groupIDs})
	slots := map[uuid.UUID][]schedule.Slot{}
	for _, row := range rows {
		slots[row.GroupID] = append(slots[row.GroupID], schedule.Slot{Weekday: row.Weekday, StartMinute: row.StartMinute, DurationMinutes: row.DurationMinutes})
	}
	return slots, err
}

func (l *Ledger) getEnrollment(ctx context.Context, enrollmentID uuid.UUID) (store.Enrollment, error) {
	enrollment, err := l.queries.GetLedgerEnrollment(ctx, store.GetLedgerEnrollmentParams{CourseID: l.course.ID, ID: enrollmentID})
	return enrollment, problem.NotFoundIfNoRows(err, "enrollment")
}

func (l *Ledger) listStudentEnrollments(ctx context.Context, studentIDs ...uuid.UUID) ([]store.Enrollment, error) {
	return l.queries.ListLedgerEnrollmentsOfStudents(ctx, store.ListLedgerEnrollmentsOfStudentsParams{CourseID: l.course.ID, StudentIds: studentIDs})
}

func (l *Ledger) listGroupEnrollments(ctx context.Context, groupID uuid.UUID) ([]store.Enrollment, error) {
	return l.queries.ListLedgerEnrollmentsOfGroup(ctx, store.ListLedgerEnrollmentsOfGroupParams{CourseID: l.course.ID, GroupID: groupID})
}

func getEnrollmentID(enrollment store.Enrollment) uuid.UUID { return enrollment.ID }

func getStudentID(enrollment store.Enrollment) uuid.UUID { return enrollment.StudentID }
