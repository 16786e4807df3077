package main

import "context"

func (s *seeder) seedKits(context.Context) error {
	return nil
}
