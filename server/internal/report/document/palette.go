package document

// Color is 0xRRGGBB.
type Color int

// The colours of the app's light theme, which the files share.
const (
	ColorWhite      Color = 0xFFFFFF
	ColorText       Color = 0x181727
	ColorTextMuted  Color = 0x5C5B75
	ColorBackground Color = 0xF6F5FC
	ColorSurface    Color = 0xECEAF8
	ColorBorder     Color = 0xDAD7EC
	ColorAccent     Color = 0x5D3EDA
	ColorAccentDark Color = 0x3F2E91
	ColorTeal       Color = 0x2EC4B6
	ColorSuccess    Color = 0x08756B
	ColorWarning    Color = 0x855E00
	ColorDanger     Color = 0xBE2F3B
)

// RGB returns the channels of c, from 0 to 255.
func (c Color) RGB() (red, green, blue int) {
	return int(c >> 16 & 0xFF), int(c >> 8 & 0xFF), int(c & 0xFF)
}

// Tint returns a light shade of c, on which c stays readable.
func (c Color) Tint() Color {
	const opacityPercent = 13
	lighten := func(channel int) int { return 0xFF - (0xFF-channel)*opacityPercent/100 }
	red, green, blue := c.RGB()
	return Color(lighten(red)<<16 | lighten(green)<<8 | lighten(blue))
}

// Color returns the text colour of t.
func (t Tone) Color() Color {
	switch t {
	case ToneSuccess:
		return ColorSuccess
	case ToneWarning:
		return ColorWarning
	case ToneDanger:
		return ColorDanger
	default:
		return ColorText
	}
}
