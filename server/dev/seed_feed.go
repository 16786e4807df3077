package main

import "context"

func (s *seeder) seedFeed(context.Context) error {
	return nil
}
