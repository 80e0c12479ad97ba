package store

import (
	"context"
	"encoding"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// uuidCodec sends a uuid.UUID parameter as its 16 bytes. Without it, pgx formats each one as text
// through driver.Valuer and parses that text again.
type uuidCodec struct {
	pgtype.UUIDCodec
}

func registerUUIDCodec(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{Name: "uuid", OID: pgtype.UUIDOID, Codec: uuidCodec{}})
	return nil
}

func (c uuidCodec) PlanEncode(types *pgtype.Map, oid uint32, format int16, value any) pgtype.EncodePlan {
	switch value.(type) {
	case uuid.UUID, *uuid.UUID:
		if format == pgtype.BinaryFormatCode {
			return uuidEncodePlan{}
		}
	}
	return c.UUIDCodec.PlanEncode(types, oid, format, value)
}

type uuidEncodePlan struct{}

// Encode never receives a nil pointer, which pgx encodes as NULL beforehand.
func (uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	encoded, err := value.(encoding.BinaryMarshaler).MarshalBinary()
	return append(buffer, encoded...), err
}
