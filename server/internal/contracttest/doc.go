// Package contracttest holds the tests that walk every operation of openapi.yaml, so that a new
// route is covered without anyone remembering to add it.
package contracttest
