const dialog = document.querySelector('#confirmation');
const { historyUrl } = document.body.dataset;

function openConfirmation(form, submitButton) {
  const confirmButton = dialog.querySelector('[value="confirmed"]');
  const isDestructive = submitButton.matches('.btn-danger, .btn-outline-danger');

  dialog.querySelector('h2').textContent = form.dataset.confirmTitle;
  dialog.querySelector('p').textContent = form.dataset.confirmMessage;
  confirmButton.textContent = submitButton.textContent;
  confirmButton.className = isDestructive ? 'btn btn-danger' : 'btn btn-primary';
  confirmButton.onclick = () => {
    form.ariaBusy = 'true';
    form.submit();
  };
  dialog.showModal();
}

function handleSubmit(event) {
  const form = event.target;
  if (form.ariaBusy) {
    event.preventDefault();
  } else if (form.dataset.confirmTitle) {
    event.preventDefault();
    openConfirmation(form, event.submitter);
  } else {
    form.ariaBusy = 'true';
  }
}

for (const form of document.querySelectorAll('form[method="post"]')) {
  form.addEventListener('submit', handleSubmit);
  // The back/forward cache restores the attribute with the page.
  window.addEventListener('pageshow', () => form.removeAttribute('aria-busy'));
}

// Turns a POST's history entry into a GET, so that Back and Reload neither fail nor resubmit.
if (historyUrl) window.history.replaceState(null, '', historyUrl);

document.querySelector(':is(input, textarea)[aria-invalid]')?.focus();
