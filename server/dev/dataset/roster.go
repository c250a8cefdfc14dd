package dataset

import (
	"fmt"

	"github.com/google/uuid"

	"classtally/server/internal/money"
)

var (
	firstNames = []string{
		"Adam", "Aisha", "Alina", "Anar", "Bella", "Bruno", "Caleb", "Çağla", "Daniel", "Diana", "Elif", "Emil", "Farah", "Felix",
		"Gabriel", "Günel", "Hana", "Hugo", "Ilya", "Irene", "Jamal", "José", "Kamran", "Keira", "Leyla", "Lucas", "Marta", "Mia",
		"Nadia", "Noah", "Olga", "Omar", "Pavel", "Priya", "Rauf", "Rosa", "Sofia", "Stefan", "Timur", "Uma", "Vera", "Yusuf", "Zoë",
	}
	lastNames = []string{
		"Abbasov", "Almeida", "Becker", "Brooks", "Castro", "Chen", "Demir", "Dubois", "Əliyev", "Evans", "Fischer", "Foster",
		"García", "Gupta", "Haddad", "Horvat", "Ivanov", "Jensen", "Karimov", "Kowalski", "Larsen", "López", "Müller", "Murphy",
		"Nguyen", "Novak", "Okafor", "Ortiz", "Petrov", "Quinn", "Reyes", "Rossi", "Şahin", "Silva", "Stone", "Tanaka", "Usmanov",
		"Varga", "Walker", "Yılmaz", "Zhang",
	}
	subjects = []string{"English", "Algebra", "Physics", "German", "Chemistry", "IELTS", "SAT Math", "Programming"}
)

type group struct {
	money.GroupShares
	shareVersionID uuid.UUID
	feeMinor       int64
}

type enrollment struct {
	id    uuid.UUID
	group group
}

type student struct {
	id                  uuid.UUID
	discountBasisPoints int
	enrollments         []enrollment
	// unpaidCharges are oldest first.
	unpaidCharges []*charge
}

func (g *generator) generateRoster() {
	createdAt := toInstant(g.FirstMonth.FirstDay())
	g.addTable("courses", "id, name, currency, time_zone, created_at").addRow(g.ID, "Benchmark "+g.size.Name, "USD", "UTC", createdAt)
	g.generateMembers()
	g.generateGroups()
	g.generateStudents()

	enrollments := g.addTable("enrollments", "id, course_id, student_id, group_id, start_date, first_billing_month, created_at")
	for index := range g.size.EnrollmentCount {
		student, enrollment := g.students[index%len(g.students)], enrollment{id: createID(), group: g.groups[index/GroupSize]}
		student.enrollments = append(student.enrollments, enrollment)
		enrollments.addRow(enrollment.id, g.ID, student.id, enrollment.group.GroupID, g.FirstMonth.FirstDay(), g.FirstMonth, createdAt)
	}
}

func (g *generator) generateMembers() {
	memberships := g.addTable("memberships", "id, course_id, role, display_name, email, created_at")
	terms := g.addTable("salary_terms", "course_id, membership_id, month, mode, rate_basis_points, rate_minor")
	addMember := func(role, mailbox string) Member {
		member := Member{ID: createID(), Name: g.generateName(), Email: mailbox + "@" + g.size.Name + ".example.com"}
		memberships.addRow(member.ID, g.ID, role, member.Name, member.Email, toInstant(g.FirstMonth.FirstDay()))
		return member
	}
	g.Admin = addMember("admin", "admin")
	for index := range g.size.TeacherCount {
		teacher := addMember("teacher", fmt.Sprintf("teacher%d", index+1))
		g.Teachers = append(g.Teachers, teacher)
		if g.rollPercent(70) {
			terms.addRow(g.ID, teacher.ID, g.FirstMonth, "percent", pickRandom(g, 3500, 4000, 5000), 0)
		} else {
			terms.addRow(g.ID, teacher.ID, g.FirstMonth, "perLesson", 0, pickRandom(g, 2000, 2500, 3000))
		}
	}
}

// generateGroups gives each group two weekly slots, and a third of them a second teacher.
func (g *generator) generateGroups() {
	groups := g.addTable("groups", "id, course_id, name, subject, monthly_fee_minor, share_version_id, created_at")
	versions := g.addTable("group_share_versions", "id, course_id, group_id, created_at")
	shares := g.addTable("group_shares", "course_id, share_version_id, membership_id, share_basis_points")
	slots := g.addTable("schedule_slots", "course_id, group_id, weekday, start_minute, duration_minutes")
	createdAt := toInstant(g.FirstMonth.FirstDay())
	for index := range (g.size.EnrollmentCount + GroupSize - 1) / GroupSize {
		group := group{shareVersionID: createID(), feeMinor: pickRandom[int64](g, 6410, 8000, 9000, 10000, 12000, 15000)}
		group.GroupID = createID()
		subject := pickRandom(g, subjects...)
		groups.addRow(group.GroupID, g.ID, fmt.Sprintf("%s %d", subject, index+1), subject, group.feeMinor, group.shareVersionID, createdAt)
		versions.addRow(group.shareVersionID, g.ID, group.GroupID, createdAt)
		for offset, basisPoints := range pickRandom(g, []int{10000}, []int{10000}, []int{7000, 3000}) {
			teacherIndex := (index + offset) % len(g.Teachers)
			recipient := money.Recipient{MembershipID: g.Teachers[teacherIndex].ID, SequenceNumber: int64(teacherIndex)}
			group.Shares = append(group.Shares, money.Share{Recipient: recipient, BasisPoints: basisPoints})
			shares.addRow(g.ID, group.shareVersionID, recipient.MembershipID, basisPoints)
		}
		startMinute := pickRandom(g, 9, 11, 14, 16, 18) * 60
		for _, weekday := range pickRandom(g, []int{1, 3}, []int{2, 4}, []int{3, 5}, []int{6, 7}) {
			slots.addRow(g.ID, group.GroupID, weekday, startMinute, 90)
		}
		g.groups, g.GroupIDs = append(g.groups, group), append(g.GroupIDs, group.GroupID)
	}
}

func (g *generator) generateStudents() {
	students := g.addTable("students", "id, course_id, full_name, phone, parent_name, parent_phone, discount_basis_points, created_at")
	for range g.size.StudentCount {
		student, name := &student{id: createID(), discountBasisPoints: pickRandom(g, 0, 0, 0, 0, 1000, 1500)}, g.generateName()
		students.addRow(student.id, g.ID, name, g.generatePhone(), g.generateName(), g.generatePhone(),
			student.discountBasisPoints, toInstant(g.FirstMonth.FirstDay()))
		g.students, g.StudentIDs, g.StudentNames = append(g.students, student), append(g.StudentIDs, student.id), append(g.StudentNames, name)
	}
}

func (g *generator) generateName() string {
	return pickRandom(g, firstNames...) + " " + pickRandom(g, lastNames...)
}

func (g *generator) generatePhone() string {
	return fmt.Sprintf("+1 %03d 555 %04d", 200+g.random.IntN(800), g.random.IntN(10000))
}
