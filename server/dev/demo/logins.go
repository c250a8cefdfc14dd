package demo

import "classtally/server/dev/standin"

// Logins lists the test logins that the app's dev entry offers.
type Logins struct {
	GoogleAccounts []GoogleAccount `json:"googleAccounts"`
	AccessCodes    []AccessCode    `json:"accessCodes"`
}

// GoogleAccount is a test account that the dev server accepts.
type GoogleAccount struct {
	Name        string `json:"name"`
	Email       string `json:"email"`
	Description string `json:"description"`
	IDToken     string `json:"idToken"`
}

// AccessCode is a code of the demo course.
type AccessCode struct {
	Description string `json:"description"`
	Code        string `json:"code"`
}

var (
	adminAccount   = newGoogleAccount("Maya Brooks", "maya@example.com", "Admin")
	teacherAccount = newGoogleAccount("Nora Hale", "nora@example.com", "Teacher")
	newAccount     = newGoogleAccount("Sam Carter", "sam@example.com", "New account")

	studentCode = AccessCode{Description: "Student", Code: "STUDENT2"}
	parentCode  = AccessCode{Description: "Parent", Code: "PARENT23"}
)

// ListLogins returns the test logins.
func ListLogins() Logins {
	return Logins{
		GoogleAccounts: []GoogleAccount{adminAccount, teacherAccount, newAccount},
		AccessCodes:    []AccessCode{studentCode, parentCode},
	}
}

func newGoogleAccount(name, email, description string) GoogleAccount {
	return GoogleAccount{Name: name, Email: email, Description: description, IDToken: standin.NewIDToken(email, name)}
}
