-- The temporary table "dataset" holds the parameters.

-- Returns 0 to 99. It depends on the seed and on values that the seed decides, never on an id.
CREATE OR REPLACE FUNCTION pg_temp.roll(key text, day date, seed bigint) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
    SELECT ((hashtextextended(key, seed + (day - date '2000-01-01')) & 2147483647) % 100)::integer
$$;

ANALYZE dataset, groups, group_shares, schedule_slots, students, enrollments, frozen_months, charges, payments, payment_splits;

SELECT setval('ledger_sequence', greatest(
    nextval('ledger_sequence'), (SELECT max(sequence_number) FROM charges), (SELECT max(sequence_number) FROM payments)
));

UPDATE charges SET carried_from_frozen = true
FROM dataset
WHERE charges.course_id = dataset.course_id AND paid_minor < amount_minor AND is_charge_carried(student_id, group_id, month, today);

INSERT INTO student_balances (course_id, student_id, balance_minor, ledger_version)
SELECT course_id, student_id, sum(amount_minor), 1
FROM (SELECT course_id, student_id, amount_minor FROM charges UNION ALL SELECT course_id, student_id, -amount_minor FROM payments) entries
JOIN dataset USING (course_id)
GROUP BY course_id, student_id;

INSERT INTO teacher_month_totals (course_id, membership_id, month, collected_minor)
SELECT course_id, membership_id, date_trunc('month', entry_date::timestamp)::date AS month, sum(amount_minor)
FROM payment_splits JOIN dataset USING (course_id)
GROUP BY month, course_id, membership_id ORDER BY month;

INSERT INTO group_month_totals (course_id, group_id, month, charged_minor, collected_minor)
SELECT course_id, group_id, month, sum(charged_minor), sum(collected_minor)
FROM (
    SELECT course_id, group_id, month, amount_minor AS charged_minor, 0 AS collected_minor FROM charges
    UNION ALL SELECT course_id, group_id, date_trunc('month', entry_date::timestamp)::date, 0, amount_minor FROM payment_splits
) entries
JOIN dataset USING (course_id)
GROUP BY month, course_id, group_id ORDER BY month;

INSERT INTO cash_month_totals (course_id, month, method, received_minor, refunded_minor, payment_count)
SELECT course_id, date_trunc('month', paid_on::timestamp)::date AS month, method, sum(amount_minor), 0, count(*)
FROM payments JOIN dataset USING (course_id)
GROUP BY course_id, month, method;

INSERT INTO audit_logs (course_id, created_at, actor_membership_id, action, summary, changes, student_id)
SELECT course_id, created_at, received_by, 'payment.record', 'Took a payment, receipt ' || receipt_number,
       format('[{"label": "Amount", "after": {"kind": "amount", "text": "%s"}}]', amount_minor)::jsonb, student_id
FROM payments JOIN dataset USING (course_id)
ORDER BY receipt_number;

INSERT INTO syllabus_topics (course_id, group_id, position, title)
SELECT course_id, groups.id, position, 'Unit ' || position
FROM groups JOIN dataset USING (course_id), generate_series(1, 30) AS position;

-- Every lesson before today is done, and a group begins a new topic every four weeks.
INSERT INTO lessons (
    course_id, group_id, teacher_membership_id, state, lesson_date, start_minute, scheduled_start, duration_minutes,
    slot_date, slot_start_minute, started_at, finished_at, finish_received_at, topic_id
)
SELECT slots.course_id, slots.group_id, main_teachers.membership_id, 'done', day, start_minute, start_time, duration_minutes,
       day, start_minute, start_time, end_time, end_time, topics.id
FROM dataset
CROSS JOIN LATERAL (SELECT first_day + day_index AS day FROM generate_series(0, today - first_day - 1) AS day_index) days
JOIN schedule_slots slots ON slots.course_id = dataset.course_id AND slots.weekday = extract(isodow FROM day)
JOIN group_teachers main_teachers ON main_teachers.group_id = slots.group_id AND main_teachers.share_basis_points > 5000
LEFT JOIN syllabus_topics topics ON topics.group_id = slots.group_id AND topics.position = (day - first_day) / 28 + 1
CROSS JOIN LATERAL (SELECT (day + make_interval(mins => start_minute)) AT TIME ZONE 'UTC' AS start_time) starts
CROSS JOIN LATERAL (SELECT start_time + make_interval(mins => duration_minutes) AS end_time) ends
ORDER BY day, start_minute;

ANALYZE lessons;

CREATE TEMPORARY TABLE marks ON COMMIT DROP AS
SELECT dataset.course_id, lesson_id, student_id,
       pg_temp.roll(phone, lesson_date, seed) AS attendance_roll, pg_temp.roll(parent_phone, lesson_date, seed) AS grade_roll
FROM dataset
JOIN lesson_rosters USING (course_id)
JOIN lessons ON lessons.id = lesson_id
JOIN students ON students.id = student_id
ORDER BY lesson_id, student_id;

INSERT INTO attendance (course_id, lesson_id, student_id, status)
SELECT course_id, lesson_id, student_id, CASE WHEN attendance_roll < 8 THEN 'absent' WHEN attendance_roll < 14 THEN 'late' ELSE 'present' END
FROM marks;

INSERT INTO grades (course_id, lesson_id, student_id, score)
SELECT course_id, lesson_id, student_id, 51 + grade_roll / 2 FROM marks WHERE attendance_roll >= 80;

-- An exam every other month.
INSERT INTO exams (course_id, group_id, title, exam_date, max_score, created_at)
SELECT course_id, groups.id, to_char(exam_time, 'FMMonth') || ' test', exam_time::date, 50, exam_time AT TIME ZONE 'UTC'
FROM dataset
JOIN groups USING (course_id)
CROSS JOIN generate_series((first_day + 24)::timestamp, (today - 1)::timestamp, interval '2 months') AS exam_time
ORDER BY exam_time;

INSERT INTO exam_results (course_id, exam_id, student_id, score_hundredths)
SELECT dataset.course_id, exams.id, student_id, 2000 + pg_temp.roll(full_name, exam_date, seed) * 30
FROM dataset
JOIN exams USING (course_id)
JOIN enrollments USING (group_id)
JOIN students ON students.id = student_id;

-- Each past month's salary is paid in full on its last day.
INSERT INTO salary_payouts (course_id, client_id, request_hash, membership_id, month, amount_minor, method, paid_on, handed_over_by, created_at)
SELECT course_id, generate_id(), '', membership_id, totals.month, salary_minor, 'transfer', last_day, admin_id, last_day::timestamp AT TIME ZONE 'UTC'
FROM dataset
JOIN teacher_month_totals totals USING (course_id)
LEFT JOIN teacher_month_lessons USING (course_id, membership_id, month)
JOIN salary_terms USING (course_id, membership_id)
CROSS JOIN LATERAL (
    SELECT (collected_minor * rate_basis_points + 5000) / 10000 + coalesce(lesson_count, 0) * rate_minor AS salary_minor,
           (totals.month + interval '1 month')::date - 1 AS last_day
) salaries
WHERE last_day < today AND salary_minor > 0
ORDER BY totals.month;
