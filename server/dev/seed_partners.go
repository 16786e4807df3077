package main

import "context"

func (s *seeder) seedPartners(context.Context) error {
	return nil
}
