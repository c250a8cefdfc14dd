package roster_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"classtally/server/internal/importer/roster"
)

func listFields(layout roster.Layout) []roster.Field {
	fields := make([]roster.Field, len(layout.Columns))
	for index, column := range layout.Columns {
		fields[index] = column.Field
	}
	return fields
}

func TestFieldsAreGuessedFromHeaders(t *testing.T) {
	t.Parallel()
	for header, expected := range map[string][]roster.Field{
		"Student ID,student_name,parentPhone,Due date": {"ignored", "fullName", "parentPhone", "ignored"},
		"Name,Surname,Group name,Amount due":           {"firstName", "lastName", "group", "openingBalance"},
		"Ad Soyad,Valideynin telefonu,Qrup,Endirim":    {"fullName", "parentPhone", "group", "discount"},
		"ФИО,Телефон,ФИО родителя,Задолженность":       {"fullName", "phone", "parentName", "openingBalance"},
		"Name,Parent\nRobin,0550000201":                {"fullName", "parentPhone"},
		"Nom,Prénom,Téléphone,Téléphone 2":             {"lastName", "firstName", "phone", "ignored"},
	} {
		assert.Equal(t, expected, listFields(roster.ResolveLayout(readTable(t, []byte(header)), roster.LayoutChoice{})), header)
	}
}

func TestHeaderRowIsFound(t *testing.T) {
	t.Parallel()
	for content, expected := range map[string]int{
		"Student list\n\nName,Phone\nRobin,0550000101":     3,
		"名簿\n氏名,電話,組\nRobin,0550000101,Class A":            2,
		"Printed,12.01.2027\nName,Phone\nRobin,0550000101": 2,
		"Imię,Klasa\nOwen,Class A":                         1,
		"Name\nRobin\nNoor":                                1,
		"Robin,0550000101\nNoor,0550000102":                0,
	} {
		assert.Equal(t, expected, roster.ResolveLayout(readTable(t, []byte(content)), roster.LayoutChoice{}).HeaderRowNumber, content)
	}
}

func TestChosenFieldsReplaceTheGuess(t *testing.T) {
	t.Parallel()
	expected := []roster.Field{roster.FieldFullName, roster.FieldParentPhone}

	layout := roster.ResolveLayout(readTable(t, []byte("氏名,Phone\nRobin,0550000101")), roster.LayoutChoice{Fields: expected})

	assert.Equal(t, expected, listFields(layout))
}
