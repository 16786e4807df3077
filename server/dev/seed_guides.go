package main

import "context"

func (s *seeder) seedGuides(context.Context) error {
	return nil
}
