package lesson

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"classtally/server/api"
	"classtally/server/internal/access"
	"classtally/server/internal/collection"
	"classtally/server/internal/database/store"
	"classtally/server/internal/optional"
	"classtally/server/internal/problem"
)

// edit is a sync item with its time on the server's clock.
type edit struct {
	api.AttendanceSyncItem
	editedAt time.Time
}

// fieldKey identifies one editable value. studentID is uuid.Nil for a topic or notes.
type fieldKey struct {
	lessonID  uuid.UUID
	field     api.LessonField
	studentID uuid.UUID
}

type itemKey struct {
	lessonID uuid.UUID
	clientID string
}

// syncState holds what is needed to judge the items of one request.
type syncState struct {
	member       access.Member
	now          time.Time
	lessons      []store.Lesson
	targets      editTargets
	appliedItems map[itemKey]bool
	// otherDeviceEditTimes leaves out the calling device. Its own edits arrive in order, and
	// network latency makes their shifted times too imprecise to compare with each other.
	otherDeviceEditTimes map[fieldKey]time.Time
}

// SyncAttendance applies edits in order and answers each one. The caller must be an admin or a
// teacher; an item of a lesson that the caller may not edit is rejected.
func (s *Service) SyncAttendance(ctx context.Context, input api.AttendanceSyncInput) (api.AttendanceSyncResultList, error) {
	member, err := access.RequireStaff(ctx)
	if err != nil {
		return api.AttendanceSyncResultList{}, err
	}
	if err := checkStudentIDs(input.Items); err != nil {
		return api.AttendanceSyncResultList{}, err
	}
	now := s.clock.Now()
	results := make([]api.AttendanceSyncResult, len(input.Items))
	err = s.db.RunInTransaction(ctx, func(queries *store.Queries) error {
		state, err := loadSyncState(ctx, queries, member, input, now)
		if err != nil {
			return err
		}
		var appliedEdits []edit
		for index, item := range input.Items {
			edit := edit{AttendanceSyncItem: item, editedAt: toServerTime(item.OccurredAt, input.DeviceTime, now)}
			results[index] = state.evaluateEdit(edit)
			if results[index].Outcome == api.AttendanceSyncOutcomeApplied {
				state.appliedItems[itemKey{item.LessonID, item.ID}] = true
				appliedEdits = append(appliedEdits, edit)
			}
		}
		if len(appliedEdits) == 0 {
			return nil
		}
		if err := saveEdits(ctx, queries, member.Course.ID, input.DeviceID, appliedEdits); err != nil {
			return err
		}
		return publishChanges(ctx, queries, state.lessons...)
	})
	return api.AttendanceSyncResultList{Items: results}, err
}

func checkStudentIDs(items []api.AttendanceSyncItem) error {
	for index, item := range items {
		isStudentField := item.Field == api.LessonFieldAttendance || item.Field == api.LessonFieldGrade
		if isStudentField != (item.StudentID != nil) {
			return problem.Invalid(fmt.Sprintf("items.%d.studentId", index), "This change could not be read",
				"studentId must be present exactly when field is attendance or grade")
		}
	}
	return nil
}

// loadSyncState locks the lessons, so that requests for the same lesson are judged one at a time.
func loadSyncState(
	ctx context.Context, queries *store.Queries, member access.Member, input api.AttendanceSyncInput, now time.Time,
) (*syncState, error) {
	lessonIDs := collection.MapDistinct(input.Items, func(item api.AttendanceSyncItem) uuid.UUID { return item.LessonID })
	lessons, err := lockLessons(ctx, queries, member, lessonIDs)
	if err != nil {
		return nil, err
	}
	targets, err := loadEditTargets(ctx, queries, member.Course.ID, lessons)
	if err != nil {
		return nil, err
	}
	storedEdits, err := queries.ListLessonEdits(ctx, store.ListLessonEditsParams{CourseID: member.Course.ID, LessonIds: lessonIDs})
	if err != nil {
		return nil, err
	}
	state := &syncState{
		member: member, now: now, lessons: lessons, targets: targets,
		appliedItems: map[itemKey]bool{}, otherDeviceEditTimes: map[fieldKey]time.Time{},
	}
	for _, stored := range storedEdits {
		state.appliedItems[itemKey{stored.LessonID, stored.ClientID}] = true
		key := fieldKey{stored.LessonID, api.LessonField(stored.Field), stored.StudentID}
		if stored.DeviceID != input.DeviceID && stored.EditedAt.After(state.otherDeviceEditTimes[key]) {
			state.otherDeviceEditTimes[key] = stored.EditedAt
		}
	}
	return state, nil
}

func (s *syncState) evaluateEdit(edit edit) api.AttendanceSyncResult {
	lessonIndex := slices.IndexFunc(s.lessons, func(lesson store.Lesson) bool { return lesson.ID == edit.LessonID })
	if lessonIndex < 0 {
		return rejectEdit(edit, problem.NotFound("lesson"))
	}
	if s.appliedItems[itemKey{edit.LessonID, edit.ID}] {
		return api.AttendanceSyncResult{ID: edit.ID, Outcome: api.AttendanceSyncOutcomeDuplicate}
	}
	lesson := s.lessons[lessonIndex]
	if refusal := checkEditable(lesson, s.member, s.now); refusal != nil {
		return rejectEdit(edit, refusal)
	}
	if edit.StudentID != nil && !s.targets.hasStudent(lesson.GroupID, *edit.StudentID) {
		return rejectEdit(edit, problem.NotFound("student"))
	}
	if edit.Field == api.LessonFieldTopic && edit.TopicID != nil && !s.targets.hasTopic(lesson.GroupID, *edit.TopicID) {
		return rejectEdit(edit, problem.NotFound("topic"))
	}
	if s.otherDeviceEditTimes[edit.getFieldKey()].After(edit.editedAt) {
		return api.AttendanceSyncResult{ID: edit.ID, Outcome: api.AttendanceSyncOutcomeSuperseded}
	}
	return api.AttendanceSyncResult{ID: edit.ID, Outcome: api.AttendanceSyncOutcomeApplied}
}

func rejectEdit(edit edit, refusal *problem.Error) api.AttendanceSyncResult {
	return api.AttendanceSyncResult{
		ID: edit.ID, Outcome: api.AttendanceSyncOutcomeRejected,
		Rejection: &api.AttendanceSyncRejection{Code: refusal.Code, Title: refusal.Title},
	}
}

func (e edit) getFieldKey() fieldKey {
	return fieldKey{lessonID: e.LessonID, field: e.Field, studentID: optional.GetOrZero(e.StudentID)}
}
