-- name: UpsertUser :one
INSERT INTO users (google_subject, email, name, created_at)
VALUES (@google_subject, lower(@email::text), @name, @created_at)
ON CONFLICT (google_subject) DO UPDATE SET email = excluded.email, name = excluded.name
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = @id;

-- name: DeleteUser :exec
DELETE FROM users WHERE id = @id;

-- name: AcceptInvitations :exec
UPDATE memberships SET user_id = users.id
FROM users
WHERE users.id = @user_id
    AND memberships.email = users.email AND memberships.user_id IS NULL AND memberships.active
    AND NOT EXISTS (
        SELECT FROM memberships AS accepted
        WHERE accepted.user_id = users.id AND accepted.course_id = memberships.course_id
    );

-- name: ListAccountStudents :many
SELECT id, full_name FROM students
WHERE course_id = @course_id AND id = ANY(@student_ids::uuid[])
ORDER BY sort_name, id;

-- name: ListUserMemberships :many
SELECT sqlc.embed(courses), memberships.id, memberships.role, memberships.display_name,
    has_money_records(courses.id) AS has_money_records
FROM memberships
JOIN courses ON courses.id = memberships.course_id
WHERE memberships.user_id = @user_id::uuid AND memberships.active
ORDER BY courses.name, courses.id;

-- name: LockAdminsOfUserCourses :many
SELECT admins.course_id, admins.user_id
FROM memberships AS admins
WHERE admins.role = 'admin' AND admins.active AND admins.user_id IS NOT NULL
    AND admins.course_id IN (SELECT own.course_id FROM memberships AS own WHERE own.user_id = @user_id::uuid)
ORDER BY admins.id
FOR NO KEY UPDATE;

-- name: DeactivateUserMemberships :exec
UPDATE memberships SET active = false, version = version + 1 WHERE user_id = @user_id::uuid;
