package civil

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Zone rules must not depend on the host's packages.
)

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache, for use on every request.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}
