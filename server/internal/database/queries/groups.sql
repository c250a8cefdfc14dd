-- Covers every teacher's groups when membership_id is NULL.
-- name: ListGroupSummaries :many
SELECT groups.id, groups.name, groups.subject, groups.monthly_fee_minor, groups.active,
       EXISTS (
           SELECT FROM schedule_slots
           WHERE schedule_slots.course_id = groups.course_id AND schedule_slots.group_id = groups.id
       ) AS has_schedule,
       (
           SELECT count(DISTINCT student_id) FROM enrollments
           WHERE enrollments.group_id = groups.id
             AND (end_date IS NULL OR end_date >= greatest(@today::date, start_date))
       )::integer AS student_count
FROM groups
WHERE groups.course_id = @course_id
  AND (sqlc.narg(membership_id)::uuid IS NULL OR EXISTS (
      SELECT FROM group_shares
      WHERE group_shares.share_version_id = groups.share_version_id
        AND group_shares.membership_id = sqlc.narg(membership_id)
  ))
ORDER BY groups.name COLLATE "und-x-icu", groups.id;

-- name: GetGroupRecord :one
SELECT * FROM groups WHERE course_id = @course_id AND id = @id;

-- name: ListTeachersOfGroups :many
SELECT group_teachers.group_id, group_teachers.membership_id, memberships.display_name,
       group_teachers.share_basis_points
FROM group_teachers
JOIN memberships ON memberships.id = group_teachers.membership_id
WHERE group_teachers.course_id = @course_id AND group_teachers.group_id = ANY(@group_ids::uuid[])
ORDER BY group_teachers.share_basis_points DESC, memberships.sequence_number;

-- name: ListSlotsOfGroups :many
SELECT group_id, weekday, start_minute, duration_minutes
FROM schedule_slots
WHERE course_id = @course_id AND group_id = ANY(@group_ids::uuid[])
ORDER BY weekday, start_minute;

-- A student who leaves and rejoins later has two enrollments that have not ended, and one row.
-- name: ListGroupMembers :many
SELECT DISTINCT ON (students.sort_name, students.id)
       students.id AS student_id, students.full_name, students.discount_basis_points,
       enrollments.start_date, enrollments.end_date,
       coalesce(student_balances.balance_minor, 0)::bigint AS balance_minor,
       EXISTS (
           SELECT FROM frozen_months
           WHERE frozen_months.enrollment_id = enrollments.id
             AND frozen_months.month = @month
       ) AS is_frozen
FROM enrollments
JOIN students ON students.id = enrollments.student_id
LEFT JOIN student_balances ON student_balances.student_id = students.id
WHERE enrollments.course_id = @course_id AND enrollments.group_id = @group_id
  AND (enrollments.end_date IS NULL OR enrollments.end_date >= greatest(@today::date, enrollments.start_date))
ORDER BY students.sort_name, students.id, enrollments.start_date;

-- name: ListOpenGroupEnrollments :many
SELECT id, student_id, start_date FROM enrollments
WHERE course_id = @course_id AND group_id = @group_id AND student_id = ANY(@student_ids::uuid[])
  AND (end_date IS NULL OR end_date >= greatest(@today::date, start_date));

-- name: GetGroupMonthTotals :one
SELECT coalesce(sum(totals.charged_minor), 0)::bigint AS charged_minor,
       coalesce(sum(totals.collected_minor), 0)::bigint AS collected_minor,
       (
           SELECT coalesce(sum(amount_minor - paid_minor), 0) FROM charges
           WHERE charges.course_id = @course_id AND charges.group_id = @group_id::uuid
             AND paid_minor < amount_minor
       )::bigint AS unpaid_minor
FROM group_month_totals totals
WHERE totals.course_id = @course_id AND totals.group_id = @group_id::uuid AND totals.month = @month;

-- name: GetGroupSyllabusProgress :one
SELECT count(*)::integer AS topic_count,
       (
           SELECT count(*) FROM covered_topics
           WHERE covered_topics.course_id = @course_id AND covered_topics.group_id = @group_id
       )::integer AS covered_count
FROM syllabus_topics
WHERE syllabus_topics.course_id = @course_id AND syllabus_topics.group_id = @group_id;

-- name: CountGroupAttendanceByStudent :many
SELECT student_id, count(*) AS marked_count, count(*) FILTER (WHERE status <> 'absent') AS attended_count
FROM recorded_attendance
WHERE course_id = @course_id AND group_id = @group_id
GROUP BY student_id;

-- name: SumGroupGradesByStudent :many
SELECT student_id, count(*) AS grade_count, sum(score)::bigint AS score_total
FROM recorded_grades
WHERE course_id = @course_id AND group_id = @group_id
GROUP BY student_id;

-- name: ListEnrollmentChargesOfMonth :many
SELECT * FROM charges
WHERE course_id = @course_id AND enrollment_id = ANY(@enrollment_ids::uuid[]) AND month = @month;

-- The lock makes a concurrent deactivation wait until it can see the teacher's new group.
-- name: LockGroupTeachers :many
SELECT id, display_name, active FROM memberships
WHERE course_id = @course_id AND id = ANY(@membership_ids::uuid[])
ORDER BY id
FOR SHARE;

-- name: CreateGroup :one
INSERT INTO groups (course_id, name, subject, monthly_fee_minor, share_version_id, created_at)
VALUES (@course_id, @name, @subject, @monthly_fee_minor, @share_version_id, @created_at)
RETURNING id;

-- name: UpdateGroup :exec
UPDATE groups
SET name = @name, subject = @subject, monthly_fee_minor = @monthly_fee_minor,
    share_version_id = @share_version_id, version = version + 1
WHERE course_id = @course_id AND id = @id;

-- name: SetGroupActive :exec
UPDATE groups SET active = @active, version = version + 1 WHERE course_id = @course_id AND id = @id;

-- name: CreateGroupShareVersion :exec
WITH version AS (
    INSERT INTO group_share_versions (id, course_id, group_id, created_at)
    VALUES (@id, @course_id, @group_id, @created_at)
    RETURNING id, course_id
)
INSERT INTO group_shares (course_id, share_version_id, membership_id, share_basis_points)
SELECT version.course_id, version.id, unnest(@membership_ids::uuid[]), unnest(@shares_basis_points::integer[])
FROM version;

-- name: DeleteGroupSlots :exec
DELETE FROM schedule_slots WHERE course_id = @course_id AND group_id = @group_id;

-- name: CreateGroupSlots :exec
INSERT INTO schedule_slots (course_id, group_id, weekday, start_minute, duration_minutes)
SELECT @course_id, @group_id,
       unnest(@weekdays::integer[]), unnest(@start_minutes::integer[]), unnest(@durations_minutes::integer[]);
