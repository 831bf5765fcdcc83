for (const select of document.querySelectorAll('.filter-bar select')) {
  select.addEventListener('change', () => select.form.requestSubmit());
}

for (const button of document.querySelectorAll('[data-clipboard-text]')) {
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.clipboardText);
    button.textContent = 'Copied';
  });
}

for (const button of document.querySelectorAll('[data-clear-target]')) {
  button.addEventListener('click', () => {
    const control = document.getElementById(button.dataset.clearTarget);
    control.value = '';
    control.focus();
  });
}

for (const tab of document.querySelectorAll('.tabs [aria-current]')) {
  tab.parentElement.scrollLeft = tab.offsetLeft - tab.parentElement.clientWidth / 2;
}

document.querySelector('[data-print]')?.addEventListener('click', () => window.print());
