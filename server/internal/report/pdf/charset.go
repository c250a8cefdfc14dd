package pdf

import (
	_ "embed"
	"fmt"
	"strings"
	"unicode"

	"golang.org/x/image/font/sfnt"
	"golang.org/x/text/unicode/norm"
)

// maxEncodableRune is the last rune that fpdf encodes; it panics on later ones.
const maxEncodableRune = 0xFFFE

var (
	//go:embed fonts/NotoSans-Regular.ttf
	regularFont []byte
	//go:embed fonts/NotoSans-Bold.ttf
	boldFont []byte
)

// symbolReplacer substitutes common symbols that Noto Sans lacks.
var symbolReplacer = strings.NewReplacer("\u2212", "-", "→", "->", "←", "<-", "≤", "<=", "≥", ">=")

// UnsupportedTextError reports text in a script that the embedded font cannot draw.
type UnsupportedTextError struct {
	Text string
	Rune rune
}

func (e *UnsupportedTextError) Error() string {
	return fmt.Sprintf("embedded font has no glyph for letter %U", e.Rune)
}

// charset knows which characters the embedded fonts draw. Both weights have the same coverage.
type charset struct {
	font   *sfnt.Font
	buffer sfnt.Buffer
	// hasOmittedSymbols is set once filterText has removed a visible character.
	hasOmittedSymbols bool
}

func newCharset() (*charset, error) {
	font, err := sfnt.Parse(regularFont)
	if err != nil {
		return nil, fmt.Errorf("parse embedded font: %w", err)
	}
	return &charset{font: font}, nil
}

func (c *charset) hasGlyph(character rune) bool {
	if character >= ' ' && character <= '~' {
		return true
	}
	glyphIndex, err := c.font.GlyphIndex(&c.buffer, character)
	return err == nil && glyphIndex != 0 && character <= maxEncodableRune
}

func (c *charset) hasGlyphs(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool { return !c.hasGlyph(character) })
}

// filterText returns text on one line, without emoji and other symbols that have no glyph. A
// letter or digit without a glyph is an UnsupportedTextError, since omitting it changes a name.
func (c *charset) filterText(text string) (string, error) {
	var filtered strings.Builder
	// fpdf does no shaping, so accents are composed with their letters first.
	for _, character := range norm.NFC.String(symbolReplacer.Replace(text)) {
		switch {
		case unicode.IsControl(character):
			filtered.WriteByte(' ')
		case unicode.In(character, unicode.Cf, unicode.Variation_Selector):
		case c.hasGlyph(character):
			filtered.WriteRune(character)
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			// Full-width and mathematical letters have a plain equivalent.
			equivalent := norm.NFKC.String(string(character))
			if !c.hasGlyphs(equivalent) {
				return "", &UnsupportedTextError{Text: text, Rune: character}
			}
			filtered.WriteString(equivalent)
		default:
			c.hasOmittedSymbols = true
		}
	}
	return strings.TrimSpace(filtered.String()), nil
}
