<p class="notice danger"><strong>This cannot be undone</strong> Your upcoming outings and open bookings are cancelled, your posts are hidden at once, and your records are erased within 30 days.</p>
<form class="card" method="post">
  <label>Email <input name="email" type="email" autocomplete="username" value="{{.Email}}" required /></label>
  <label>Password <input name="password" type="password" autocomplete="current-password" required /></label>
  {{with .Error}}<small class="danger" role="alert">{{.}}</small>{{end}}
  <button class="button destructive">Delete my account</button>
</form>
<p class="secondary">This also works for a suspended account. If you forgot your password, reset it in the app, or <a href="/contact">contact us</a>.</p>
