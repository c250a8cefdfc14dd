package demo

type studentPlan struct {
	name            string
	groupNames      []string
	discountPercent int
	// joinMonthOffset is the month, from the current one, in whose middle a late joiner starts.
	joinMonthOffset int
	// unpaidMonthCount is how many of the latest months the student has not paid.
	unpaidMonthCount int
	// frozenMonthOffsets are months from the current one.
	frozenMonthOffsets []int
}

// notableStudents each show one state of the product.
var notableStudents = []studentPlan{
	{name: "Adam Novak", groupNames: []string{"IELTS Morning"}, discountPercent: 10, unpaidMonthCount: 2, frozenMonthOffsets: []int{-3}},
	{name: "Mia Novak", groupNames: []string{"Kids English 2"}, discountPercent: 10},
	{name: "Aisha Karim", groupNames: []string{"Algebra 9", "Physics 9"}},
	{name: "Bella Ortiz", groupNames: []string{"German A1"}, discountPercent: 10, unpaidMonthCount: 2, frozenMonthOffsets: []int{0}},
	{name: "Caleb Stone", groupNames: []string{"IELTS Morning"}},
	{name: "Çağla Yılmaz", groupNames: []string{"IELTS Express"}, discountPercent: 15, joinMonthOffset: -2},
	{name: "Elif Demir", groupNames: []string{"SAT Math"}, unpaidMonthCount: 2},
	{name: "Ivan Petrov", groupNames: []string{"IELTS Morning"}, unpaidMonthCount: 3, frozenMonthOffsets: []int{-1, 0}},
	{name: "Jonas Keller", groupNames: []string{"Algebra 9", "German A1"}, joinMonthOffset: -3},
	{name: "Yara Haddad", groupNames: []string{"Kids English 2"}, joinMonthOffset: -1},
	{name: "Zoe Clarke", groupNames: []string{"SAT Math"}, joinMonthOffset: -4, unpaidMonthCount: 1},
}

// otherStudentNames lists, in the order of groupPlans, the students who simply attend and pay.
var otherStudentNames = [][]string{
	{"Dana Weiss", "Hugo Silva", "Leila Aliyeva", "Marco Rossi", "Nina Kovac", "Oscar Lind"},
	{"Amir Rahman", "Chloe Martin", "Diego Torres", "Emma Larsen", "Farid Mammadov", "Hana Sato", "Isaac Cohen", "Julia Nowak", "Kofi Mensah"},
	{"Ben Foster", "Clara Diaz", "Eva Horvat", "Leo Murphy", "Noah Kim", "Ruby Evans", "Theo Adams"},
	{"Grace Lin", "Henry Walsh", "Ines Costa", "Mateo Ruiz", "Olivia Grant", "Rafael Lima"},
	{"Felix Moreau", "Katya Orlova", "Liam Doyle", "Petra Varga", "Samir Khan"},
	{"Anna Schultz", "Daniel Park", "Maya Singh", "Quinn Harper", "Tara Quinn", "Victor Hale"},
	{"Elias Berger", "Lucia Romano", "Nadia Saleh", "Ryan Cole", "Sofia Marin", "Umar Siddiq"},
	{"Carmen Vega", "George Mills", "Wendy Zhou", "Xavier Dupont"},
}

func listStudentPlans() []studentPlan {
	plans := append([]studentPlan{}, notableStudents...)
	for groupIndex, names := range otherStudentNames {
		for _, name := range names {
			plans = append(plans, studentPlan{name: name, groupNames: []string{groupPlans[groupIndex].name}})
		}
	}
	return plans
}
