-- name: InsertAuditLog :exec
INSERT INTO audit_logs (
    course_id, created_at, actor_membership_id, action, summary, reason, changes,
    student_id, group_id, subject_membership_id
) VALUES (
    @course_id, @created_at, @actor_membership_id, @action, @summary, @reason, @changes,
    @student_id, @group_id, @subject_membership_id
);
