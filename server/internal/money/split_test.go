package money_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"classtally/server/internal/money"
)

var (
	teacherA   = money.Recipient{MembershipID: uuid.UUID{9}, SequenceNumber: 1}
	teacherB   = money.Recipient{MembershipID: uuid.UUID{8}, SequenceNumber: 2}
	algebraID  = uuid.UUID{1}
	englishID  = uuid.UUID{2}
	algebraOfA = money.SplitKey{Recipient: teacherA, GroupID: algebraID}
	algebraOfB = money.SplitKey{Recipient: teacherB, GroupID: algebraID}
	englishOfA = money.SplitKey{Recipient: teacherA, GroupID: englishID}
	englishOfB = money.SplitKey{Recipient: teacherB, GroupID: englishID}
)

// createShares gives teacherA basisPointsOfA of a group, and teacherB the rest.
func createShares(amountMinor int64, groupID uuid.UUID, basisPointsOfA int) money.WeightedShares {
	return money.WeightedShares{AmountMinor: amountMinor, GroupShares: money.GroupShares{
		GroupID: groupID,
		Shares: []money.Share{
			{Recipient: teacherB, BasisPoints: money.WholeBasisPoints - basisPointsOfA},
			{Recipient: teacherA, BasisPoints: basisPointsOfA},
		},
	}}
}

func TestComputeSplit(t *testing.T) {
	t.Parallel()
	type shares = []money.WeightedShares
	testCases := map[string]struct {
		allocations  shares
		creditMinor  int64
		creditGroups shares
		expected     money.Split
	}{
		"an allocation follows its shares": {
			allocations: shares{createShares(9000, algebraID, 7000)},
			expected:    money.Split{algebraOfA: 6300, algebraOfB: 2700},
		},
		"a tie of equal amounts goes to the earlier membership": {
			allocations: shares{createShares(10001, algebraID, 5000)},
			expected:    money.Split{algebraOfA: 5001, algebraOfB: 5000},
		},
		"a tie goes to the larger amount": {
			allocations: shares{createShares(10, algebraID, 2500)},
			expected:    money.Split{algebraOfA: 2, algebraOfB: 8},
		},
		"a payment is rounded once, not per allocation": {
			allocations: shares{createShares(101, algebraID, 5000), createShares(101, englishID, 5000)},
			expected:    money.Split{algebraOfA: 51, englishOfA: 50, algebraOfB: 51, englishOfB: 50},
		},
		"credit is weighted by fee": {
			creditMinor:  15000,
			creditGroups: shares{createShares(10000, algebraID, 10000), createShares(5000, englishID, 0)},
			expected:     money.Split{algebraOfA: 10000, englishOfB: 5000},
		},
		"credit is divided equally among free groups": {
			creditMinor:  100,
			creditGroups: shares{createShares(0, algebraID, 10000), createShares(0, englishID, 0)},
			expected:     money.Split{algebraOfA: 50, englishOfB: 50},
		},
		"credit without a group goes to the course": {
			creditMinor: 100,
			expected:    money.Split{{}: 100},
		},
		"a charge without shares goes to the course": {
			allocations: shares{{AmountMinor: 1500}, createShares(500, algebraID, 10000)},
			expected:    money.Split{{}: 1500, algebraOfA: 500},
		},
		"nothing gives an empty split": {expected: money.Split{}},
	}
	for name, testCase := range testCases {
		actual := money.ComputeSplit(testCase.allocations, testCase.creditMinor, testCase.creditGroups)
		assert.Equal(t, testCase.expected, actual, name)
	}
}

func TestComputeSplitAddsUpToThePayment(t *testing.T) {
	t.Parallel()
	amounts := rapid.Int64Range(0, money.MaxAmountMinor)
	sharesGenerator := rapid.SliceOfN(rapid.Custom(func(t *rapid.T) money.WeightedShares {
		groupID := rapid.SampledFrom([]uuid.UUID{algebraID, englishID}).Draw(t, "groupID")
		return createShares(amounts.Draw(t, "amountMinor"), groupID, rapid.IntRange(0, 10000).Draw(t, "basisPoints"))
	}), 0, 5)
	rapid.Check(t, func(t *rapid.T) {
		allocations := sharesGenerator.Draw(t, "allocations")
		creditMinor := amounts.Draw(t, "creditMinor")
		expected := creditMinor
		for _, allocation := range allocations {
			expected += allocation.AmountMinor
		}

		var actual int64
		for _, amountMinor := range money.ComputeSplit(allocations, creditMinor, sharesGenerator.Draw(t, "creditGroups")) {
			assert.Positive(t, amountMinor)
			actual += amountMinor
		}

		assert.Equal(t, expected, actual)
	})
}

func TestManualLineFollowsTheGroupsOfTheDefaultSplit(t *testing.T) {
	t.Parallel()
	actual := money.ComputeManualSplit(map[money.Recipient]int64{teacherA: 90}, money.Split{algebraOfA: 40, englishOfA: 20, englishOfB: 30})
	assert.Equal(t, money.Split{algebraOfA: 60, englishOfA: 30}, actual)
}

func TestManualLineOfAnotherTeacherHasNoGroup(t *testing.T) {
	t.Parallel()
	actual := money.ComputeManualSplit(map[money.Recipient]int64{teacherB: 90}, money.Split{algebraOfA: 90})
	assert.Equal(t, money.Split{{Recipient: teacherB}: 90}, actual)
}

func TestScaleKeepsProportions(t *testing.T) {
	t.Parallel()
	assert.Equal(t, money.Split{algebraOfA: 40, algebraOfB: 20}, money.Split{algebraOfA: 60, algebraOfB: 30}.Scale(60))
}

func TestSubtractOmitsEqualEntries(t *testing.T) {
	t.Parallel()
	actual := money.Split{algebraOfA: 90, englishOfB: 30}.Subtract(money.Split{algebraOfA: 90, englishOfA: 30})
	assert.Equal(t, money.Split{englishOfA: -30, englishOfB: 30}, actual)
}

func TestReductionTakesOnlyFromEntriesAboveTheTarget(t *testing.T) {
	t.Parallel()
	first, second := money.SplitKey{GroupID: uuid.UUID{1}}, money.SplitKey{GroupID: uuid.UUID{2}}

	actual := money.Split{first: 180}.ComputeReduction(money.Split{first: 90, second: 60})

	assert.Equal(t, money.Split{first: -30}, actual)
}
