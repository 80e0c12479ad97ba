package model

// PageRequest selects one page of a list. The zero value selects the first page of default size.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}
