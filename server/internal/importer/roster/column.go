package roster

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"classtally/server/internal/importer/spreadsheet"
)

// Field is the meaning of a column. Its values are those of the API's ImportField.
type Field string

// The fields that a column can hold.
const (
	FieldIgnored        Field = "ignored"
	FieldFullName       Field = "fullName"
	FieldFirstName      Field = "firstName"
	FieldLastName       Field = "lastName"
	FieldPhone          Field = "phone"
	FieldParentName     Field = "parentName"
	FieldParentPhone    Field = "parentPhone"
	FieldGroup          Field = "group"
	FieldDiscount       Field = "discount"
	FieldOpeningBalance Field = "openingBalance"
)

func (f Field) isName() bool { return f == FieldFullName || f == FieldFirstName || f == FieldLastName }

// Header words are matched as prefixes of folded words, which covers plurals and case endings.
// The languages are English, Azerbaijani, Turkish, Russian, German, Spanish and French.
var (
	parentWords    = foldWords("parent guardian mother father mom mum dad valideyn veli родител мам пап eltern padre madre tutor")
	phoneWords     = foldWords("phone telephone tel mob cell whatsapp əlaqə nömrə cep тел моб сотов handy móvil celular portable")
	discountWords  = foldWords("discount endirim güzəşt indirim скидк rabatt descuento remise réduction")
	balanceWords   = foldWords("debt owe owing balance arrears outstanding unpaid due borc qalıq balans bakiye долг задолж баланс schuld saldo deuda dette solde")
	groupWords     = foldWords("group class course qrup sinif grup групп класс курс klasse kurs clase curso cours")
	lastNameWords  = foldWords("last surname family soyad фамил nachname apellido famille")
	firstNameWords = foldWords("first given forename vorname prénom")
	studentWords   = foldWords("student pupil child learner şagird tələbə öğrenci учени студент schüler alumn estudiante élève")
	// These are matched whole, because they are too short to be prefixes.
	nameWords = foldWords("name names fullname ad adı isim имя фио nombre nom")
	// A header with one of these is about something else, such as "Student ID" or "Due date".
	unrelatedWords = foldWords("id date email mail teacher middle fee age birth address status code reason time")

	wordBoundaryPattern = regexp.MustCompile(`(\p{Ll})(\p{Lu})`)
	letterReplacer      = strings.NewReplacer("ə", "e", "ә", "e", "ı", "i", "ß", "ss")
)

// FoldText returns the words of text without case, accents or punctuation, for comparison.
func FoldText(text string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case unicode.Is(unicode.Mn, character):
			return -1
		case unicode.IsLetter(character), unicode.IsNumber(character), character == '+':
			return unicode.ToLower(character)
		default:
			return ' '
		}
	}, norm.NFKD.String(text))
	return strings.Join(strings.Fields(letterReplacer.Replace(folded)), " ")
}

func foldWords(text string) []string { return strings.Fields(FoldText(text)) }

// guessField returns the field that a header names.
func guessField(header string) Field {
	words := foldWords(wordBoundaryPattern.ReplaceAllString(header, "$1 $2"))
	hasWord := func(vocabulary []string) bool {
		return slices.ContainsFunc(words, func(word string) bool { return slices.Contains(vocabulary, word) })
	}
	hasPrefix := func(prefixes []string) bool {
		return slices.ContainsFunc(words, func(word string) bool {
			return slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(word, prefix) })
		})
	}
	// "Last name" and "Ad, soyad" both have a last-name word and a name word.
	hasBothNames := hasPrefix(lastNameWords) &&
		(hasPrefix(firstNameWords) || (hasWord(nameWords) && !hasWord([]string{"last", "family", "famille"})))

	switch {
	case hasWord(unrelatedWords):
		return FieldIgnored
	case hasPrefix(parentWords) && (hasPrefix(phoneWords) || hasWord([]string{"number", "contact"})):
		return FieldParentPhone
	case hasPrefix(parentWords):
		return FieldParentName
	case hasPrefix(phoneWords):
		return FieldPhone
	case hasPrefix(discountWords):
		return FieldDiscount
	case hasPrefix(balanceWords):
		return FieldOpeningBalance
	case hasPrefix(groupWords):
		return FieldGroup
	case hasBothNames:
		return FieldFullName
	case hasPrefix(lastNameWords):
		return FieldLastName
	case hasPrefix(firstNameWords):
		return FieldFirstName
	case hasWord(nameWords), hasPrefix(studentWords) && !hasWord([]string{"no", "number"}):
		return FieldFullName
	default:
		return FieldIgnored
	}
}

// guessFields returns the field of each cell of header. Of two columns with one meaning, the first
// is taken.
func guessFields(header spreadsheet.Row) []Field {
	fields := make([]Field, len(header.Cells))
	for index, cell := range header.Cells {
		fields[index] = guessField(cell.Text)
		if slices.Contains(fields[:index], fields[index]) {
			fields[index] = FieldIgnored
		}
	}
	// "Name" beside "Surname" is the first name, and "Nom" beside "Prénom" is the last.
	if nameIndex := slices.Index(fields, FieldFullName); nameIndex >= 0 {
		hasFirstName, hasLastName := slices.Contains(fields, FieldFirstName), slices.Contains(fields, FieldLastName)
		isFullName := strings.Contains(FoldText(header.Cells[nameIndex].Text), "full")
		if hasLastName && !hasFirstName && !isFullName {
			fields[nameIndex] = FieldFirstName
		} else if hasFirstName && !hasLastName && !isFullName {
			fields[nameIndex] = FieldLastName
		}
	}
	return fields
}

func countMappedFields(fields []Field) int {
	mappedCount := 0
	for _, field := range fields {
		if field != FieldIgnored {
			mappedCount++
		}
	}
	return mappedCount
}
