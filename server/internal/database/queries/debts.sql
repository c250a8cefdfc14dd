-- name: GetDebtTotal :one
SELECT coalesce(sum(balance_minor), 0)::bigint AS amount_minor, count(*)::integer AS student_count
FROM student_balances
WHERE course_id = @course_id AND balance_minor > 0;

-- name: ListDebtMonths :many
-- The inner grouping follows the order of charges_unpaid_index, so it needs no sort.
SELECT debts.month,
       coalesce(sum(debts.monthly_minor), 0)::bigint AS monthly_minor,
       count(debts.monthly_minor)::integer AS student_count,
       coalesce(sum(debts.carried_minor), 0)::bigint AS carried_minor
FROM (
    SELECT charges.month,
           (sum(amount_minor - paid_minor) FILTER (WHERE NOT carried_from_frozen))::bigint AS monthly_minor,
           (sum(amount_minor - paid_minor) FILTER (WHERE carried_from_frozen))::bigint AS carried_minor
    FROM charges
    WHERE charges.course_id = @course_id AND paid_minor < amount_minor
    GROUP BY charges.student_id, charges.month
) debts
GROUP BY debts.month
ORDER BY debts.month DESC;

-- name: ListMonthDebtors :many
-- Largest debt first, then by name. The titles are read for the page's rows only.
SELECT page.student_id, page.full_name, page.amount_minor, debt_reminders.reminded_on,
       ARRAY(
           SELECT CASE charges.kind WHEN 'monthly' THEN groups.name ELSE charges.description END
           FROM charges
           LEFT JOIN groups ON groups.id = charges.group_id
           WHERE charges.student_id = page.student_id AND charges.month = @month
             AND charges.amount_minor - charges.paid_minor > 0 AND NOT charges.carried_from_frozen
           ORDER BY charges.sequence_number
       )::text[] AS titles
FROM (
    SELECT debts.student_id, debts.amount_minor, students.full_name, students.sort_name
    FROM (
        SELECT charges.student_id, sum(charges.amount_minor - charges.paid_minor)::bigint AS amount_minor
        FROM charges
        WHERE charges.course_id = @course_id AND charges.paid_minor < charges.amount_minor
          AND charges.month = @month AND NOT charges.carried_from_frozen
        GROUP BY charges.student_id
    ) debts
    JOIN students ON students.id = debts.student_id
    WHERE debts.amount_minor < @after_amount_minor::bigint
       OR (debts.amount_minor = @after_amount_minor::bigint AND (students.sort_name, students.id) > (
           SELECT previous.sort_name, previous.id FROM students previous
           WHERE previous.course_id = @course_id AND previous.id = @after_student_id
       ))
    ORDER BY debts.amount_minor DESC, students.sort_name, students.id
    LIMIT sqlc.arg(row_limit)::integer
) page
LEFT JOIN debt_reminders ON debt_reminders.student_id = page.student_id
ORDER BY page.amount_minor DESC, page.sort_name, page.student_id;

-- name: ListCarriedDebts :many
SELECT charges.id, charges.month, charges.sequence_number, charges.student_id, students.full_name,
       (charges.amount_minor - charges.paid_minor)::bigint AS amount_minor, debt_reminders.reminded_on,
       ARRAY(
           SELECT memberships.display_name
           FROM group_shares
           JOIN memberships ON memberships.id = group_shares.membership_id
           WHERE group_shares.share_version_id = charges.share_version_id AND group_shares.share_basis_points > 0
           ORDER BY group_shares.share_basis_points DESC, memberships.sequence_number
       )::text[] AS teacher_names
FROM charges
JOIN students ON students.id = charges.student_id
LEFT JOIN debt_reminders ON debt_reminders.student_id = charges.student_id
WHERE charges.course_id = @course_id AND charges.carried_from_frozen
  AND (charges.month, charges.sequence_number) < (@before_date::date, @before_sequence_number::bigint)
ORDER BY charges.month DESC, charges.sequence_number DESC
LIMIT sqlc.arg(row_limit)::integer;

-- name: GetDebtReminderContact :one
SELECT students.full_name, students.phone, students.parent_name, students.parent_phone, debt_reminders.reminded_on
FROM students
LEFT JOIN debt_reminders ON debt_reminders.student_id = students.id
WHERE students.course_id = @course_id AND students.id = @student_id;

-- name: ListStudentDebtMonths :many
SELECT month, sum(amount_minor - paid_minor)::bigint AS amount_minor
FROM charges
WHERE course_id = @course_id AND student_id = @student_id AND paid_minor < amount_minor
GROUP BY month
ORDER BY month;

-- name: SaveDebtReminder :execrows
INSERT INTO debt_reminders (course_id, student_id, reminded_on)
SELECT students.course_id, students.id, @reminded_on
FROM students
WHERE students.course_id = @course_id AND students.id = @student_id
ON CONFLICT (student_id) DO UPDATE SET reminded_on = excluded.reminded_on;
