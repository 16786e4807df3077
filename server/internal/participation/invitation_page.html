<p class="secondary">{{.Schedule}}</p>
<a class="button" href="firnline://invitation/{{.Code}}">Open in Firnline</a>
<h2>No app yet?</h2>
<ol class="card">
<li>{{if or .AppStoreURL .PlayStoreURL}}Get Firnline for your phone, below.{{else}}Ask the person who invited you where to get Firnline for your phone.{{end}}</li>
<li>Create an account.</li>
<li>Open this link again, or enter the code under Outings. The organizer decides on your request.</li>
</ol>
<p class="summary"><small>Invitation code</small><span class="figure">{{index .CodeGroups 0}}-{{index .CodeGroups 1}}</span></p>
{{with .AppStoreURL}}<a class="button tinted" href="{{.}}">Get it for iPhone</a>{{end}}
{{with .PlayStoreURL}}<a class="button tinted" href="{{.}}">Get it for Android</a>{{end}}
