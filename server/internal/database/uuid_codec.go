package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec copies the 16 bytes of a uuid.UUID. Without it pgx converts each one through its text
// form, which is most of the server's own time in a statement with thousands of ids.
type uuidCodec struct{ pgtype.UUIDCodec }

func registerUUIDCodec(typeMap *pgtype.Map) {
	uuidType := &pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}}
	typeMap.RegisterType(uuidType)
	typeMap.RegisterType(&pgtype.Type{Name: "_uuid", OID: pgtype.UUIDArrayOID, Codec: &pgtype.ArrayCodec{ElementType: uuidType}})
}

// PlanEncode implements pgtype.Codec.
func (c uuidCodec) PlanEncode(typeMap *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return binaryUUIDPlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(typeMap, oid, format, value)
}

// PlanScan implements pgtype.Codec.
func (c uuidCodec) PlanScan(typeMap *pgtype.Map, oid uint32, format int16, target any) pgtype.ScanPlan {
	if _, isUUID := target.(*uuid.UUID); isUUID && format == pgtype.BinaryFormatCode {
		return binaryUUIDPlan{}
	}
	return c.UUIDCodec.PlanScan(typeMap, oid, format, target)
}

type binaryUUIDPlan struct{}

// Encode implements pgtype.EncodePlan. A nil result is NULL.
func (binaryUUIDPlan) Encode(value any, buffer []byte) ([]byte, error) {
	if id, isValue := value.(uuid.UUID); isValue {
		return append(buffer, id[:]...), nil
	}
	if id := value.(*uuid.UUID); id != nil {
		return append(buffer, id[:]...), nil
	}
	return nil, nil
}

// Scan implements pgtype.ScanPlan. NULL gives uuid.Nil, as it does without the codec.
func (binaryUUIDPlan) Scan(source []byte, target any) error {
	if source == nil {
		source = uuid.Nil[:]
	}
	return target.(*uuid.UUID).UnmarshalBinary(source)
}
