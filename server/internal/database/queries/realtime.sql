-- name: PublishEvents :exec
SELECT pg_notify('course_events', payload) FROM unnest(@payloads::text[]) AS payload;

-- The memberships and access codes that an event about a student or a group concerns.
-- name: ListEventAudience :many
SELECT group_teachers.membership_id AS id
FROM group_teachers
WHERE group_teachers.group_id = sqlc.narg(group_id)::uuid
UNION
SELECT group_teachers.membership_id
FROM enrollments
JOIN group_teachers ON group_teachers.group_id = enrollments.group_id
WHERE enrollments.student_id = sqlc.narg(student_id)::uuid
    AND (enrollments.end_date IS NULL OR enrollments.end_date >= @earliest_end_date::date)
UNION
SELECT access_code_students.access_code_id
FROM access_code_students
WHERE access_code_students.student_id = sqlc.narg(student_id)::uuid
UNION
SELECT access_code_students.access_code_id
FROM enrollments
JOIN access_code_students ON access_code_students.student_id = enrollments.student_id
WHERE enrollments.group_id = sqlc.narg(group_id)::uuid AND sqlc.narg(student_id)::uuid IS NULL
    AND (enrollments.end_date IS NULL OR enrollments.end_date >= @earliest_end_date::date);
