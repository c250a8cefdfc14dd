-- name: LockLessonHorizon :exec
-- The upsert creates the row if needed, and locks it either way.
INSERT INTO lesson_horizons (course_id) VALUES (@course_id)
ON CONFLICT (course_id) DO UPDATE SET course_id = excluded.course_id;

-- name: SetLessonHorizon :exec
UPDATE lesson_horizons SET generated_until = @generated_until WHERE course_id = @course_id;

-- name: ListLessonHorizons :many
SELECT sqlc.embed(courses), lesson_horizons.generated_until
FROM courses
LEFT JOIN lesson_horizons ON lesson_horizons.course_id = courses.id;

-- name: ListGroupsToGenerate :many
SELECT id, active FROM groups
WHERE course_id = @course_id AND (sqlc.narg(group_id)::uuid IS NULL OR id = sqlc.narg(group_id));

-- name: ListSlotsToGenerate :many
SELECT group_id, weekday, start_minute, duration_minutes FROM schedule_slots
WHERE course_id = @course_id AND group_id = ANY(@group_ids::uuid[]);

-- name: ReleaseInactiveSubstitutes :exec
UPDATE lessons SET has_substitute = false
FROM memberships
WHERE memberships.course_id = @course_id AND NOT memberships.active
  AND lessons.teacher_membership_id = memberships.id AND lessons.has_substitute
  AND lessons.group_id = ANY(@group_ids::uuid[])
  AND lessons.lesson_date >= @today AND lessons.state IN ('scheduled', 'cancelled');

-- name: LockLessonsToGenerate :many
-- slot_date finds the lessons that were moved from a coming date to one that has passed.
SELECT * FROM lessons
WHERE course_id = @course_id AND group_id = ANY(@group_ids::uuid[])
  AND (lesson_date >= @today OR slot_date >= @today)
ORDER BY id
FOR NO KEY UPDATE;

-- name: InsertGeneratedLessons :copyfrom
INSERT INTO lessons (
    course_id, group_id, teacher_membership_id, state, lesson_date, start_minute, scheduled_start,
    duration_minutes, slot_date, slot_start_minute, closed_range_id)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: UpdateGeneratedLessons :batchexec
UPDATE lessons
SET teacher_membership_id = @teacher_membership_id, start_minute = @start_minute,
    scheduled_start = @scheduled_start, duration_minutes = @duration_minutes,
    slot_start_minute = @slot_start_minute
WHERE course_id = @course_id AND id = @id;

-- name: DeleteGeneratedLessons :exec
DELETE FROM lessons WHERE course_id = @course_id AND id = ANY(@ids::uuid[]);

-- name: ListOtherSlotsOfTeachers :many
SELECT memberships.id AS teacher_id, memberships.display_name AS teacher_name,
       groups.id AS group_id, groups.name AS group_name,
       schedule_slots.weekday, schedule_slots.start_minute, schedule_slots.duration_minutes
FROM group_teachers
JOIN memberships ON memberships.id = group_teachers.membership_id
JOIN groups ON groups.id = group_teachers.group_id
JOIN schedule_slots ON schedule_slots.course_id = groups.course_id AND schedule_slots.group_id = groups.id
WHERE group_teachers.course_id = @course_id AND group_teachers.membership_id = ANY(@teacher_ids::uuid[])
  AND groups.active AND groups.id <> @excluded_group_id
ORDER BY schedule_slots.weekday, schedule_slots.start_minute, memberships.sequence_number;

-- name: ListSubstitutedGroupIDs :many
SELECT DISTINCT group_id FROM lessons
WHERE course_id = @course_id AND teacher_membership_id = @membership_id AND lesson_date >= @today AND has_substitute;
