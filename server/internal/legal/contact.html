<p class="notice danger"><strong>This is not a rescue service</strong> In an emergency, call 112 or the local rescue number.</p>
<div class="card">
  <p>Firnline is run by {{.Name}}. Write to us for help, about your data, or to appeal a suspension or a removed post.</p>
  <p><a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a></p>
</div>
<ul class="rows">
  <li><a href="/terms">Terms of use</a></li>
  <li><a href="/privacy">Privacy policy</a></li>
  <li><a href="/delete-account">Delete your account</a></li>
</ul>
