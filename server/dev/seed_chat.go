package main

import "context"

func (s *seeder) seedChat(context.Context) error {
	return nil
}
