-- name: GetCourseSetup :one
SELECT EXISTS (SELECT FROM groups WHERE groups.course_id = @course_id) AS has_group,
       EXISTS (SELECT FROM memberships WHERE memberships.course_id = @course_id OFFSET 1) AS has_teacher,
       EXISTS (SELECT FROM students WHERE students.course_id = @course_id) AS has_student,
       EXISTS (
           SELECT FROM course_ledgers
           WHERE course_ledgers.course_id = @course_id AND course_ledgers.last_receipt_number > 0
       ) AS has_payment,
       (SELECT count(*) FROM groups
        WHERE groups.course_id = @course_id AND groups.active
          AND NOT EXISTS (
              SELECT FROM schedule_slots
              WHERE schedule_slots.course_id = @course_id AND schedule_slots.group_id = groups.id
          )
       )::integer AS unscheduled_group_count;
