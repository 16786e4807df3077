<p class="secondary">{{.Name}} runs Firnline and is responsible for this data. We show no ads, track nobody and sell nothing.</p>
<h2>What we store, and who sees it</h2>
<dl class="rows">
  <div><dt>Email address and password</dt><dd>To sign you in and send notices. No other member sees the address, and the password is stored only as a hash. We also keep when each of your phones signed in.</dd></div>
  <div><dt>Name, level and photo</dt><dd>Signed-in members see them. Your name is also on the trip plan and team list that a partner shares.</dd></div>
  <div><dt>Home area</dt><dd>Stored to about 1 km, and shown to nobody else.</dd></div>
  <div><dt>Gear, its history, kits and checklists</dt><dd>With serial numbers, and who has borrowed an item. Only you see them. Partners see your team gear with its warnings, your load, your packing progress and whether you have the required gear.</dd></div>
  <div><dt>Outings, their results, guests and your own peaks</dt><dd>The party sees a private outing, and members see an open one. We store a guest's name and the gear they bring. A peak of your own is shown with the outings, posts and bookings that use it, and to moderators if you propose it.</dd></div>
  <div><dt>Home contact</dt><dd>Their name, email address and phone number, your phone number, your car, your note and the alarm time. The contact gets your trip plan by mail. We remember the contact for your next outing.</dd></div>
  <div><dt>Pages that you share</dt><dd>Anyone with the address of an invitation, list or trip plan can read it until you revoke it or it expires.</dd></div>
  <div><dt>Messages</dt><dd>The people in the conversation see them, and a moderator sees one that is reported. They are not end-to-end encrypted.</dd></div>
  <div><dt>Posts, comments and likes</dt><dd>Signed-in members see them. Location tags are removed from photos.</dd></div>
  <div><dt>Bookings, guide profiles and certificates</dt><dd>The guide and the client see a booking. Members see a verified guide's profile, base and taken days, and only moderators a certificate. Card numbers never reach our server.</dd></div>
  <div><dt>Assistant questions</dt><dd>Kept for your history, and answered on our own server.</dd></div>
  <div><dt>Reports, blocks and notifications</dt><dd>Moderators see reports. Only you see your blocks and notifications.</dd></div>
  <div><dt>Your position</dt><dd>Read only when you ask. It is sent to find what is near you, and is neither stored nor logged.</dd></div>
  <div><dt>IP address</dt><dd>A hash of it is kept for a few hours, to limit attempts to sign in, sign up or guess a code.</dd></div>
</dl>
<h2>Who else handles it</h2>
<p class="card">Our hosting and mail providers process data for us. Mapbox draws the map, so it sees your IP address and the area you look at. Where cards are accepted, a card processor handles the payment. Everything travels over HTTPS, and your phone keeps a copy of your data for use without a network until you sign out.</p>
<h2>How long we keep it</h2>
<ul class="card">
  <li>An outing's trip plan, its contact details and its shared lists go 7 days after the outing, or after a later sharing.</li>
  <li>Notifications go after 180 days, and unused uploads after 7.</li>
  <li>The rest stays until you delete it or your account. We erase a deleted account within 30 days.</li>
  <li>Partners keep the outings they shared with you, and guides and clients their bookings, without your name or what you wrote.</li>
</ul>
<h2>Your choices</h2>
<p class="card">In Settings you can correct your profile, turn mail off and download your data. You can <a href="/delete-account">delete your account</a> there or here. For any other request, write to <a href="mailto:{{.SupportEmail}}">{{.SupportEmail}}</a>. You can also complain to your data protection authority.</p>
