package auth

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"strings"
	"unicode"
)

const (
	// codeAlphabet lacks 0, O, 1 and I. Its 32 characters divide 256, so a random byte selects one
	// without bias.
	codeAlphabet     = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
	codeLength       = 8
	codeSuffixLength = 2
)

// GeneratedCode is a new access code. Only its Hash and Suffix may be stored.
type GeneratedCode struct {
	Text   string
	Hash   []byte
	Suffix string
}

// GenerateCode returns a random access code, hashed with codeKey.
func GenerateCode(codeKey []byte) GeneratedCode {
	characters := make([]byte, codeLength)
	rand.Read(characters)
	for index, randomByte := range characters {
		characters[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	text := string(characters)
	return GeneratedCode{Text: text, Hash: HashCode(codeKey, text), Suffix: text[codeLength-codeSuffixLength:]}
}

// HashCode returns the keyed hash by which a code is stored. It ignores case, spaces and hyphens.
func HashCode(codeKey []byte, code string) []byte {
	normalized := strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) {
			return -1
		}
		return unicode.ToUpper(character)
	}, code)
	mac := hmac.New(sha256.New, codeKey)
	mac.Write([]byte(normalized))
	return mac.Sum(nil)
}
