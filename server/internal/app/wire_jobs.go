package app

type jobsFeature struct{}

func (a *App) wireJobs() error {
	a.jobsFeature = jobsFeature{}
	return nil
}
