<p class="secondary">{{.Subtitle}}</p>
<p class="summary"><span class="figure">{{.Total}}</span><small>{{.Summary}}</small></p>
{{range .Sections}}<h2>{{.Heading.Text}}<data>{{.Heading.Figure}}</data></h2><ul class="rows">
{{- range .Rows}}<li><data>{{.Figure}}</data>{{.Text}}{{with .Detail}}<small>{{.}}</small>{{end}}{{with .Warning}}<small class="danger">{{.}}</small>{{end}}</li>{{end -}}
</ul>{{end}}
{{if gt .PageCount 1}}<p class="secondary">Page {{.PageNumber}} of {{.PageCount}}</p>{{end}}
{{with .NextPage}}<a class="button" href="?page={{.}}">Next page</a>{{end}}
{{with .PreviousPage}}<a class="button tinted" href="?page={{.}}">Previous page</a>{{end}}
<small>As shared on {{.SharedOn}}. Later changes are not shown.</small>
