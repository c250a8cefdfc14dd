package lesson

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"classtally/server/internal/access"
	"classtally/server/internal/calendar"
	"classtally/server/internal/database/store"
	"classtally/server/internal/schedule"
)

// groupSchedule is a group's settings, and its lessons from today on.
type groupSchedule struct {
	groupID          uuid.UUID
	isActive         bool
	defaultTeacherID uuid.UUID
	slots            []schedule.Slot
	lessons          []store.Lesson
}

// generationPlan collects the writes that bring lessons in line with their groups. It does no I/O.
type generationPlan struct {
	course          access.Course
	now             time.Time
	today, lastDate calendar.Date
	closedRanges    []store.ClosedRange

	insertions []store.InsertGeneratedLessonsParams
	updates    []store.UpdateGeneratedLessonsParams
	deletedIDs []uuid.UUID
}

func (p *generationPlan) addGroup(group groupSchedule) {
	var occurrences []schedule.Occurrence
	if group.isActive {
		occurrences = schedule.ListOccurrences(group.slots, p.today, p.lastDate)
	}
	slotsByLessonID, newOccurrences := matchOccurrences(group.lessons, occurrences)
	for _, occurrence := range newOccurrences {
		p.insertLesson(group, occurrence)
	}
	for _, lesson := range group.lessons {
		slot := slotsByLessonID[lesson.ID]
		if slot == nil && p.isChangeable(lesson) && (!group.isActive || !hasOneOffChange(lesson)) {
			p.deletedIDs = append(p.deletedIDs, lesson.ID)
		} else {
			p.updateLesson(group, lesson, slot)
		}
	}
}

// matchOccurrences pairs each occurrence with a lesson of its date: the one with the same start,
// or else the earliest one left. A slot whose time was edited thus keeps its lessons, with their
// ids and one-off changes, and a lesson that was already taught today is not generated again.
func matchOccurrences(
	lessons []store.Lesson, occurrences []schedule.Occurrence,
) (slotsByLessonID map[uuid.UUID]*schedule.Slot, unmatched []schedule.Occurrence) {
	candidates := slices.DeleteFunc(slices.Clone(lessons), func(lesson store.Lesson) bool { return lesson.SlotDate == nil })
	slices.SortFunc(candidates, func(a, b store.Lesson) int { return cmp.Compare(*a.SlotStartMinute, *b.SlotStartMinute) })

	slotsByLessonID = map[uuid.UUID]*schedule.Slot{}
	unmatched = slices.Clone(occurrences)
	for _, needsSameStart := range []bool{true, false} {
		for _, lesson := range candidates {
			index := slices.IndexFunc(unmatched, func(occurrence schedule.Occurrence) bool {
				return occurrence.Date == *lesson.SlotDate && (!needsSameStart || occurrence.Slot.StartMinute == *lesson.SlotStartMinute)
			})
			if index >= 0 && slotsByLessonID[lesson.ID] == nil {
				slotsByLessonID[lesson.ID] = new(unmatched[index].Slot)
				unmatched = slices.Delete(unmatched, index, index+1)
			}
		}
	}
	return slotsByLessonID, unmatched
}

func (p *generationPlan) insertLesson(group groupSchedule, occurrence schedule.Occurrence) {
	lesson := store.InsertGeneratedLessonsParams{
		CourseID:            p.course.ID,
		GroupID:             group.groupID,
		TeacherMembershipID: group.defaultTeacherID,
		State:               stateScheduled,
		LessonDate:          occurrence.Date,
		StartMinute:         occurrence.Slot.StartMinute,
		ScheduledStart:      occurrence.StartIn(p.course.Location),
		DurationMinutes:     occurrence.Slot.DurationMinutes,
		SlotDate:            &occurrence.Date,
		SlotStartMinute:     &occurrence.Slot.StartMinute,
	}
	for _, closedRange := range p.closedRanges {
		if !occurrence.Date.Before(closedRange.FirstDate) && !occurrence.Date.After(closedRange.LastDate) {
			lesson.State, lesson.ClosedRangeID = stateCancelled, &closedRange.ID
		}
	}
	p.insertions = append(p.insertions, lesson)
}

// updateLesson follows slot, which is nil for a lesson that stands for no current slot.
func (p *generationPlan) updateLesson(group groupSchedule, lesson store.Lesson, slot *schedule.Slot) {
	before := store.UpdateGeneratedLessonsParams{
		CourseID: lesson.CourseID, ID: lesson.ID, TeacherMembershipID: lesson.TeacherMembershipID,
		StartMinute: lesson.StartMinute, ScheduledStart: lesson.ScheduledStart.UTC(),
		DurationMinutes: lesson.DurationMinutes, SlotStartMinute: lesson.SlotStartMinute,
	}
	after := before
	if slot != nil && slot.StartMinute != *lesson.SlotStartMinute {
		after.SlotStartMinute = &slot.StartMinute
	}
	if p.isChangeable(lesson) {
		if slot != nil && lesson.MovedFromDate == nil {
			after.StartMinute, after.DurationMinutes = slot.StartMinute, slot.DurationMinutes
		}
		if !lesson.HasSubstitute {
			after.TeacherMembershipID = group.defaultTeacherID
		}
		after.ScheduledStart = lesson.LessonDate.At(after.StartMinute, p.course.Location).UTC()
	}
	if after != before {
		p.updates = append(p.updates, after)
	}
}

// isChangeable is false once a scheduled lesson's start window has opened: it may have been started
// offline, and the queued items need its id, time and teacher.
func (p *generationPlan) isChangeable(lesson store.Lesson) bool {
	opensAt, _ := getStartWindow(lesson.ScheduledStart, lesson.LessonDate, p.course.Location)
	mayHaveStarted := hasStarted(lesson) || (lesson.State == stateScheduled && !p.now.Before(opensAt))
	return !mayHaveStarted && !lesson.LessonDate.Before(p.today)
}

// hasOneOffChange reports whether an admin added, moved, reassigned or cancelled this very lesson.
func hasOneOffChange(lesson store.Lesson) bool {
	isCancelledAlone := lesson.State == stateCancelled && lesson.ClosedRangeID == nil
	return lesson.SlotDate == nil || lesson.MovedFromDate != nil || lesson.HasSubstitute || isCancelledAlone
}
