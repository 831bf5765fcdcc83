const dialog = document.querySelector('#confirmation');

function confirmSubmission(event) {
  const form = event.target;
  const confirmButton = dialog.querySelector('[value="confirmed"]');
  const isDestructive = event.submitter.matches('.btn-danger, .btn-outline-danger');
  event.preventDefault();

  dialog.querySelector('h2').textContent = form.dataset.confirmTitle;
  dialog.querySelector('p').textContent = form.dataset.confirmMessage;
  confirmButton.textContent = event.submitter.textContent;
  confirmButton.className = isDestructive ? 'btn btn-danger' : 'btn btn-primary';
  confirmButton.onclick = () => {
    form.ariaBusy = 'true';
    form.submit();
  };
  dialog.showModal();
}

/** Ignores a second click while the first submission is in flight. */
function markSubmitting(event) {
  if (event.target.ariaBusy) event.preventDefault();
  event.target.ariaBusy = 'true';
}

for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener('submit', form.dataset.confirmTitle ? confirmSubmission : markSubmitting);
  // The back button can restore the page as it was left.
  window.addEventListener('pageshow', () => form.removeAttribute('aria-busy'));
}

for (const select of document.querySelectorAll('.filter-bar select')) {
  select.addEventListener('change', () => select.form.requestSubmit());
}

for (const button of document.querySelectorAll('[data-copy]')) {
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.textContent = 'Copied';
  });
}

for (const button of document.querySelectorAll('[data-clears]')) {
  button.addEventListener('click', () => {
    const control = document.getElementById(button.dataset.clears);
    control.value = '';
    control.focus();
  });
}

for (const tab of document.querySelectorAll('.tabs [aria-current]')) {
  tab.parentElement.scrollLeft = tab.offsetLeft - tab.parentElement.clientWidth / 2;
}

document.querySelector('[data-print]')?.addEventListener('click', () => window.print());
document.querySelector(':is(input, textarea)[aria-invalid]')?.focus();
