<p>You will get no more emails about {{.}}. Firnline still shows them in the app.</p>
<form method="post">
<button class="button">Unsubscribe</button>
</form>
