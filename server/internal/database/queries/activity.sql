-- name: ListAuditLogs :many
-- Each combination of filters has a branch that reads one page from its own index.
SELECT audit_logs.id, audit_logs.created_at, audit_logs.action, audit_logs.summary, audit_logs.reason,
       audit_logs.changes, audit_logs.actor_membership_id, actors.display_name AS actor_name,
       audit_logs.student_id, students.full_name AS student_name,
       audit_logs.group_id, groups.name AS group_name,
       audit_logs.subject_membership_id, subjects.display_name AS subject_name
FROM audit_logs
LEFT JOIN memberships actors ON actors.id = audit_logs.actor_membership_id
LEFT JOIN memberships subjects ON subjects.id = audit_logs.subject_membership_id
LEFT JOIN students ON students.id = audit_logs.student_id
LEFT JOIN groups ON groups.id = audit_logs.group_id
WHERE audit_logs.course_id = @course_id AND audit_logs.id = ANY (ARRAY(
    (SELECT logs.id FROM audit_logs logs
     WHERE sqlc.narg(student_id)::uuid IS NULL AND sqlc.narg(membership_id)::uuid IS NULL
       AND logs.course_id = @course_id AND logs.id < @before_id
     ORDER BY logs.id DESC LIMIT sqlc.arg(row_limit)::integer)
    UNION ALL
    (SELECT logs.id FROM audit_logs logs
     WHERE logs.student_id = sqlc.narg(student_id) AND logs.id < @before_id
       AND (sqlc.narg(membership_id)::uuid IS NULL
            OR sqlc.narg(membership_id) IN (logs.actor_membership_id, logs.subject_membership_id))
     ORDER BY logs.id DESC LIMIT sqlc.arg(row_limit)::integer)
    UNION ALL
    (SELECT logs.id FROM audit_logs logs
     WHERE sqlc.narg(student_id)::uuid IS NULL
       AND logs.actor_membership_id = sqlc.narg(membership_id) AND logs.id < @before_id
     ORDER BY logs.id DESC LIMIT sqlc.arg(row_limit)::integer)
    UNION ALL
    (SELECT logs.id FROM audit_logs logs
     WHERE sqlc.narg(student_id)::uuid IS NULL
       AND logs.subject_membership_id = sqlc.narg(membership_id) AND logs.id < @before_id
     ORDER BY logs.id DESC LIMIT sqlc.arg(row_limit)::integer)
))
ORDER BY audit_logs.id DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: GetAuditLogStudentName :one
SELECT full_name FROM students WHERE course_id = @course_id AND id = @id;

-- name: GetAuditLogMemberName :one
SELECT display_name FROM memberships WHERE course_id = @course_id AND id = @id;
