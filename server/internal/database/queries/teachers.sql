-- Serializes the changes to a course's staff and payouts. It does not block foreign key checks.
-- name: LockCourseStaff :exec
SELECT FROM courses WHERE id = @course_id FOR NO KEY UPDATE;

-- name: ListTeachers :many
SELECT * FROM memberships
WHERE course_id = @course_id
ORDER BY active DESC, display_name COLLATE "und-x-icu", sequence_number;

-- name: GetTeacher :one
SELECT * FROM memberships WHERE course_id = @course_id AND id = @id;

-- name: GetTeacherByEmail :one
SELECT * FROM memberships WHERE course_id = @course_id AND email = @email;

-- name: CreateTeacher :one
INSERT INTO memberships (course_id, role, display_name, email, created_at)
VALUES (@course_id, @role, @display_name, @email, @created_at)
RETURNING *;

-- name: UpdateTeacher :one
UPDATE memberships
SET role = @role, display_name = @display_name, email = @email, version = version + 1
WHERE course_id = @course_id AND id = @id
RETURNING *;

-- name: SetTeacherActive :exec
UPDATE memberships SET active = @active, version = version + 1
WHERE course_id = @course_id AND id = @id;

-- An admin who has not signed in does not count: their address may be mistyped.
-- The row locks make this wait for an admin who is deleting their account.
-- name: LockSignedInAdmins :many
SELECT id FROM memberships
WHERE course_id = @course_id AND role = 'admin' AND active AND user_id IS NOT NULL
ORDER BY id
FOR NO KEY UPDATE;

-- Covers every teacher when membership_id is NULL.
-- name: ListTeacherGroups :many
SELECT group_shares.membership_id, groups.id, groups.name, group_shares.share_basis_points
FROM groups
JOIN group_shares ON group_shares.share_version_id = groups.share_version_id
WHERE groups.course_id = @course_id AND groups.active
  AND (sqlc.narg(membership_id)::uuid IS NULL OR group_shares.membership_id = sqlc.narg(membership_id))
ORDER BY groups.name COLLATE "und-x-icu", groups.id;

-- Covers every teacher when membership_id is NULL.
-- name: ListSalaryTerms :many
SELECT * FROM salary_terms
WHERE course_id = @course_id
  AND (sqlc.narg(membership_id)::uuid IS NULL OR membership_id = sqlc.narg(membership_id))
ORDER BY month;

-- name: DeleteSalaryTermsFrom :exec
DELETE FROM salary_terms
WHERE course_id = @course_id AND membership_id = @membership_id AND month >= @month;

-- name: CreateSalaryTerms :exec
INSERT INTO salary_terms (course_id, membership_id, month, mode, rate_basis_points, rate_minor)
VALUES (@course_id, @membership_id, @month, @mode, @rate_basis_points, @rate_minor);
