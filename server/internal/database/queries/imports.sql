-- name: ListImportGroups :many
SELECT id, name, monthly_fee_minor FROM groups WHERE course_id = @course_id AND active ORDER BY name COLLATE "und-x-icu", id;

-- name: ListImportIdentities :many
SELECT full_name, phone, parent_phone, import_key FROM students WHERE course_id = @course_id;

-- name: CopyImportedStudents :copyfrom
INSERT INTO students (id, course_id, full_name, phone, parent_name, parent_phone, discount_basis_points, import_key, created_at)
VALUES (@id, @course_id, @full_name, @phone, @parent_name, @parent_phone, @discount_basis_points, @import_key, @created_at);
