package document

import (
	"classtally/server/internal/calendar"
)

// Layouts of dates in documents, for package time.
const (
	DateLayout  = "2 Jan 2006"
	MonthLayout = "January 2006"
)

// Kind is the data type of a value.
type Kind uint8

// The kinds of a value, each with the field that holds it.
const (
	KindEmpty   Kind = iota
	KindText         // Text
	KindCount        // Number
	KindSerial       // Number: an identifier, such as a receipt number
	KindAmount       // Number, in minor units
	KindPercent      // Number, in basis points
	KindScore        // Number, in hundredths
	KindDate         // Date
	KindMonth        // Date: the first day
)

// Tone is the emphasis of a value. It never carries information that the text lacks.
type Tone uint8

// The tones of a value.
const (
	ToneNeutral Tone = iota
	ToneSuccess
	ToneWarning
	ToneDanger
)

// Value is one typed cell. The zero Value is an empty cell.
type Value struct {
	Kind   Kind
	Tone   Tone
	Text   string
	Number int64
	Date   calendar.Date
}

// Text returns a text value, or an empty cell for "".
func Text(text string) Value {
	if text == "" {
		return Value{}
	}
	return Value{Kind: KindText, Text: text}
}

// Count returns a whole number.
func Count(count int) Value { return Value{Kind: KindCount, Number: int64(count)} }

// Serial returns an identifying number, which is written without grouping.
func Serial(number int64) Value { return Value{Kind: KindSerial, Number: number} }

// Amount returns an amount in the document's currency.
func Amount(amountMinor int64) Value { return Value{Kind: KindAmount, Number: amountMinor} }

// Percent returns a percentage.
func Percent(basisPoints int) Value { return Value{Kind: KindPercent, Number: int64(basisPoints)} }

// Score returns a number with up to two decimals.
func Score(hundredths int) Value { return Value{Kind: KindScore, Number: int64(hundredths)} }

// Date returns a day.
func Date(date calendar.Date) Value { return Value{Kind: KindDate, Date: date} }

// Month returns a month.
func Month(month calendar.Month) Value { return Value{Kind: KindMonth, Date: month.FirstDay()} }

// WithTone returns v with tone.
func (v Value) WithTone(tone Tone) Value {
	v.Tone = tone
	return v
}
