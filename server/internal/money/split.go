package money

import (
	"bytes"
	"cmp"
	"maps"
	"math"
	"math/big"
	"slices"

	"github.com/google/uuid"
)

// Recipient is a teacher who is credited with money. The zero value is the course itself.
type Recipient struct {
	MembershipID uuid.UUID
	// SequenceNumber orders memberships by creation.
	SequenceNumber int64
}

// Share is a teacher's part of a group's fees.
type Share struct {
	Recipient   Recipient
	BasisPoints int
}

// GroupShares is one version of a group's shares. The zero value credits the course.
type GroupShares struct {
	GroupID uuid.UUID
	Shares  []Share
}

// WeightedShares is an amount with the shares that it follows: an allocation with its charge's
// shares, or a group's fee with its current ones.
type WeightedShares struct {
	GroupShares
	AmountMinor int64
}

// SplitKey identifies an entry of a split. GroupID is uuid.Nil for money without a group.
type SplitKey struct {
	Recipient Recipient
	GroupID   uuid.UUID
}

// Split is the amount of each recipient and group. It holds no zero amount.
type Split map[SplitKey]int64

// ComputeSplit returns the default split of a payment. Each allocation follows its own shares,
// and creditMinor follows creditGroups, weighted by their fees, or equally when all are free.
// Without creditGroups, the credit goes to the course.
func ComputeSplit(allocations []WeightedShares, creditMinor int64, creditGroups []WeightedShares) Split {
	if len(creditGroups) == 0 {
		creditGroups = []WeightedShares{{}}
	}
	feeSum := sumAmounts(creditGroups)
	areAllFree := feeSum == 0
	if areAllFree {
		feeSum = int64(len(creditGroups))
	}

	// Every weight is an exact amount multiplied by feeSum * WholeBasisPoints.
	weights := splitWeights{}
	for _, allocation := range allocations {
		weights.addShares(allocation.GroupShares, allocation.AmountMinor, feeSum)
	}
	for _, group := range creditGroups {
		if areAllFree {
			group.AmountMinor = 1
		}
		weights.addShares(group.GroupShares, creditMinor, group.AmountMinor)
	}
	return weights.divide(sumAmounts(allocations) + creditMinor)
}

// ComputeManualSplit gives each recipient their line. A line follows that recipient's groups in
// defaultSplit, and has no group when they have none there.
func ComputeManualSplit(lines map[Recipient]int64, defaultSplit Split) Split {
	split := Split{}
	for recipient, amountMinor := range lines {
		weights := splitWeights{}
		for key, defaultMinor := range defaultSplit {
			if key.Recipient == recipient {
				weights.add(key, big.NewInt(defaultMinor))
			}
		}
		if len(weights) == 0 {
			weights.add(SplitKey{Recipient: recipient}, big.NewInt(1))
		}
		maps.Copy(split, weights.divide(amountMinor))
	}
	return split
}

// Scale returns a split of totalMinor in the proportions of s, whose amounts must be positive.
func (s Split) Scale(totalMinor int64) Split {
	weights := splitWeights{}
	for key, amountMinor := range s {
		weights.add(key, big.NewInt(amountMinor))
	}
	return weights.divide(totalMinor)
}

// Subtract returns the signed entries that turn other into s.
func (s Split) Subtract(other Split) Split {
	difference := Split{}
	maps.Copy(difference, s)
	for key, amountMinor := range other {
		difference[key] -= amountMinor
	}
	maps.DeleteFunc(difference, func(_ SplitKey, amountMinor int64) bool { return amountMinor == 0 })
	return difference
}

// ComputeReduction returns negative entries that lower the total of s to that of target. They are
// in proportion to how far each entry of s exceeds target.
func (s Split) ComputeReduction(target Split) Split {
	excess := Split{}
	var reductionMinor int64
	for key, amountMinor := range s.Subtract(target) {
		reductionMinor += amountMinor
		if amountMinor > 0 {
			excess[key] = amountMinor
		}
	}
	return Split{}.Subtract(excess.Scale(reductionMinor))
}

// SumByRecipient returns the lines of s, without groups.
func (s Split) SumByRecipient() map[Recipient]int64 {
	lines := map[Recipient]int64{}
	for key, amountMinor := range s {
		lines[key.Recipient] += amountMinor
	}
	return lines
}

// SortKeys returns the keys of s by membership, with the course last, and then by group.
func (s Split) SortKeys() []SplitKey {
	return slices.SortedFunc(maps.Keys(s), compareSplitKeys)
}

type splitWeights map[SplitKey]*big.Int

func (w splitWeights) add(key SplitKey, weight *big.Int) {
	if weight.Sign() == 0 {
		return
	}
	if existing, ok := w[key]; ok {
		weight.Add(weight, existing)
	}
	w[key] = weight
}

func (w splitWeights) addShares(group GroupShares, amountMinor, factor int64) {
	if len(group.Shares) == 0 {
		w.add(SplitKey{}, multiply(amountMinor, factor, WholeBasisPoints))
	}
	for _, share := range group.Shares {
		key := SplitKey{Recipient: share.Recipient, GroupID: group.GroupID}
		w.add(key, multiply(amountMinor, factor, int64(share.BasisPoints)))
	}
}

// divide rounds totalMinor among the recipients first, and then each one's among their groups.
func (w splitWeights) divide(totalMinor int64) Split {
	var recipients []Recipient
	keys := map[Recipient][]SplitKey{}
	groupWeights := map[Recipient][]*big.Int{}
	for _, key := range slices.SortedFunc(maps.Keys(w), compareSplitKeys) {
		if len(keys[key.Recipient]) == 0 {
			recipients = append(recipients, key.Recipient)
		}
		keys[key.Recipient] = append(keys[key.Recipient], key)
		groupWeights[key.Recipient] = append(groupWeights[key.Recipient], w[key])
	}
	recipientWeights := make([]*big.Int, len(recipients))
	for index, recipient := range recipients {
		recipientWeights[index] = sumWeights(groupWeights[recipient])
	}

	split := Split{}
	for recipientIndex, recipientMinor := range apportion(totalMinor, recipientWeights) {
		recipient := recipients[recipientIndex]
		for groupIndex, amountMinor := range apportion(recipientMinor, groupWeights[recipient]) {
			if amountMinor != 0 {
				split[keys[recipient][groupIndex]] = amountMinor
			}
		}
	}
	return split
}

func compareSplitKeys(a, b SplitKey) int {
	return cmp.Or(
		cmp.Compare(a.Recipient.getRank(), b.Recipient.getRank()),
		bytes.Compare(a.GroupID[:], b.GroupID[:]),
	)
}

func (r Recipient) getRank() int64 {
	if r.MembershipID == uuid.Nil {
		return math.MaxInt64
	}
	return r.SequenceNumber
}

func sumAmounts(items []WeightedShares) int64 {
	var sumMinor int64
	for _, item := range items {
		sumMinor += item.AmountMinor
	}
	return sumMinor
}
