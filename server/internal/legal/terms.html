<p class="secondary">Firnline is a free app run by {{.Name}}. You accept these terms when you create an account.</p>
<p class="notice warning"><strong>The decisions are yours</strong> Mountains can kill. Firnline helps you plan, and does not judge a route, the weather or your gear for you.</p>
<h2>What the app cannot promise</h2>
<ul class="card">
  <li>Suggestions, grades, assumed conditions and the assistant's answers can be wrong or incomplete. Check official forecasts and bulletins.</li>
  <li>Gear warnings rest on what you entered. An item without a warning can still be unsafe, and the maker's instructions come first.</li>
  <li>First aid text is no substitute for training or for the rescue dispatcher's advice.</li>
  <li>Firnline never calls rescue. Mail to a home contact can be late or lost, and no signal can cause a false alarm.</li>
  <li>The service comes as it is, and can be interrupted. Our liability is limited as far as the law allows.</li>
</ul>
<h2>Your account and content</h2>
<ul class="card">
  <li>You must be at least 16, and keep your password to yourself.</li>
  <li>What you post stays yours. You let us store it and show it to the people you share it with.</li>
  <li>Name a home contact or a guest only with their agreement.</li>
  <li>We do not tolerate harassment, hate, sexual content, spam, illegal content or dangerous advice. You can report content and block people in the app.</li>
  <li>Moderators can remove content and suspend an account that breaks these terms.</li>
</ul>
<h2>Guides</h2>
<p class="card">A booking is an agreement between you and the guide. Moderators look at a guide's certificate, but we do not employ, insure or supervise guides. Each booking says how it is paid and what cancelling it costs.</p>
<h2>Leaving, and questions</h2>
<p class="card">You can <a href="/delete-account">delete your account</a> at any time. The <a href="/privacy">privacy policy</a> says what we store. To ask a question or appeal a decision, write to <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>.</p>
