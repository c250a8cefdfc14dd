package demo

import "classtally/server/api"

type teacherPlan struct {
	name  string
	email string
	terms api.SalaryTerms
}

func createPercentTerms(percent int) api.SalaryTerms {
	return api.SalaryTerms{Mode: api.SalaryModePercent, RateBasisPoints: percent * 100}
}

var teacherPlans = []teacherPlan{
	{teacherAccount.Name, teacherAccount.Email, createPercentTerms(40)},
	{"Omar Reyes", "omar@example.com", api.SalaryTerms{Mode: api.SalaryModePerLesson, RateMinor: 25_00}},
	{"Lena Fischer", "lena@example.com", createPercentTerms(45)},
	{"Priya Nair", "priya@example.com", createPercentTerms(50)},
	{"Tomas Berg", "tomas@example.com", api.SalaryTerms{Mode: api.SalaryModePerLesson, RateMinor: 30_00}},
}

type sharePlan struct {
	teacherName string
	percent     int
}

type groupPlan struct {
	name            string
	subject         string
	feeMinor        int64
	shares          []sharePlan
	weekdays        []int
	startTime       string
	durationMinutes int
	topics          []string
}

var ieltsTopics = []string{
	"Placement and goals", "Listening: forms and notes", "Reading: skimming and scanning", "Speaking part 1",
	"Writing task 1: charts", "Listening: maps and plans", "Reading: true, false, not given", "Speaking part 2",
	"Writing task 1: processes", "Academic vocabulary", "Reading: matching headings", "Listening: lectures",
	"Linking ideas", "Speaking part 3", "Opinion essays", "Writing task 2", "Complex sentences",
	"Pronunciation and stress", "Problem and solution essays", "Timing strategies", "Full listening test",
	"Full reading test", "Mock interview", "Exam day",
}

var algebraTopics = []string{
	"Real numbers", "Linear equations", "Inequalities", "Functions and graphs", "Slope and intercept",
	"Systems of equations", "Exponents", "Polynomials", "Factoring", "Quadratic equations", "Parabolas",
	"Radicals", "Rational expressions", "Sequences", "Word problems", "Data and statistics", "Probability",
	"Exponential growth", "Transformations", "Final review",
}

var beginnerTopics = []string{
	"Greetings", "Numbers and time", "Family", "Food and drink", "At home", "Daily routine", "Shopping", "In town",
	"Hobbies", "The weather", "Animals", "Clothes", "At the doctor", "Travel", "Holidays", "Telling a story",
	"Making plans", "Writing a letter",
}

var physicsTopics = []string{
	"Units and measurement", "Speed and velocity", "Acceleration", "Newton's laws", "Friction", "Momentum",
	"Work and power", "Energy", "Pressure", "Heat", "Waves", "Sound", "Light", "Electric circuits", "Magnetism", "The atom",
}

var groupPlans = []groupPlan{
	{"IELTS Morning", "English", 100_00, []sharePlan{{"Nora Hale", 70}, {"Omar Reyes", 30}}, []int{2, 4}, "08:00", 60, ieltsTopics},
	{"IELTS Express", "English", 160_00, []sharePlan{{"Nora Hale", 100}}, []int{1, 6}, "10:00", 90, ieltsTopics},
	{"Kids English 2", "English", 80_00, []sharePlan{{"Nora Hale", 100}}, []int{2, 5}, "14:00", 60, beginnerTopics},
	{"Algebra 9", "Mathematics", 90_00, []sharePlan{{"Omar Reyes", 100}}, []int{2, 5}, "11:00", 60, algebraTopics},
	{"German A1", "German", 100_00, []sharePlan{{"Lena Fischer", 100}}, []int{2, 4}, "17:30", 90, beginnerTopics},
	{"SAT Math", "Mathematics", 120_00, []sharePlan{{"Priya Nair", 100}}, []int{3, 7}, "16:00", 90, algebraTopics},
	{"Physics 9", "Physics", 90_00, []sharePlan{{"Tomas Berg", 100}}, []int{1, 3}, "15:00", 60, physicsTopics},
	{"Business English", "English", 140_00, []sharePlan{{"Lena Fischer", 100}}, nil, "", 0, nil},
}
