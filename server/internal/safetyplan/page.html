{{if .CheckedIn}}
<p class="notice success"><strong>{{.ClimberName}} is down</strong>The check-in arrived on {{.CheckedIn}}.</p>
{{else if .IsOverdue}}
<p class="notice danger"><strong>{{.ClimberName}} is overdue</strong>No check-in had arrived by {{.Alarm}}.</p>
{{else if .IsMailRefused}}
<p class="notice warning"><strong>No alert will be sent</strong>Our email to {{.ContactName}} was refused. {{.ClimberName}} plans to be down by {{.Alarm}}.</p>
{{else}}
<p class="notice"><strong>{{.ClimberName}} checks in by {{.Alarm}}</strong>If no check-in has arrived by then, we email {{.ContactName}}.</p>
{{end}}

{{if not .CheckedIn}}
<h2>{{if .IsOverdue}}What to do now{{else}}If they are overdue{{end}}</h2>
<ol class="card">
<li>Call and text {{.ClimberName}}{{with .ClimberPhone}} on <a href="tel:{{.}}">{{.}}</a>{{end}}, and anyone else in the party.</li>
<li>If you cannot reach them, call rescue{{with .CountryName}} in {{.}}{{end}}:
{{range .RescueNumbers}}<p><a href="tel:{{.Number}}"><strong>{{.Number}}</strong></a> <span class="secondary">{{.Note}}</span></p>{{end}}
<small>From another country, call your own emergency number and ask them to pass it on.</small></li>
<li>Ask for mountain rescue, and read them this page.</li>
</ol>
<p class="secondary">There is often no phone signal in the mountains, which can cause a false alarm. Firnline does not track anyone and does not call rescue.</p>
{{end}}

<h2>Where</h2>
<dl class="rows">
<div><dt>Summit</dt><dd>{{.Summit.Name}}, {{.Summit.AltitudeM}} m{{with .Summit.Region}}, {{.}}{{end}}</dd></div>
<div><dt>Summit position</dt><dd class="figure">{{.Position}}</dd></div>
<div><dt>Route</dt><dd>{{or .RouteName "Not given"}}</dd></div>
{{with .MeetingPoint}}<div><dt>Meeting point</dt><dd>{{.}}</dd></div>{{end}}
{{with .Car}}<div><dt>Car</dt><dd>{{.}}</dd></div>{{end}}
</dl>

<h2>When, in the summit's time</h2>
<dl class="rows">
<div><dt>Start</dt><dd>{{.Start}}</dd></div>
{{with .ExpectedReturn}}<div><dt>Expected down</dt><dd>{{.}}</dd></div>{{end}}
<div><dt>Check-in due</dt><dd>{{.Alarm}}</dd></div>
</dl>

<h2>Party of {{.PartySize}}</h2>
<ul class="rows">
{{range .MemberNames}}<li>{{.}}</li>{{end}}
{{with .UnnamedCount}}<li class="secondary">{{.}} more, not named here</li>{{end}}
</ul>

{{with .Note}}
<h2>Note from {{$.ClimberName}}</h2>
<p class="card multiline">{{.}}</p>
{{end}}

{{if not .CheckedIn}}
<details>
<summary>I can't be the home contact</summary>
<form method="post" action="{{.PageToken}}/decline">
<p>This ends the alarm, and we tell {{.ClimberName}}. If they have already set off, they may not see it.</p>
<button class="button destructive">Decline</button>
</form>
</details>
{{end}}
