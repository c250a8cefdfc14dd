-- name: InsertCourse :one
INSERT INTO courses (name, currency, time_zone, created_at)
VALUES (@name, @currency, @time_zone, @created_at)
RETURNING *;

-- name: InsertCourseCreator :one
INSERT INTO memberships (course_id, user_id, role, display_name, email, created_at)
SELECT @course_id, users.id, 'admin', users.name, users.email, @created_at
FROM users WHERE users.id = @user_id
RETURNING id, display_name;

-- name: GetCourse :one
SELECT * FROM courses WHERE id = @id;

-- name: ListAllCourses :many
SELECT * FROM courses ORDER BY id;

-- name: LockCourse :one
SELECT * FROM courses WHERE id = @id FOR NO KEY UPDATE;

-- name: UpdateCourse :one
UPDATE courses SET name = @name, currency = @currency, time_zone = @time_zone, version = version + 1
WHERE id = @id
RETURNING *;

-- name: DeleteCourse :exec
DELETE FROM courses WHERE id = @id;

-- name: CourseHasMoneyRecords :one
SELECT has_money_records(@course_id);
