package roster

import (
	"crypto/sha256"
	"slices"
	"strings"
)

// Identity is what tells one student from another.
type Identity struct {
	FullName    string
	Phone       string
	ParentPhone string
}

// ExistingStudent is a student of the course, archived or not.
type ExistingStudent struct {
	Identity
	// ImportKey is set for a student whom an import added.
	ImportKey []byte
}

// toNameKey ignores case, accents and word order, so "Test, Cagla" equals "Çağla Test".
func toNameKey(fullName string) string {
	words := foldWords(fullName)
	if len(words) == 0 {
		return fullName
	}
	slices.Sort(words)
	return strings.Join(words, " ")
}

// toPhoneKey keeps the last digits, which a country code or a lost leading zero does not change.
func toPhoneKey(phone string) string {
	const significantDigitCount = 8
	digits := strings.TrimLeft(extractDigits(phone), "0")
	return digits[max(len(digits)-significantDigitCount, 0):]
}

// computeImportKey identifies a row's student in later imports, even after the admin has corrected
// the student's name or phone in the app.
func (i Identity) computeImportKey() []byte {
	key := sha256.Sum256([]byte(toNameKey(i.FullName) + "\n" + toPhoneKey(i.Phone) + "\n" + toPhoneKey(i.ParentPhone)))
	return key[:]
}

type contactMatch int

const (
	contactsUnknown contactMatch = iota
	contactsEqual
	contactsDifferent
)

// compareContacts compares the students' own phones, or their parents' where one of those is missing.
func (i Identity) compareContacts(other Identity) contactMatch {
	for _, phones := range [][2]string{{i.Phone, other.Phone}, {i.ParentPhone, other.ParentPhone}} {
		if phones[0] == "" || phones[1] == "" {
			continue
		}
		if toPhoneKey(phones[0]) == toPhoneKey(phones[1]) {
			return contactsEqual
		}
		return contactsDifferent
	}
	return contactsUnknown
}

// existingIndex finds the students of the course that a row may repeat.
type existingIndex struct {
	importKeys map[string]bool
	byNameKey  map[string][]Identity
	byPhoneKey map[string]Identity
}

func newExistingIndex(students []ExistingStudent) existingIndex {
	index := existingIndex{importKeys: map[string]bool{}, byNameKey: map[string][]Identity{}, byPhoneKey: map[string]Identity{}}
	for _, student := range students {
		index.importKeys[string(student.ImportKey)] = true
		nameKey := toNameKey(student.FullName)
		index.byNameKey[nameKey] = append(index.byNameKey[nameKey], student.Identity)
		if student.Phone != "" {
			index.byPhoneKey[toPhoneKey(student.Phone)] = student.Identity
		}
	}
	return index
}

// contains reports whether the course certainly has this student.
func (e existingIndex) contains(identity Identity) bool {
	return e.importKeys[string(identity.computeImportKey())] ||
		slices.ContainsFunc(e.byNameKey[toNameKey(identity.FullName)], func(existing Identity) bool {
			return existing.compareContacts(identity) == contactsEqual
		})
}

// describeSimilar returns, in the user's words, why the course may have this student, or "".
func (e existingIndex) describeSimilar(identity Identity) string {
	if sameName := e.byNameKey[toNameKey(identity.FullName)]; len(sameName) > 0 {
		return "Same name as " + sameName[0].FullName + ", who is already in the course"
	}
	// Siblings share a phone too, so the names must also begin alike, as Alex and Alexander do.
	if samePhone, ok := e.byPhoneKey[toPhoneKey(identity.Phone)]; ok && toNamePrefix(samePhone.FullName) == toNamePrefix(identity.FullName) {
		return "Same phone as " + samePhone.FullName + ", who is already in the course"
	}
	return ""
}

func toNamePrefix(fullName string) string {
	const prefixLength = 3
	characters := []rune(FoldText(fullName))
	return string(characters[:min(len(characters), prefixLength)])
}
