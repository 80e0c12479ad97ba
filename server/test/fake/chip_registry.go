package fake

import (
	"context"
	"maps"
	"sync"

	"pawhail/server/internal/model"
)

// ChipRegistry is an outside chip database in memory.
type ChipRegistry struct {
	mutex     sync.Mutex
	records   map[string]model.ChipRecord
	callCount int
	err       error
}

// NewChipRegistry returns an empty registry whose calls return err, which may be nil.
func NewChipRegistry(err error) *ChipRegistry {
	return &ChipRegistry{records: map[string]model.ChipRecord{}, err: err}
}

// PutChip implements service.ChipRegistry.
func (r *ChipRegistry) PutChip(_ context.Context, record model.ChipRecord) error {
	return r.applyChange(func() { r.records[record.Number] = record })
}

// DeleteChip implements service.ChipRegistry.
func (r *ChipRegistry) DeleteChip(_ context.Context, number string) error {
	return r.applyChange(func() { delete(r.records, number) })
}

// GetRecords returns the stored records by chip number.
func (r *ChipRegistry) GetRecords() map[string]model.ChipRecord {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return maps.Clone(r.records)
}

// GetCallCount counts the calls, failed ones included.
func (r *ChipRegistry) GetCallCount() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.callCount
}

// SetError makes every later call return err. nil restores the registry.
func (r *ChipRegistry) SetError(err error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.err = err
}

func (r *ChipRegistry) applyChange(change func()) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.callCount++
	if r.err == nil {
		change()
	}
	return r.err
}
