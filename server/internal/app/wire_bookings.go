package app

type bookingsFeature struct{}

func (a *App) wireBookings() error {
	a.bookingsFeature = bookingsFeature{}
	return nil
}
