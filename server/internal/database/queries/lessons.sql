-- viewer_id is the calling teacher, and NULL for an admin, who sees every lesson.

-- name: ListLessonPage :many
SELECT * FROM lesson_summaries
WHERE lesson_summaries.course_id = @course_id
  AND (lesson_summaries.lesson_date, start_minute, id) > (sqlc.arg(after_date)::date, sqlc.arg(after_start_minute)::integer, sqlc.arg(after_id)::uuid)
  AND lesson_summaries.lesson_date <= @last_date
  AND (sqlc.narg(group_id)::uuid IS NULL OR group_id = sqlc.narg(group_id))
  AND (sqlc.narg(teacher_id)::uuid IS NULL OR teacher_membership_id = sqlc.narg(teacher_id))
  AND (sqlc.narg(viewer_id)::uuid IS NULL OR EXISTS (
      SELECT FROM lesson_teachers
      WHERE lesson_teachers.lesson_id = lesson_summaries.id AND lesson_teachers.membership_id = sqlc.narg(viewer_id)))
ORDER BY lesson_summaries.lesson_date, start_minute, id
LIMIT sqlc.arg(row_limit)::integer;

-- name: ListLessonTimesOfDay :many
SELECT id, scheduled_start, duration_minutes FROM lessons
WHERE course_id = @course_id AND lesson_date = @lesson_date
ORDER BY start_minute, id;

-- name: ListLessonsByIDs :many
SELECT * FROM lesson_summaries
WHERE course_id = @course_id AND id IN (SELECT unnest(sqlc.arg(ids)::uuid[]))
ORDER BY lesson_date, start_minute, id;

-- name: ListLessonDays :many
SELECT lesson_date,
       count(*)::integer AS lesson_count,
       (count(*) FILTER (WHERE state = 'scheduled'))::integer AS scheduled_count
FROM lessons
WHERE course_id = @course_id
  AND lesson_date >= @first_date AND lesson_date <= @last_date
  AND state <> 'cancelled'
  AND (sqlc.narg(group_id)::uuid IS NULL OR group_id = sqlc.narg(group_id))
  AND (sqlc.narg(teacher_id)::uuid IS NULL OR teacher_membership_id = sqlc.narg(teacher_id))
GROUP BY lesson_date
ORDER BY lesson_date;

-- name: ListUnfinishedLessonPage :many
SELECT * FROM lesson_summaries
WHERE course_id = @course_id
  AND state IN ('scheduled', 'inProgress')
  AND (lesson_date, start_minute, id) < (sqlc.arg(before_date)::date, sqlc.arg(before_start_minute)::integer, sqlc.arg(before_id)::uuid)
ORDER BY lesson_date DESC, start_minute DESC, id DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: CountUnfinishedLessons :one
SELECT count(*)::integer FROM lessons
WHERE course_id = @course_id AND state IN ('scheduled', 'inProgress') AND lesson_date < @before_date;

-- name: ListGroupLessonPage :many
SELECT * FROM lesson_summaries
WHERE course_id = @course_id AND group_id = @group_id
  AND (lesson_date, start_minute, id) < (sqlc.arg(before_date)::date, sqlc.arg(before_start_minute)::integer, sqlc.arg(before_id)::uuid)
ORDER BY lesson_date DESC, start_minute DESC, id DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: GetVisibleLesson :one
SELECT * FROM lesson_summaries
WHERE lesson_summaries.course_id = @course_id AND id = @id
  AND (sqlc.narg(viewer_id)::uuid IS NULL OR EXISTS (
      SELECT FROM lesson_teachers
      WHERE lesson_teachers.lesson_id = lesson_summaries.id AND lesson_teachers.membership_id = sqlc.narg(viewer_id)));

-- name: ListAgendaLessons :many
SELECT * FROM lesson_summaries
WHERE lesson_summaries.course_id = @course_id AND id IN (
    SELECT lesson_id FROM lesson_teachers
    WHERE lesson_teachers.membership_id = @membership_id
      AND lesson_teachers.lesson_date >= @first_date AND lesson_teachers.lesson_date <= @last_date
    UNION ALL
    SELECT lesson_id FROM lesson_teachers
    WHERE sqlc.arg(includes_in_progress)::boolean
      AND lesson_teachers.course_id = @course_id AND lesson_teachers.membership_id = @membership_id
      AND lesson_teachers.state = 'inProgress')
ORDER BY lesson_summaries.lesson_date, start_minute, id;

-- name: ListLessonStudents :many
-- A student who has a mark stays listed after leaving the roster.
SELECT listed.lesson_id, students.id, students.full_name, attendance.status, grades.score
FROM (
    SELECT lesson_rosters.lesson_id, lesson_rosters.student_id FROM lesson_rosters
    WHERE lesson_rosters.lesson_id = ANY(sqlc.arg(lesson_ids)::uuid[])
    UNION
    SELECT attendance.lesson_id, attendance.student_id FROM attendance
    WHERE attendance.lesson_id = ANY(sqlc.arg(lesson_ids)::uuid[])
    UNION
    SELECT grades.lesson_id, grades.student_id FROM grades
    WHERE grades.lesson_id = ANY(sqlc.arg(lesson_ids)::uuid[])
) AS listed
JOIN students ON students.id = listed.student_id
LEFT JOIN attendance ON attendance.lesson_id = listed.lesson_id AND attendance.student_id = listed.student_id
LEFT JOIN grades ON grades.lesson_id = listed.lesson_id AND grades.student_id = listed.student_id
WHERE students.course_id = @course_id
ORDER BY students.sort_name, students.id;

-- name: ListLessonTopics :many
-- With EXISTS, the planner may hash the covered topics of every course.
SELECT syllabus_topics.group_id, syllabus_topics.id, syllabus_topics.title,
       ((SELECT count(*) FROM covered_topics WHERE covered_topics.topic_id = syllabus_topics.id) > 0)::boolean AS is_covered
FROM syllabus_topics
WHERE syllabus_topics.course_id = @course_id AND syllabus_topics.group_id = ANY(sqlc.arg(group_ids)::uuid[])
ORDER BY syllabus_topics.position;

-- name: ListLessonGroupTeachers :many
-- A group's first row is the default teacher of its lessons.
SELECT group_teachers.group_id, memberships.id, memberships.display_name
FROM group_teachers
JOIN memberships ON memberships.id = group_teachers.membership_id
WHERE group_teachers.course_id = @course_id AND group_teachers.group_id = ANY(sqlc.arg(group_ids)::uuid[])
ORDER BY group_teachers.share_basis_points DESC, memberships.sequence_number;

-- name: LockEditableLessons :many
-- The visible lessons, and those still assigned to a teacher who has left the group and may have
-- taught them offline. A parameter inside (SELECT …) is hidden from the planner, which then reuses
-- one plan.
SELECT * FROM lessons
WHERE lessons.course_id = @course_id AND id = ANY(ARRAY(SELECT unnest(sqlc.arg(ids)::uuid[])))
  AND ((SELECT sqlc.narg(viewer_id)::uuid) IS NULL OR teacher_membership_id = sqlc.narg(viewer_id) OR EXISTS (
      SELECT FROM lesson_teachers
      WHERE lesson_teachers.lesson_id = lessons.id AND lesson_teachers.membership_id = sqlc.narg(viewer_id)))
ORDER BY id
FOR NO KEY UPDATE OF lessons;

-- name: InsertExtraLesson :one
INSERT INTO lessons (
    course_id, group_id, teacher_membership_id, has_substitute, state, lesson_date, start_minute,
    scheduled_start, duration_minutes, started_at, finished_at, finish_received_at)
VALUES (
    @course_id, @group_id, @teacher_membership_id, @has_substitute, @state, @lesson_date, @start_minute,
    @scheduled_start, @duration_minutes, @started_at, @finished_at, @finish_received_at)
RETURNING id;

-- name: UpdateLesson :exec
UPDATE lessons
SET teacher_membership_id = @teacher_membership_id, has_substitute = @has_substitute, state = @state,
    lesson_date = @lesson_date, start_minute = @start_minute, scheduled_start = @scheduled_start,
    moved_from_date = @moved_from_date, moved_from_start_minute = @moved_from_start_minute,
    closed_range_id = @closed_range_id, started_at = @started_at, finished_at = @finished_at,
    finish_received_at = @finish_received_at, topic_id = @topic_id
WHERE course_id = @course_id AND id = @id;

-- name: ListOverlappingLessons :many
-- Lessons of the same group or teacher that share a minute with the given interval. A lesson lasts
-- at most a day, which bounds the dates to read.
SELECT * FROM lesson_summaries
WHERE course_id = @course_id AND id <> @lesson_id AND state <> 'cancelled'
  AND (group_id = @group_id OR teacher_membership_id = @teacher_id)
  AND lesson_date BETWEEN sqlc.arg(lesson_date)::date - 1 AND sqlc.arg(lesson_date)::date + 1
  AND scheduled_start < sqlc.arg(ends_at)::timestamptz
  AND scheduled_start + make_interval(mins => duration_minutes) > sqlc.arg(starts_at)::timestamptz
ORDER BY scheduled_start;

-- name: IsLessonGroupActive :one
SELECT active FROM groups WHERE course_id = @course_id AND id = @id;

-- name: ListClosedRanges :many
SELECT closed_ranges.*,
       (SELECT count(*) FROM lessons WHERE lessons.closed_range_id = closed_ranges.id)::integer AS cancelled_lesson_count
FROM closed_ranges
WHERE closed_ranges.course_id = @course_id
ORDER BY first_date DESC;

-- name: ListOverlappingClosedRanges :many
SELECT * FROM closed_ranges
WHERE course_id = @course_id AND last_date >= @from_date AND first_date <= @to_date
ORDER BY first_date;

-- name: InsertClosedRange :one
INSERT INTO closed_ranges (course_id, first_date, last_date, title)
VALUES (@course_id, @first_date, @last_date, @title)
RETURNING id;

-- name: CancelLessonsInClosedRange :many
UPDATE lessons SET state = 'cancelled', closed_range_id = sqlc.arg(closed_range_id)::uuid
WHERE course_id = @course_id AND state = 'scheduled' AND lesson_date >= @first_date AND lesson_date <= @last_date
RETURNING id;

-- name: RestoreLessonsOfClosedRange :many
UPDATE lessons SET state = 'scheduled', closed_range_id = NULL
WHERE course_id = @course_id AND closed_range_id = sqlc.arg(closed_range_id)::uuid
RETURNING id;

-- name: DeleteClosedRange :execrows
DELETE FROM closed_ranges WHERE course_id = @course_id AND id = @id;
