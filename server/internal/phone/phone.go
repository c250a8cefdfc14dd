// Package phone checks phone numbers. They are stored as typed, since a course's numbers are local
// and need no country.
package phone

import "regexp"

const maxLength = 32

// 5 to 15 digits, which is the range of E.164 with room for short local numbers.
var numberPattern = regexp.MustCompile(`^\(?\+?[ ()./-]*([0-9][ ()./-]*){5,15}$`)

// IsValid reports whether number is one phone number.
func IsValid(number string) bool {
	return len(number) <= maxLength && numberPattern.MatchString(number)
}
